import type { CashEntry } from '@benchpot/domain/contract/cashBook';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReverseCashEntry } from '../../api/cashBook';
import { showSuccess } from '../../feedback/toasts';
import { useDates, useMoney } from '../../i18n/formats';
import { useSignedMoney } from '../../i18n/useSignedMoney';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { useWriteForm } from '../form/useWriteForm';
import { ReversalSheet } from '../ledger/ReversalSheet';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Callout';
import { DetailRow } from '../ui/DetailRow';
import { RowGroup } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useCashEntryTitle } from './CashEntryRow';

interface Props {
  entry: CashEntry;
  onClose: () => void;
}

function CashEntryDetails({ entry, onClose, onReverse }: Props & { onReverse: () => void }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatSignedMoney = useSignedMoney();
  const dates = useDates();
  const { sourceId, createdBy, reason } = entry;
  const isFromReceipt = entry.kind === 'spending';
  const isReversible = !entry.reversed && !entry.reversesId && !sourceId;

  function openSource(id: string) {
    onClose();
    if (isFromReceipt) navigator.navigate('Receipt', { receiptId: id });
    else navigator.navigate('Payment', { paymentId: id });
  }

  return (
    <>
      <RowGroup>
        <DetailRow label={t('cashBook.amount')} value={formatSignedMoney(entry.amountCents)} />
        <DetailRow label={t('cashBook.date')} value={dates.day(entry.bookedOn, 'withYear')} />
        {createdBy !== null && (
          <DetailRow label={t('cashBook.enteredBy')} value={team.member(createdBy).label} />
        )}
        {reason !== null && <DetailRow label={t('ledger.reverse.reason')} value={reason} />}
      </RowGroup>
      {entry.reversed && <Hint>{t('cashBook.wasReversed')}</Hint>}
      {sourceId !== null && (
        <Button
          look="plain"
          label={t(isFromReceipt ? 'charge.links.receipt' : 'cashBook.openPayment')}
          onPress={() => openSource(sourceId)}
        />
      )}
      {team.isAdmin && isReversible && (
        <Button look="plain" icon={Undo2} label={t('cashBook.reverse.open')} onPress={onReverse} />
      )}
    </>
  );
}

export function CashEntrySheet({ entry, onClose }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const title = useCashEntryTitle(entry);
  const [isReversing, setIsReversing] = useState(false);
  const form = useWriteForm(useReverseCashEntry(), {
    defaultValues: { entryId: entry.id, reason: '' },
    onSaved() {
      onClose();
      showSuccess(t('cashBook.reverse.done'));
    },
  });
  if (!isReversing) {
    return (
      <Sheet title={title} onClose={onClose}>
        <CashEntryDetails entry={entry} onClose={onClose} onReverse={() => setIsReversing(true)} />
      </Sheet>
    );
  }

  const params = { title, amount: formatMoney(Math.abs(entry.amountCents)) };
  const effect = entry.kind === 'payback' || entry.kind === 'spending' ? entry.kind : 'income';
  return (
    <ReversalSheet
      title={t('cashBook.reverse.title')}
      form={form}
      amount={params.amount}
      onClose={onClose}
    >
      <Text>{t(`cashBook.reverse.effects.${effect}`, params)}</Text>
    </ReversalSheet>
  );
}
