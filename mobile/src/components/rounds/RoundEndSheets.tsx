import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelRound, useCloseRound } from '../../api/rounds';
import { useMoney } from '../../i18n/formats';
import { TickRow } from '../ui/Choices';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RowGroup } from '../ui/ListRow';
import type { RoundSheetProps } from './RoundFormSheets';

const UNPAID_OPTIONS = ['keep', 'void'] as const;

export function CloseRoundSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const closeRound = useCloseRound();
  const [unpaid, setUnpaid] = useState<(typeof UNPAID_OPTIONS)[number]>('keep');
  const { shareCount, paidCount, chargedCents, paidCents } = round.progress;
  const unpaidCount = shareCount - paidCount;
  const amount = formatMoney(chargedCents - paidCents);
  return (
    <ConfirmSheet
      title={t('costs.rounds.close.title', { title: round.title })}
      message={
        unpaidCount > 0
          ? t('costs.rounds.close.unpaid', { count: unpaidCount, amount })
          : t('costs.rounds.close.allPaid', { amount: formatMoney(paidCents) })
      }
      confirmLabel={t('costs.rounds.close.action')}
      successMessage={t('costs.rounds.close.done')}
      onConfirm={() => closeRound.run({ roundId: round.id, unpaid })}
      onClose={onClose}
    >
      {unpaidCount > 0 && (
        <RowGroup>
          {UNPAID_OPTIONS.map(option => (
            <TickRow
              key={option}
              single
              title={t(`costs.rounds.close.${option}`)}
              detail={t(`costs.rounds.close.${option}Detail`, { amount })}
              checked={unpaid === option}
              onChange={() => setUnpaid(option)}
            />
          ))}
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}

export function CancelRoundSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const cancelRound = useCancelRound();
  return (
    <ConfirmSheet
      look="danger"
      title={t('costs.rounds.cancel.title', { title: round.title })}
      message={t('costs.rounds.cancel.message', { amount: formatMoney(round.progress.paidCents) })}
      confirmLabel={t('costs.rounds.cancel.action')}
      successMessage={t('costs.rounds.cancel.done')}
      onConfirm={() => cancelRound.run({ roundId: round.id })}
      onClose={onClose}
    />
  );
}
