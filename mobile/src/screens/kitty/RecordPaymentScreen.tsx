import type { Charge } from '@benchpot/domain/contract/charges';
import type { PayableCharges } from '@benchpot/domain/contract/ledger';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { LEFTOVER_USES, RECORDED_METHODS } from '@benchpot/domain/rules/payments';
import { useTranslation } from 'react-i18next';
import { usePayableCharges } from '../../api/ledger';
import { chargeTitle } from '../../components/charges/chargeLook';
import { NoteField } from '../../components/charges/NoteField';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { FormFooter } from '../../components/form/FormFooter';
import { PendingPaymentPrompt } from '../../components/ledger/PendingPaymentPrompt';
import { useRecordPaymentForm } from '../../components/ledger/useRecordPaymentForm';
import { METHOD_ICONS } from '../../components/payments/methodIcons';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Avatar } from '../../components/ui/Avatar';
import { Hint } from '../../components/ui/Callout';
import { TickRow } from '../../components/ui/Choices';
import type { Read } from '../../components/ui/Loaded';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Inline } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDates, useMoney } from '../../i18n/formats';
import { useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function RecordPaymentForm({ read, payable }: { read: Read<unknown>; payable: PayableCharges }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const { memberId, chargeId } = useParams<'RecordPayment'>();
  const member = team.member(memberId);
  const { charges, pendingPayments } = payable;
  const {
    form,
    amountCents,
    limitCents,
    selectedIds,
    selectCharges,
    allocatedCentsById,
    leftoverCents,
  } = useRecordPaymentForm(memberId, charges, chargeId);
  const hasSelection = selectedIds.length > 0;

  function renderCharge(charge: Charge) {
    const date = dates.day(charge.chargedOn);
    const remainingCents = unpaidCents(charge) - (allocatedCentsById.get(charge.id) ?? 0);
    const otherIds = selectedIds.filter(id => id !== charge.id);
    return (
      <TickRow
        title={chargeTitle(t, charge)}
        detail={
          remainingCents > 0
            ? t('ledger.record.staysOpen', { date, amount: formatMoney(remainingCents) })
            : t('ledger.record.paidInFull', { date })
        }
        amount={formatMoney(unpaidCents(charge))}
        checked={selectedIds.includes(charge.id)}
        onChange={isChecked => selectCharges(isChecked ? [...otherIds, charge.id] : otherIds)}
      />
    );
  }

  const header = (
    <>
      <Inline>
        <Avatar of={member} />
        <Text variant="heading" grow>
          {t('ledger.record.from', { name: member.label })}
        </Text>
      </Inline>
      {pendingPayments.map(payment => (
        <PendingPaymentPrompt key={payment.id} payment={payment} />
      ))}
      <AmountField
        form={form}
        name="amountCents"
        label={t('ledger.record.amount')}
        limit={limitCents}
      />
      {leftoverCents > 0 && (
        <ChoiceField
          form={form}
          name="leftover"
          label={t('pay.toConfirm.leftover', { amount: formatMoney(leftoverCents) })}
          options={LEFTOVER_USES.map(value => ({
            value,
            label: t(`pay.toConfirm.leftoverUses.${value}`),
          }))}
        />
      )}
      <ChoiceField
        form={form}
        name="method"
        label={t('ledger.record.method')}
        options={RECORDED_METHODS.map(value => ({
          value,
          label: t(`pay.methods.${value}`),
          icon: METHOD_ICONS[value],
        }))}
      />
      <DateField form={form} name="paidOn" label={t('cashBook.date')} max={team.today} />
      <NoteField form={form} name="note" />
      <Section
        title={t('ledger.record.charges')}
        action={
          charges.length > 0 && {
            label: t(hasSelection ? 'pay.selectNone' : 'pay.selectAll'),
            onPress: () => selectCharges(hasSelection ? [] : 'all'),
          }
        }
      >
        {charges.length > 0 && !hasSelection && (
          <Hint>{t('ledger.record.selectChargesOldestFirst')}</Hint>
        )}
      </Section>
    </>
  );
  const submitLabel = amountCents
    ? t('ledger.record.submit', { amount: formatMoney(amountCents), name: member.shortName })
    : t('ledger.record.title');
  return (
    <Screen
      title={t('ledger.record.title')}
      scrolls={false}
      footer={<FormFooter form={form} label={submitLabel} />}
    >
      <PagedList
        list={{ data: charges, error: read.error, refetch: read.refetch }}
        header={header}
        renderRow={renderCharge}
        empty={<Hint>{t('ledger.record.nothingOpen', { name: member.shortName })}</Hint>}
      />
    </Screen>
  );
}

export default function RecordPaymentScreen() {
  const { t } = useTranslation();
  const read = usePayableCharges(useParams<'RecordPayment'>().memberId);
  const title = t('ledger.record.title');
  return (
    <AdminOnly title={title}>
      <LoadedScreen title={title} read={read} skeleton={{ cards: [36], fields: 4, rows: 3 }}>
        {payable => <RecordPaymentForm read={read} payable={payable} />}
      </LoadedScreen>
    </AdminOnly>
  );
}
