import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { Callout } from '../ui/Callout';

interface Props {
  amountCents: number;
  potCents: number;
}

/** Renders nothing unless the outgoing `amountCents` is more than the pot holds. */
export function PotExceededWarning({ amountCents, potCents }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const exceedsPot = amountCents > Math.max(potCents, 0);
  if (!exceedsPot) return null;
  return (
    <Callout
      colour="yellow"
      message={t('cashBook.form.exceedsPot', { amount: formatMoney(potCents) })}
    />
  );
}
