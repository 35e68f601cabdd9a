import { inGroupsOfFour } from '@benchpot/domain/rules/creditorReference';
import { toSeasonStartDate, TEAM_RESTORE_DAYS } from '@benchpot/domain/rules/teams';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useToggleTeamSetting } from '../../api/teamSettings';
import { AdminOnly } from '../../components/team/AdminOnly';
import { formatSport, formatTimeZone } from '../../components/teams/labels';
import { Avatar } from '../../components/ui/Avatar';
import { SwitchRow } from '../../components/ui/Choices';
import { DetailRow } from '../../components/ui/DetailRow';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useDates } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const PERMISSION_SETTINGS = ['membersMayFine', 'membersMayAddReceipts'] as const;

function DetailsSection() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const dates = useDates();
  const openDetails = () => navigator.navigate('TeamDetails');
  return (
    <Section
      title={t('teams.settings.details')}
      action={{ label: t('common.edit'), onPress: openDetails }}
    >
      <RowGroup>
        <ListRow
          chevron
          leading={<Avatar of={team} square />}
          title={team.name}
          detail={formatSport(t, team.sport)}
          onPress={openDetails}
        />
        <DetailRow label={t('teams.currency')} value={team.currency} />
        <DetailRow label={t('teams.timeZone')} value={formatTimeZone(team.timeZone)} />
        <DetailRow
          label={t('teams.seasonStart')}
          value={dates.day(toSeasonStartDate(team.seasonStart))}
        />
      </RowGroup>
    </Section>
  );
}

function PaymentSection() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { iban } = useTeam();
  return (
    <Section title={t('teams.settings.gettingPaid')}>
      <RowGroup>
        <MenuRow
          icon={Landmark}
          colour="green"
          title={t('teams.bank.title')}
          detail={iban ? inGroupsOfFour(iban) : t('teams.bank.none')}
          onPress={() => navigator.navigate('BankDetails')}
        />
        <MenuRow
          icon={CreditCard}
          colour="yellow"
          title={t('teams.settings.onlinePayments')}
          detail={t('teams.settings.onlinePaymentsDetail')}
          onPress={() => navigator.navigate('ProviderAccount')}
        />
      </RowGroup>
    </Section>
  );
}

function PermissionSection() {
  const { t } = useTranslation();
  const team = useTeam();
  const toggleSetting = useToggleTeamSetting();
  return (
    <Section title={t('teams.settings.permissions')}>
      <RowGroup>
        {PERMISSION_SETTINGS.map(setting => (
          <SwitchRow
            key={setting}
            title={t(`teams.settings.${setting}`)}
            detail={t(`teams.settings.${setting}Detail`)}
            checked={team[setting]}
            onChange={isEnabled => toggleSetting.send({ [setting]: isEnabled })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function TeamSettingsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <AdminOnly title={t('teams.settings.title')}>
      <Screen title={t('teams.settings.title')}>
        <DetailsSection />
        <PaymentSection />
        <PermissionSection />
        <RowGroup>
          <MenuRow
            icon={Trash}
            colour="red"
            title={t('teams.delete.action')}
            detail={t('teams.delete.detail', { days: TEAM_RESTORE_DAYS })}
            onPress={() => navigator.navigate('DeleteTeam')}
          />
        </RowGroup>
      </Screen>
    </AdminOnly>
  );
}
