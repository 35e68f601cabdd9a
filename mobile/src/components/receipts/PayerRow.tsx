import type { Receipt } from '@benchpot/domain/contract/receipts';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** What the payer gets back, or what left the pot. */
export function PayerRow({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const { paidBy, totalCents, ownShareCents, creditedCents, paidDirectCents, openCreditCents } =
    receipt;

  if (!paidBy) {
    return (
      <ListRow
        leading={<IconTile icon={PiggyBank} colour="yellow" />}
        title={t('costs.receipts.fromPot')}
        detail={t('costs.receipts.fromPotDetail')}
        amount={formatMoney(totalCents)}
        chevron
        onPress={() => navigator.navigate('CashBook')}
      />
    );
  }

  const settledCents = Math.max(creditedCents - openCreditCents, paidDirectCents);
  const isRepaid = settledCents > 0 && openCreditCents === 0;

  function getDetail() {
    const isOnlyDirect = settledCents === paidDirectCents;
    if (isRepaid) return t(`costs.receipts.${isOnlyDirect ? 'allPaidDirect' : 'allSettled'}`);
    if (settledCents > 0) {
      const amount = formatMoney(settledCents);
      return t(`costs.receipts.${isOnlyDirect ? 'partPaidDirect' : 'partSettled'}`, { amount });
    }
    if (creditedCents !== totalCents - ownShareCents) return t('costs.receipts.afterAdjustments');
    if (ownShareCents === 0) return t('costs.receipts.asCredit');
    return t('costs.receipts.ownShare', { amount: formatMoney(ownShareCents) });
  }

  const payer = team.member(paidBy);
  const canOpenLedger = team.isAdmin || payer.status === 'active';
  return (
    <ListRow
      leading={<Avatar of={payer} />}
      title={
        paidBy === team.me.id
          ? t(`costs.receipts.${isRepaid ? 'youGotBack' : 'youGetBack'}`)
          : t(`costs.receipts.${isRepaid ? 'gotBack' : 'getsBack'}`, { name: payer.shortName })
      }
      detail={getDetail()}
      amount={formatMoney(isRepaid ? settledCents : openCreditCents)}
      chevron={canOpenLedger}
      onPress={canOpenLedger ? () => navigator.navigate('Ledger', { memberId: paidBy }) : undefined}
    />
  );
}
