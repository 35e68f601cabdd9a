import { useTranslation } from 'react-i18next';
import { useGiveFine } from '../../api/fines';
import { AmountField } from '../../components/form/AmountField';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { MemberGridField } from '../../components/team/MemberGrid';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useGoBack } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function GiveFineScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const money = useMoney();
  const goBack = useGoBack();
  const form = useWriteForm(useGiveFine(), {
    defaultValues: { memberIds: [], reason: '', note: '' },
    onSaved({ chargeIds }) {
      showSuccess(t('fines.given', { count: chargeIds.length }));
      goBack();
    },
  });
  const { memberIds, amountCents } = form.watch();
  const total = money(memberIds.length * (amountCents || 0));
  return (
    <Screen
      title={t('fines.give')}
      footer={
        <FormFooter form={form} label={t('fines.submit', { count: memberIds.length, total })} />
      }
    >
      <MemberGridField form={form} name="memberIds" label={t('fines.who')} members={team.members} />
      <TextField form={form} name="reason" label={t('fines.reason')} />
      <AmountField form={form} name="amountCents" label={t('fines.amount')} />
      <TextField
        form={form}
        name="note"
        label={t('fines.note')}
        placeholder={t('common.optional')}
      />
    </Screen>
  );
}
