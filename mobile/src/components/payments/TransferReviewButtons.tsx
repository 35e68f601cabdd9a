import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Stack';
import type { PaymentSheetProps } from './CancelPaymentSheet';
import { ConfirmTransferSheet } from './ConfirmTransferSheet';
import { RejectTransferSheet } from './RejectTransferSheet';

/** An admin's actions on a claimed transfer. */
export function TransferReviewButtons({ payment }: Pick<PaymentSheetProps, 'payment'>) {
  const { t } = useTranslation();
  const name = useTeam().member(payment.memberId).label;
  const [openSheet, setOpenSheet] = useState<'confirm' | 'reject'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <Inline>
        <Button
          grow
          compact
          look="plain"
          icon={X}
          label={t('pay.toConfirm.reject')}
          spokenLabel={t('pay.toConfirm.rejectFor', { name })}
          onPress={() => setOpenSheet('reject')}
        />
        <Button
          grow
          compact
          look="confirm"
          icon={Check}
          label={t('pay.toConfirm.confirm')}
          spokenLabel={t('pay.toConfirm.confirmFor', { name })}
          onPress={() => setOpenSheet('confirm')}
        />
      </Inline>
      {openSheet === 'confirm' && <ConfirmTransferSheet payment={payment} onClose={closeSheet} />}
      {openSheet === 'reject' && <RejectTransferSheet payment={payment} onClose={closeSheet} />}
    </>
  );
}
