import type { Charge } from '@benchpot/domain/contract/charges';
import type { CreditEntry, LedgerEntry, LedgerPayment } from '@benchpot/domain/contract/ledger';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useSignedMoney } from '../../i18n/useSignedMoney';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { chargeTitle, KIND_LOOKS } from '../charges/chargeLook';
import { ChargeStatePill } from '../charges/ChargeStatePill';
import { METHOD_ICONS } from '../payments/methodIcons';
import { PaymentStatusPill, STATUS_COLOURS } from '../payments/PaymentStatusPill';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

function ChargeRow({ charge, voidedBy }: { charge: Charge; voidedBy: string | null }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const { kind, dueOn, createdBy, payeeId } = charge;
  const amount = formatMoney(charge.amountCents);
  const isVoid = charge.status === 'void';
  const isUnpaid = unpaidCents(charge) > 0;

  function formatDetail() {
    const date = dates.day(charge.chargedOn);
    const getName = (memberId: string) => team.member(memberId).shortName;
    if (voidedBy) return t('ledger.rows.voidedBy', { date, name: getName(voidedBy) });
    if (isUnpaid && charge.paidCents > 0)
      return t('charge.partPaid', { paid: formatMoney(charge.paidCents), amount });
    if (isUnpaid && dueOn) {
      return t(dueOn < team.today ? 'ledger.rows.wasDue' : 'ledger.rows.due', {
        date,
        dueDate: dates.day(dueOn),
      });
    }
    if (kind === 'fine' && createdBy)
      return t('ledger.rows.givenBy', { date, name: getName(createdBy) });
    if (payeeId) return t('ledger.rows.frontedBy', { date, name: getName(payeeId) });
    return `${date} · ${t(`charge.kinds.${kind}`)}`;
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={KIND_LOOKS[kind].icon}
          colour={isVoid ? 'paper' : KIND_LOOKS[kind].colour}
        />
      }
      title={chargeTitle(t, charge)}
      detail={formatDetail()}
      badge={!voidedBy && <ChargeStatePill charge={charge} today={team.today} />}
      amount={isUnpaid ? formatMoney(unpaidCents(charge)) : amount}
      struck={isVoid}
      onPress={() => navigator.navigate('Charge', { chargeId: charge.id })}
    />
  );
}

export function LedgerPaymentRow({ payment }: { payment: LedgerPayment }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const date = useDates().day(payment.paidOn);
  const { method, status, closedBy, payeeId, reason } = payment;
  const hasSucceeded = status === 'succeeded';

  function formatDetail() {
    if (reason) return t('ledger.rows.withReason', { date, reason });
    if (hasSucceeded && closedBy)
      return t('ledger.rows.recordedBy', { date, name: team.member(closedBy).shortName });
    return date;
  }

  return (
    <ListRow
      leading={<IconTile icon={METHOD_ICONS[method]} colour={STATUS_COLOURS[status]} />}
      title={
        hasSucceeded
          ? t(`ledger.paidBy.${method}`, { name: payeeId && team.member(payeeId).shortName })
          : t(`pay.methods.${method}`)
      }
      detail={formatDetail()}
      badge={!hasSucceeded && <PaymentStatusPill status={status} />}
      amount={formatMoney(hasSucceeded ? -payment.amountCents : payment.amountCents)}
      struck={!hasSucceeded && status !== 'pending'}
      onPress={() => navigator.navigate('Payment', { paymentId: payment.id })}
    />
  );
}

function CreditRow({ credit, day }: { credit: CreditEntry; day: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatSignedMoney = useSignedMoney();
  const date = useDates().day(day);
  const { cause, sourceId, subject, amountCents, isReceiptChange } = credit;
  const openPayment = () => navigator.navigate('Payment', { paymentId: sourceId });
  const openCharge = () => navigator.navigate('Charge', { chargeId: sourceId });
  const openSource = {
    receipt: () => navigator.navigate('Receipt', { receiptId: sourceId }),
    overpayment: openPayment,
    used: openPayment,
    paid_direct: openPayment,
    excused: openCharge,
    owed_back: openCharge,
    payback: () => navigator.navigate('CashBook', { filter: 'spending' }),
    reversal: undefined,
  }[cause];
  return (
    <ListRow
      leading={<IconTile icon={Wallet} colour="tint" />}
      title={t(`ledger.creditCauses.${isReceiptChange ? 'receipt_changed' : cause}`)}
      detail={subject ? `${date} · ${subject}` : date}
      badge={<Pill label={t('ledger.filters.credit')} colour="purple" />}
      amount={formatSignedMoney(amountCents)}
      onPress={openSource}
    />
  );
}

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  switch (entry.type) {
    case 'charge':
      return <ChargeRow charge={entry.charge} voidedBy={entry.voidedBy} />;
    case 'payment':
      return <LedgerPaymentRow payment={entry.payment} />;
    case 'credit':
      return <CreditRow credit={entry.credit} day={entry.day} />;
  }
}
