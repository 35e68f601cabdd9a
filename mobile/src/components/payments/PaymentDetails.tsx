import type { PaymentDetail } from '@benchpot/domain/contract/payments';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { chargeTitle, KIND_LOOKS } from '../charges/chargeLook';
import { ChargeStatePill } from '../charges/ChargeStatePill';
import { Callout } from '../ui/Callout';
import { DetailRow } from '../ui/DetailRow';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { PaymentStatusPanel } from './PaymentStatusPanel';
import { TransferDetails } from './TransferDetails';

export const PAYMENT_SKELETON = { cards: [220], rows: 3 };

/** True when the payment ended without money and one of its charges is still open. */
export const canRetryPayment = ({ status, charges }: PaymentDetail) =>
  status !== 'pending' &&
  status !== 'succeeded' &&
  charges.some(charge => charge.status === 'open');

interface Props {
  payment: PaymentDetail;
  /** Omitted when the viewer is the payer. */
  payerName?: string;
  /** Rows that name members, which only the screens of an open team can resolve. */
  memberRows?: { label: string; value: string }[];
  onOpenCharge?: (chargeId: string) => void;
}

export function PaymentDetails({ payment, payerName, memberRows = [], onOpenCharge }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const dates = useDates();
  const { creditedCents, donatedCents, expiresAt, note, reason, transferTarget } = payment;
  const isReversed = payment.status === 'reversed';

  function describeCharge(charge: PaymentDetail['charges'][number]) {
    const { kind, chargedOn, chargedCents, paidCents } = charge;
    return paidCents > 0 && paidCents < chargedCents
      ? t('charge.partPaid', { paid: formatMoney(paidCents), amount: formatMoney(chargedCents) })
      : `${t(`charge.kinds.${kind}`)} · ${dates.day(chargedOn)}`;
  }

  return (
    <>
      <PaymentStatusPanel
        payment={payment}
        isPayer={!payerName}
        message={payerName && t('pay.payment.fromPayer', { name: payerName })}
      />
      {!!reason && <Callout title={t('pay.payment.reason')} message={reason} />}
      <Section title={t('pay.payment.charges')}>
        <RowGroup>
          {payment.charges.map(charge => (
            <ListRow
              key={charge.id}
              leading={<IconTile {...KIND_LOOKS[charge.kind]} />}
              title={chargeTitle(t, charge)}
              detail={describeCharge(charge)}
              badge={
                <ChargeStatePill
                  charge={{ status: charge.status, overdueFrom: null, contest: null }}
                  today={payment.paidOn}
                />
              }
              amount={charge.amountCents === null ? undefined : formatMoney(charge.amountCents)}
              onPress={onOpenCharge && (() => onOpenCharge(charge.id))}
            />
          ))}
          {creditedCents > 0 && (
            <ListRow
              title={t('pay.payment.credited')}
              amount={formatMoney(creditedCents)}
              struck={isReversed}
            />
          )}
          {donatedCents > 0 && (
            <ListRow
              title={t('pay.payment.donated')}
              amount={formatMoney(donatedCents)}
              struck={isReversed}
            />
          )}
        </RowGroup>
      </Section>
      {transferTarget && (
        <Section title={t('pay.payment.transferTarget')}>
          <TransferDetails
            target={transferTarget}
            amountCents={payment.amountCents}
            currency={payment.currency}
          />
        </Section>
      )}
      <Section title={t('pay.payment.details')}>
        <RowGroup>
          {memberRows.map(row => (
            <DetailRow key={row.label} {...row} />
          ))}
          <DetailRow label={t('pay.payment.method')} value={t(`pay.methods.${payment.method}`)} />
          <DetailRow label={t('pay.payment.date')} value={dates.day(payment.paidOn, 'withYear')} />
          {payment.status === 'pending' && expiresAt !== null && (
            <DetailRow label={t('pay.payment.expiresAt')} value={dates.moment(expiresAt)} />
          )}
          {!!note && <DetailRow label={t('pay.payment.note')} value={note} />}
        </RowGroup>
      </Section>
    </>
  );
}
