import type { RoundSummary } from '@benchpot/domain/contract/rounds';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';

/** One-line descriptions of a round, such as "€15.00 each · due Fri 8 Jan". */
export function useRoundTerms({ amountCents, dueOn, progress }: RoundSummary) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const { paidCount, shareCount } = progress;
  const amountText =
    amountCents === null
      ? t('costs.rounds.mixedAmounts')
      : t('costs.rounds.each', { amount: formatMoney(amountCents) });
  const dueText =
    dueOn &&
    t(dueOn < today ? 'costs.rounds.wasDue' : 'costs.rounds.due', {
      date: dates.day(dueOn, 'withWeekday'),
    });
  const progressText = shareCount > 0 && t('costs.paidCount', { paidCount, shareCount });
  const basisText = t(amountCents === null ? 'costs.rounds.inTotal' : 'costs.rounds.perMember');
  return {
    basisWithDueDate: [basisText, dueText].filter(Boolean).join(' · '),
    withDueDate: [amountText, dueText].filter(Boolean).join(' · '),
    withProgress: [amountText, progressText].filter(Boolean).join(' · '),
  };
}
