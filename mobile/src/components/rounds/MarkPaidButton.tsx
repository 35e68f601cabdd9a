import type { Share } from '@benchpot/domain/contract/shares';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { RecordedMethod } from '@benchpot/domain/rules/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPayment } from '../../api/bookkeeping';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';

export interface RecordedPayment {
  id: string;
  memberId: string;
  amountCents: number;
  method: RecordedMethod;
}

interface Props {
  share: Share;
  method: RecordedMethod;
  onRecorded: (payment: RecordedPayment) => void;
}

/** Records a payment of everything that is unpaid on `share`, without asking first. */
export function MarkPaidButton({ share, method, onRecorded }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const name = useTeam().member(share.memberId).label;
  const recordPayment = useRecordPayment();
  // Keeps the button disabled until the refetched share replaces it.
  const [isRecorded, setIsRecorded] = useState(false);

  function markPaid() {
    const payment = { memberId: share.memberId, amountCents: unpaidCents(share), method };
    recordPayment.send({ ...payment, chargeIds: [share.id] }, ({ id }) => {
      setIsRecorded(true);
      onRecorded({ ...payment, id });
      const amount = formatMoney(payment.amountCents);
      showSuccess(t('costs.rounds.markPaid.done', { name, amount }));
    });
  }

  return (
    <Button
      look="confirm"
      compact
      label={t('costs.rounds.markPaid.action')}
      spokenLabel={t('costs.rounds.markPaid.spoken', { name })}
      disabled={recordPayment.isPending || isRecorded}
      onPress={markPaid}
    />
  );
}
