import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  amountCents: number;
  /** The part of `amountCents` that is paid. */
  paidCents?: number;
  creditCents?: number;
}

/** The total of the removed members, whom only admins see by name. */
export function FormerMembersRow({ amountCents, paidCents, creditCents = 0 }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const amount = formatMoney(amountCents);
  const details = [
    paidCents !== undefined && t('charge.partPaid', { paid: formatMoney(paidCents), amount }),
    creditCents > 0 && t('kitty.formerMembersCredit', { amount: formatMoney(creditCents) }),
  ];
  return (
    <ListRow
      leading={<IconTile icon={UserMinus} colour="tint" />}
      title={t('kitty.formerMembers')}
      detail={details.filter(Boolean).join('\n')}
      amount={amount}
    />
  );
}
