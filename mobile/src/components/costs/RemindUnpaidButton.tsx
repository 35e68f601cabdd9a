import type { Share } from '@benchpot/domain/contract/shares';
import { useTranslation } from 'react-i18next';
import { RemindButton } from '../reminders/RemindButton';

export function RemindUnpaidButton({ shares }: { shares: readonly Share[] }) {
  const { t } = useTranslation();
  const memberIds = shares.filter(share => share.status === 'open').map(share => share.memberId);
  return <RemindButton memberIds={memberIds} label={t('costs.rounds.remindUnpaid')} />;
}
