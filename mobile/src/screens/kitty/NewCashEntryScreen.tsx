import { MANUAL_CASH_KINDS } from '@benchpot/domain/contract/cashBook';
import { useTranslation } from 'react-i18next';
import { useAddCashEntry, useCashSummary } from '../../api/cashBook';
import { PotExceededWarning } from '../../components/cashBook/PotExceededWarning';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useGoBack, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function CashEntryForm() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const formatMoney = useMoney();
  const goBack = useGoBack();
  const params = useParams<'NewCashEntry'>();
  const summary = useCashSummary().data;
  const form = useWriteForm(useAddCashEntry(), {
    defaultValues: {
      kind: MANUAL_CASH_KINDS.find(kind => kind === params.kind) ?? 'spending',
      // A link that repeats the `title` parameter yields an array.
      title: typeof params.title === 'string' ? params.title : '',
      bookedOn: today,
    },
    onSaved() {
      showSuccess(t('cashBook.form.done'));
      goBack();
    },
  });
  const { kind, amountCents } = form.watch();
  const opening = summary?.totals.find(total => total.kind === 'opening');
  const title = t(`cashBook.form.${kind}.title`);
  const submitLabel = amountCents
    ? t(`cashBook.form.${kind}.submit`, { amount: formatMoney(amountCents) })
    : title;

  return (
    <Screen title={title} footer={<FormFooter form={form} label={submitLabel} />}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('cashBook.form.kind')}
        hint={t(`cashBook.form.${kind}.hint`)}
        options={MANUAL_CASH_KINDS.map(value => ({ value, label: t(`cashBook.kinds.${value}`) }))}
      />
      <AmountField form={form} name="amountCents" label={t('cashBook.amount')} />
      <TextField
        form={form}
        name="title"
        label={t('cashBook.form.description')}
        placeholder={t(`cashBook.form.${kind}.placeholder`)}
      />
      <DateField form={form} name="bookedOn" label={t('cashBook.date')} max={today} />
      {kind === 'opening' && opening && (
        <Callout
          message={t('cashBook.form.openingExists', { amount: formatMoney(opening.amountCents) })}
        />
      )}
      {kind === 'opening' && !opening && summary && summary.potCents !== 0 && (
        <Callout
          message={t('cashBook.form.openingAfterEntries', {
            amount: formatMoney(summary.potCents),
          })}
        />
      )}
      {kind === 'spending' && summary && (
        <PotExceededWarning amountCents={amountCents} potCents={summary.potCents} />
      )}
    </Screen>
  );
}

export default function NewCashEntryScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('cashBook.title')}>
      <CashEntryForm />
    </AdminOnly>
  );
}
