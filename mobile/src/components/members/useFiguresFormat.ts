import type { MemberFigures } from '@benchpot/domain/contract/members';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';

/** Returns a formatter for a balance and a credit: "Owes €5.00 · gets back €2.00". */
export function useFiguresFormat() {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  return ({ balanceCents, creditCents }: MemberFigures) =>
    t(creditCents > 0 ? 'members.balanceAndCredit' : 'members.balance', {
      balance: formatMoney(balanceCents),
      credit: formatMoney(creditCents),
    });
}
