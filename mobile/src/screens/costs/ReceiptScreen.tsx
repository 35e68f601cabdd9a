import type { Receipt } from '@benchpot/domain/contract/receipts';
import { mayChangeReceipt } from '@benchpot/domain/rules/receipts';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipt, useVoidReceipt } from '../../api/receipts';
import { findPayableShare, PayShareButton } from '../../components/costs/PayShareButton';
import { UnpaidReminder } from '../../components/costs/UnpaidReminder';
import { ShareList } from '../../components/costs/ShareList';
import { ShareMeter } from '../../components/costs/ShareMeter';
import { PayerRow } from '../../components/receipts/PayerRow';
import { ReceiptPhoto } from '../../components/receipts/ReceiptPhoto';
import { useReceiptDescription } from '../../components/receipts/useReceiptDescription';
import { IconButton } from '../../components/ui/Button';
import { Callout, Hint } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { RowGroup } from '../../components/ui/ListRow';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { showProblem } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function VoidReceiptSheet({ receipt, onClose }: { receipt: Receipt; onClose: () => void }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const voidReceipt = useVoidReceipt();
  const message = receipt.paidBy
    ? t('costs.receipts.voiding.message', {
        name: team.member(receipt.paidBy).label,
        amount: formatMoney(receipt.creditedCents),
      })
    : t('costs.receipts.voiding.messageKitty', { amount: formatMoney(receipt.totalCents) });
  return (
    <ConfirmSheet
      look="danger"
      title={t('costs.receipts.voiding.title', { title: receipt.title })}
      message={message}
      confirmLabel={t('costs.receipts.voiding.action')}
      successMessage={t('costs.receipts.voiding.done')}
      onConfirm={() => voidReceipt.run({ receiptId: receipt.id })}
      onClose={onClose}
    />
  );
}

function ReceiptHeader({ receipt, canChange }: { receipt: Receipt; canChange: boolean }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const description = useReceiptDescription(receipt);
  return (
    <>
      <HeroPanel
        colour={receipt.isVoid ? 'tint' : 'purple'}
        label={receipt.title}
        value={formatMoney(receipt.totalCents)}
        detail={description}
        trailing={receipt.isVoid && <Pill label={t('costs.receipts.void')} />}
      >
        <ShareMeter progress={receipt.progress} hasCaption />
      </HeroPanel>
      {receipt.isVoid ? (
        <Callout message={t('costs.receipts.voidMessage')} />
      ) : (
        <RowGroup>
          <PayerRow receipt={receipt} />
        </RowGroup>
      )}
      <ReceiptPhoto receipt={receipt} canChange={canChange} />
      <UnpaidReminder unpaid={receipt.shares.filter(share => share.status === 'open')} />
      {receipt.splitMode === 'kitty' && !receipt.isVoid && (
        <Hint>{t('costs.form.kittyCovers')}</Hint>
      )}
    </>
  );
}

function ReceiptDetail({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { standing, me } = useTeam();
  const [isVoiding, setIsVoiding] = useState(false);
  const canChange = mayChangeReceipt(standing, receipt);
  const myShare = findPayableShare(receipt.shares, me.id);

  function runUnlessLocked(action: () => void) {
    if (receipt.isLocked) showProblem(t('errors.receiptLocked'));
    else action();
  }

  const actions = canChange && !receipt.isVoid && (
    <>
      <IconButton
        icon={Pencil}
        label={t('costs.receipts.edit')}
        onPress={() =>
          runUnlessLocked(() => navigator.navigate('EditReceipt', { receiptId: receipt.id }))
        }
      />
      <IconButton
        icon={Ban}
        label={t('costs.receipts.voiding.action')}
        onPress={() => runUnlessLocked(() => setIsVoiding(true))}
      />
    </>
  );
  return (
    <Screen
      title={t('costs.receipts.receipt')}
      scrolls={false}
      actions={actions}
      footer={myShare && <PayShareButton share={myShare} />}
    >
      <ShareList
        shares={receipt.shares}
        formerMembers={receipt.formerMembers}
        payeeId={receipt.paidBy}
        header={<ReceiptHeader receipt={receipt} canChange={canChange} />}
      />
      {isVoiding && <VoidReceiptSheet receipt={receipt} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

export default function ReceiptScreen() {
  const { t } = useTranslation();
  const read = useReceipt(useParams<'Receipt'>().receiptId);
  return (
    <LoadedScreen title={t('costs.receipts.receipt')} read={read} skeleton={{ cards: [164, 58] }}>
      {receipt => <ReceiptDetail receipt={receipt} />}
    </LoadedScreen>
  );
}
