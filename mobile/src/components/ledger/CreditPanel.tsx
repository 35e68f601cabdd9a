import type { LedgerBalance } from '@benchpot/domain/contract/ledger';
import { SUM_LIMIT } from '@benchpot/domain/rules/currencies';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayBack, usePayWithCredit } from '../../api/bookkeeping';
import { useCashSummary } from '../../api/cashBook';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { PotExceededWarning } from '../cashBook/PotExceededWarning';
import { AmountField } from '../form/AmountField';
import { DateField } from '../form/DateField';
import { SubmitButton } from '../form/FormFooter';
import { useWriteForm } from '../form/useWriteForm';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SheetProps {
  balance: LedgerBalance;
  onClose: () => void;
}

function PayBackSheet({ balance, onClose }: SheetProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const name = team.member(balance.id).label;
  const summary = useCashSummary().data;
  const form = useWriteForm(usePayBack(), {
    defaultValues: { memberId: balance.id, amountCents: balance.creditCents, bookedOn: team.today },
    onSaved() {
      onClose();
      showSuccess(t('ledger.payBack.done', { name }));
    },
  });
  const amountCents = form.watch('amountCents');
  const isWithinCredit = amountCents <= balance.creditCents;
  const submitLabel = amountCents
    ? t('ledger.payBack.submit', { amount: formatMoney(amountCents) })
    : t('ledger.payBack.title');
  return (
    <Sheet
      title={t('ledger.payBack.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <Text>{t('ledger.payBack.message', { name, amount: formatMoney(balance.creditCents) })}</Text>
      {balance.payableCents > 0 && (
        <Hint>
          {t('ledger.payBack.stillOwes', { name, amount: formatMoney(balance.payableCents) })}
        </Hint>
      )}
      <AmountField form={form} name="amountCents" label={t('cashBook.amount')} limit={SUM_LIMIT} />
      <DateField form={form} name="bookedOn" label={t('cashBook.date')} max={team.today} />
      {summary && isWithinCredit && (
        <PotExceededWarning amountCents={amountCents} potCents={summary.potCents} />
      )}
    </Sheet>
  );
}

function UseCreditSheet({ balance, onClose }: SheetProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const payWithCredit = usePayWithCredit();
  const amount = formatMoney(Math.min(balance.creditCents, balance.payableCents));
  const name = team.member(balance.id).label;
  return (
    <ConfirmSheet
      title={t('ledger.useCredit.title')}
      message={t(
        balance.id === team.myMemberId ? 'ledger.useCredit.ownMessage' : 'ledger.useCredit.message',
        { name, amount },
      )}
      confirmLabel={t('pay.credit.use', { amount })}
      successMessage={t('pay.credit.done')}
      onConfirm={() => payWithCredit.run({ memberId: balance.id })}
      onClose={onClose}
    />
  );
}

export function CreditPanel({ balance }: { balance: LedgerBalance }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const [openSheet, setOpenSheet] = useState<'payBack' | 'useCredit'>();
  const closeSheet = () => setOpenSheet(undefined);
  const canUseCredit = balance.payableCents > 0 && mayActFor(team.standing, balance.id);
  const amount = formatMoney(balance.creditCents);
  return (
    <Panel colour="tint">
      <Inline>
        <IconTile icon={Wallet} colour="purple" />
        <Stack gap={0} grow>
          <Text variant="strong">
            {t(balance.id === team.myMemberId ? 'kitty.mine.credit' : 'kitty.getsBack', { amount })}
          </Text>
          <Text variant="detail">{t('ledger.creditDescription')}</Text>
        </Stack>
      </Inline>
      {(canUseCredit || team.isAdmin) && (
        <Inline wrap>
          {canUseCredit && (
            <Button
              grow
              compact
              look="plain"
              label={t('ledger.useCredit.title')}
              onPress={() => setOpenSheet('useCredit')}
            />
          )}
          {team.isAdmin && (
            <Button
              grow
              compact
              look="plain"
              label={t('ledger.payBack.title')}
              onPress={() => setOpenSheet('payBack')}
            />
          )}
        </Inline>
      )}
      {openSheet === 'payBack' && <PayBackSheet balance={balance} onClose={closeSheet} />}
      {openSheet === 'useCredit' && <UseCreditSheet balance={balance} onClose={closeSheet} />}
    </Panel>
  );
}
