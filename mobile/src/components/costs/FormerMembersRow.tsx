import type { FormerMembersTotal } from '@benchpot/domain/contract/shares';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function FormerMembersRow({ total }: { total: NonNullable<FormerMembersTotal> }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  return (
    <ListRow
      leading={<IconTile icon={UserMinus} colour="tint" />}
      title={t('kitty.formerMembers')}
      detail={t('charge.partPaid', {
        paid: formatMoney(total.paidCents),
        amount: formatMoney(total.amountCents),
      })}
    />
  );
}
