import type { ReceiptSummary } from '@benchpot/domain/contract/receipts';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';

/** For example "Sam paid · split 12 ways · 3 Jan". */
export function useReceiptDescription(receipt: ReceiptSummary) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  return [
    receipt.paidBy
      ? t('costs.receipts.memberPaid', { name: team.member(receipt.paidBy).shortName })
      : t('costs.receipts.kittyPaid'),
    t(`costs.receipts.summaries.${receipt.splitMode}`, { count: receipt.participantCount }),
    dates.day(receipt.paidOn),
  ].join(' · ');
}
