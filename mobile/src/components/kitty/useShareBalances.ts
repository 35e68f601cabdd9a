import type { Kitty, MemberBalance } from '@benchpot/domain/contract/kitty';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { getOverdueDayCount } from '@benchpot/domain/rules/balances';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../feedback/sharing';
import { useDates, useMoney } from '../../i18n/formats';
import { platform } from '../../platform';
import { useTeam } from '../../stores/team';

/** Returns a function that shares the non-zero `balances` and the team's totals as plain text. */
export function useShareBalances(kitty: Kitty) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();

  function formatLine(balance: MemberBalance) {
    const params = {
      name: team.member(balance.id).label,
      amount: formatMoney(balance.balanceCents),
    };
    if (getOverdueDayCount(balance.overdueFrom, team.today) > 0)
      return t('kitty.share.overdueLine', params);
    if (balance.processingCount === balance.unpaidCount)
      return t('kitty.share.processingLine', params);
    return t('kitty.share.line', params);
  }

  return (balances: readonly MemberBalance[]) => {
    // The text goes to the whole team, so removed members stay anonymous even when an admin shares.
    const debtors = balances.filter(
      balance => balance.balanceCents > 0 && team.member(balance.id).status === 'active',
    );
    const lines: string[] = debtors.map(formatLine);
    const formerMembersCents =
      kitty.outstandingCents - sumOf(debtors, debtor => debtor.balanceCents);
    if (formerMembersCents > 0) {
      lines.push(
        t('kitty.share.line', {
          name: t('kitty.formerMembers'),
          amount: formatMoney(formerMembersCents),
        }),
      );
    }
    shareText(
      t(lines.length > 0 ? 'kitty.share.message' : 'kitty.share.settledMessage', {
        team: team.name,
        date: dates.day(team.today),
        lines: lines.join('\n'),
        outstanding: formatMoney(kitty.outstandingCents),
        pot: formatMoney(kitty.potCents),
        url: `${platform().serverUrl}/teams/${team.id}/pay`,
      }),
    );
  };
}
