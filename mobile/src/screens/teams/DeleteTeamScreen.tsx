import { TEAM_RESTORE_DAYS } from '@benchpot/domain/rules/teams';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDeleteTeam, useTeamRestrictions } from '../../api/teamSettings';
import { SubmitButton } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function PendingPaymentsCallout() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (!useTeamRestrictions().data?.hasPendingPayments) return null;
  return (
    <Callout
      icon={Hourglass}
      colour="yellow"
      title={t('teams.delete.pendingTitle')}
      message={t('errors.teamHasPendingPayments')}
      action={{
        label: t('teams.delete.showPayments'),
        onPress: () => navigator.navigate('ToConfirm'),
      }}
    />
  );
}

export default function DeleteTeamScreen() {
  const { t } = useTranslation();
  const { name } = useTeam();
  const title = t('teams.delete.action');
  const form = useWriteForm(useDeleteTeam(), {
    defaultValues: { name: '' },
    onSaved() {
      showSuccess(t('teams.delete.done', { name }));
      openPath('/');
    },
  });
  return (
    <AdminOnly title={title}>
      <Screen title={title} footer={<SubmitButton form={form} label={title} look="danger" />}>
        <PendingPaymentsCallout />
        <Callout
          icon={TriangleAlert}
          colour="red"
          title={t('teams.delete.warningTitle', { name })}
          message={t('teams.delete.warning', { days: TEAM_RESTORE_DAYS })}
        />
        <TextField form={form} name="name" label={t('teams.delete.label')} autoCorrect={false} />
      </Screen>
    </AdminOnly>
  );
}
