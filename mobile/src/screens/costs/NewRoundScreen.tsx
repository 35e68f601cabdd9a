import { addDays } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { useCreateRound } from '../../api/rounds';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { MemberGridField } from '../../components/team/MemberGrid';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const DEFAULT_DAYS_TO_PAY = 14;

function NewRoundForm() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { members, today } = useTeam();
  const formatMoney = useMoney();
  const form = useWriteForm(useCreateRound(), {
    defaultValues: {
      title: '',
      dueOn: addDays(today, DEFAULT_DAYS_TO_PAY),
      memberIds: members.map(member => member.id),
    },
    onSaved({ id }) {
      showSuccess(t('costs.rounds.created'));
      navigator.replace('Round', { roundId: id });
    },
  });
  const { memberIds, amountCents } = form.watch();
  const submitLabel = amountCents
    ? t('costs.rounds.submitWithAmount', {
        memberCount: memberIds.length,
        amount: formatMoney(amountCents),
      })
    : t('costs.rounds.submit');
  return (
    <Screen title={t('costs.rounds.new')} footer={<FormFooter form={form} label={submitLabel} />}>
      <TextField
        form={form}
        name="title"
        label={t('costs.title')}
        placeholder={t('costs.rounds.titlePlaceholder')}
      />
      <FieldRow>
        <AmountField form={form} name="amountCents" label={t('costs.rounds.amount')} />
        <DateField form={form} name="dueOn" label={t('costs.rounds.dueOn')} />
      </FieldRow>
      <MemberGridField
        form={form}
        name="memberIds"
        label={t('costs.rounds.who')}
        members={members}
      />
    </Screen>
  );
}

export default function NewRoundScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('costs.rounds.new')}>
      <NewRoundForm />
    </AdminOnly>
  );
}
