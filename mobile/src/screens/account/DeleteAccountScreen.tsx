import type { TeamCard } from '@benchpot/domain/contract/teams';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/account';
import { useAccount, useMyTeams } from '../../api/startScreens';
import { CurrentPasswordField } from '../../components/auth/fields';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Avatar } from '../../components/ui/Avatar';
import { Callout } from '../../components/ui/Callout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { endSession } from '../../stores/session';

function UnsettledTeamRow({ team }: { team: TeamCard }) {
  const { t } = useTranslation();
  const formatMoney = useMoney(team.currency);
  const amounts = [
    team.balanceCents > 0 && t('teams.youOwe', { amount: formatMoney(team.balanceCents) }),
    team.creditCents > 0 && t('teams.youGetBack', { amount: formatMoney(team.creditCents) }),
  ];
  return (
    <ListRow
      leading={<Avatar of={team} square />}
      title={team.name}
      detail={amounts.filter(Boolean).join(' · ')}
    />
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const title = t('account.delete.action');
  const teams = useMyTeams().data?.items ?? [];
  const unsettledTeams = teams.filter(team => team.balanceCents > 0 || team.creditCents > 0);
  const form = useWriteForm(useDeleteAccount(), {
    defaultValues: { currentPassword: '' },
    async onSaved() {
      await endSession();
      showSuccess(t('account.delete.done'));
    },
  });
  return (
    <LoadedScreen
      title={title}
      read={useAccount()}
      skeleton={{ cards: [96, 64], fields: 1, rows: 0 }}
    >
      {({ hasPassword }) => (
        <Screen title={title} footer={<SubmitButton form={form} label={title} look="danger" />}>
          <Callout
            icon={TriangleAlert}
            colour="red"
            title={t('account.delete.warningTitle')}
            message={t('account.delete.warning')}
          />
          <Text>{t('account.delete.moneyLines')}</Text>
          {unsettledTeams.length > 0 && (
            <Section title={t('account.delete.unsettled')}>
              <RowGroup>
                {unsettledTeams.map(team => (
                  <UnsettledTeamRow key={team.id} team={team} />
                ))}
              </RowGroup>
            </Section>
          )}
          {hasPassword && <CurrentPasswordField form={form} name="currentPassword" />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
