import type { LedgerPayment } from '@benchpot/domain/contract/ledger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { CancelPaymentSheet } from '../payments/CancelPaymentSheet';
import { ConfirmTransferSheet } from '../payments/ConfirmTransferSheet';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Lets an admin confirm or cancel a pending payment, so that the same money is not counted twice. */
export function PendingPaymentPrompt({ payment }: { payment: LedgerPayment }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const [openSheet, setOpenSheet] = useState<'confirm' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);
  const method = payment.method === 'link' ? 'link' : 'transfer';
  const params = {
    name: team.member(payment.memberId).shortName,
    amount: formatMoney(payment.amountCents),
    date: dates.day(payment.paidOn),
  };
  return (
    <Panel colour="yellow">
      <Stack gap={2}>
        <Text variant="strong">{t(`ledger.record.pending.${method}.title`, params)}</Text>
        <Text>{t(`ledger.record.pending.${method}.message`, params)}</Text>
      </Stack>
      <Inline wrap>
        <Button
          grow
          compact
          look="plain"
          label={t(`pay.cancel.${method}.action`)}
          onPress={() => setOpenSheet('cancel')}
        />
        {method === 'transfer' && (
          <Button
            grow
            compact
            look="confirm"
            label={t('pay.toConfirm.confirm')}
            onPress={() => setOpenSheet('confirm')}
          />
        )}
      </Inline>
      {openSheet === 'confirm' && <ConfirmTransferSheet payment={payment} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelPaymentSheet payment={payment} onClose={closeSheet} />}
    </Panel>
  );
}
