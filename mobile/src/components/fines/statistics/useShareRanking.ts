import type { FineStatistics } from '@benchpot/domain/contract/fines';
import type { StatisticsPeriod } from '@benchpot/domain/rules/fines';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../../feedback/sharing';
import { useMoney } from '../../../i18n/formats';
import { useTeam } from '../../../stores/team';

const MEDALS = ['🥇', '🥈', '🥉'];

/** Returns a function that shares the full ranking as plain text. */
export function useShareRanking({ ranking, totals }: FineStatistics, period: StatisticsPeriod) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  return () => {
    const title = t(`fines.statistics.shareTitles.${period}`, { team: team.name });
    const lines = ranking.map(({ rank, memberId, totalCents, fineCount }) =>
      t('fines.statistics.shareLine', {
        rank: MEDALS[rank - 1] ?? `${rank}.`,
        name: team.member(memberId).label,
        amount: formatMoney(totalCents),
        count: fineCount,
      }),
    );
    const footer = t('fines.statistics.shareTotal', { amount: formatMoney(totals.totalCents) });
    shareText([title, lines.join('\n'), footer].join('\n\n'));
  };
}
