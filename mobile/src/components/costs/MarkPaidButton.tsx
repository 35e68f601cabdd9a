import type { Share } from '@benchpot/domain/contract/shares';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { RecordedMethod } from '@benchpot/domain/rules/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPayment } from '../../api/bookkeeping';
import { usePayShareDirectly } from '../../api/charges';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';

export type MarkPaidMethod = RecordedMethod | 'direct';

export interface RecordedPayment {
  id: string;
  memberId: string;
  amountCents: number;
  method: MarkPaidMethod;
}

interface Props {
  share: Share;
  method: MarkPaidMethod;
  onRecorded: (payment: RecordedPayment) => void;
}

/** Records a payment of everything that is unpaid on `share`, without asking first. */
export function MarkPaidButton({ share, method, onRecorded }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const name = useTeam().member(share.memberId).label;
  const recordPayment = useRecordPayment();
  const payShareDirectly = usePayShareDirectly();
  // Keeps the button disabled until the refetched share replaces it.
  const [isRecorded, setIsRecorded] = useState(false);
  const payment = { memberId: share.memberId, amountCents: unpaidCents(share) };

  function handleRecorded({ id }: { id: string }) {
    setIsRecorded(true);
    onRecorded({ ...payment, id, method });
    const amount = formatMoney(payment.amountCents);
    showSuccess(t('costs.markPaid.done', { name, amount }));
  }

  function markPaid() {
    if (method === 'direct') payShareDirectly.send({ chargeId: share.id }, handleRecorded);
    else recordPayment.send({ ...payment, method, chargeIds: [share.id] }, handleRecorded);
  }

  return (
    <Button
      look="confirm"
      compact
      label={t('costs.markPaid.action')}
      spokenLabel={t('costs.markPaid.spoken', { name })}
      disabled={recordPayment.isPending || payShareDirectly.isPending || isRecorded}
      onPress={markPaid}
    />
  );
}
