import { inGroupsOfFour } from '@benchpot/domain/rules/creditorReference';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSetBankDetails } from '../../api/teamSettings';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { IbanField } from '../../components/teams/fields';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function BankDetailsForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { accountHolder, iban } = useTeam();
  const form = useWriteForm(useSetBankDetails(), {
    defaultValues: { accountHolder: accountHolder ?? '', iban: inGroupsOfFour(iban ?? '') },
    followsDefaults: true,
    onSaved() {
      showSuccess(t('common.saved'));
      goBack();
    },
  });
  return (
    <Screen
      title={t('teams.bank.title')}
      footer={<FormFooter form={form} label={t('teams.bank.submit')} />}
    >
      <TextField form={form} name="accountHolder" label={t('teams.bank.holder')} />
      <IbanField form={form} name="iban" />
      <Callout icon={ShieldCheck} message={t('teams.bank.notice')} />
    </Screen>
  );
}

export default function BankDetailsScreen() {
  const { t } = useTranslation();
  const { accountHolder, iban } = useTeam();
  // A notification of a change opens this screen on cached data. The key resets the form to the new.
  return (
    <AdminOnly title={t('teams.bank.title')}>
      <BankDetailsForm key={`${iban} ${accountHolder}`} />
    </AdminOnly>
  );
}
