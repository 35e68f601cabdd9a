import type { PayableCharge, PayOverview } from '@benchpot/domain/contract/payments';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { chargeTitle, KIND_LOOKS } from '../charges/chargeLook';
import { ChargeStatePill } from '../charges/ChargeStatePill';
import { TickRow } from '../ui/Choices';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  charge: PayableCharge;
  overview: PayOverview;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** An open charge has a checkbox. A processing charge cannot be selected. */
export function PayableChargeRow({
  charge,
  overview: { currency, today },
  isSelected,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(currency);
  const dates = useDates();
  const details: string[] = [
    t(`charge.kinds.${charge.kind}`),
    charge.dueOn ? t('pay.dueOn', { date: dates.day(charge.dueOn) }) : dates.day(charge.chargedOn),
  ];
  if (charge.paidCents > 0) {
    const paid = formatMoney(charge.paidCents);
    details.push(t('charge.partPaid', { paid, amount: formatMoney(charge.amountCents) }));
  }
  const rowProps = {
    title: chargeTitle(t, charge),
    detail: details.join(' · '),
    amount: formatMoney(unpaidCents(charge)),
  };
  const pill = <ChargeStatePill charge={charge} today={today} />;

  if (charge.status !== 'open') {
    return (
      <ListRow {...rowProps} badge={pill} leading={<IconTile {...KIND_LOOKS[charge.kind]} />} />
    );
  }
  const isOverdue = charge.overdueFrom !== null && charge.overdueFrom <= today;
  const hasPill = isOverdue || charge.contest !== null;
  return <TickRow {...rowProps} badge={hasPill && pill} checked={isSelected} onChange={onChange} />;
}
