import type { Round } from '@benchpot/domain/contract/rounds';
import type { Share } from '@benchpot/domain/contract/shares';
import { RECORDED_METHODS, type RecordedMethod } from '@benchpot/domain/rules/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { UnpaidReminder } from '../costs/UnpaidReminder';
import { ShareList } from '../costs/ShareList';
import { ShareMeter } from '../costs/ShareMeter';
import { ReversePaymentSheet } from '../payments/ReversePaymentSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChipGroup } from '../ui/Chip';
import { HeroPanel } from '../ui/HeroPanel';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MarkPaidButton, type RecordedPayment } from './MarkPaidButton';
import { RoundStatusPill } from './RoundStatusPill';
import { useRoundTerms } from './useRoundTerms';

/** A round's progress and members. An admin can mark each one paid, and undo that. */
export function RoundShares({ round }: { round: Round }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const terms = useRoundTerms(round);
  const [method, setMethod] = useState<RecordedMethod>('cash');
  const [paymentsByShareId, setPaymentsByShareId] = useState<Record<string, RecordedPayment>>({});
  const [paymentToReverse, setPaymentToReverse] = useState<RecordedPayment>();

  function renderControl(share: Share) {
    if (share.status === 'open') {
      const storePayment = (payment: RecordedPayment) =>
        setPaymentsByShareId(payments => ({ ...payments, [share.id]: payment }));
      return (
        <MarkPaidButton key={share.id} share={share} method={method} onRecorded={storePayment} />
      );
    }
    const payment = paymentsByShareId[share.id];
    if (share.status !== 'paid' || !payment) return null;
    return (
      <Button
        look="plain"
        compact
        label={t('costs.rounds.markPaid.undo')}
        spokenLabel={t('costs.rounds.markPaid.undoSpoken', {
          name: team.member(share.memberId).label,
        })}
        onPress={() => setPaymentToReverse(payment)}
      />
    );
  }

  // "You owe" beside the total of a round with different amounts would misstate the user's debt.
  const heroMyStatus = round.amountCents === null ? null : round.myStatus;
  const header = (
    <>
      <HeroPanel
        colour="yellow"
        label={round.title}
        value={formatMoney(round.amountCents ?? round.progress.chargedCents)}
        detail={terms.basisWithDueDate}
        trailing={<RoundStatusPill round={{ ...round, myStatus: heroMyStatus }} />}
      >
        <ShareMeter progress={round.progress} hasCaption />
      </HeroPanel>
      {round.status === 'cancelled' && <Callout message={t('costs.rounds.cancelledMessage')} />}
      <UnpaidReminder unpaid={round.shares.filter(share => share.status === 'open')} />
      {team.isAdmin && round.shares.some(share => share.status === 'open') && (
        <Inline wrap justify="space-between">
          <Text variant="label">{t('costs.rounds.markPaid.method')}</Text>
          <ChipGroup
            label={t('costs.rounds.markPaid.method')}
            options={RECORDED_METHODS.map(value => ({
              value,
              label: t(`pay.methods.${value}`),
            }))}
            value={method}
            onChange={setMethod}
          />
        </Inline>
      )}
    </>
  );

  return (
    <>
      <ShareList
        shares={round.shares}
        formerMembers={round.formerMembers}
        header={header}
        pinnedIds={Object.keys(paymentsByShareId)}
        renderControl={team.isAdmin ? renderControl : undefined}
      />
      {paymentToReverse && (
        <ReversePaymentSheet
          payment={paymentToReverse}
          onClose={() => setPaymentToReverse(undefined)}
        />
      )}
    </>
  );
}
