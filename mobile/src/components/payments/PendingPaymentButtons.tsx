import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showProblem } from '../../feedback/toasts';
import { platform } from '../../platform';
import { useConnection } from '../../stores/connection';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Stack';
import { CancelConfirmationSheet } from './CancelPaymentSheet';
import { getPendingMethod } from './PendingPaymentRow';

interface Props {
  payment: PaymentSummary;
  onCancel: () => Promise<unknown>;
  /** Adds a Done button to a transfer, which has no page to continue to. */
  onDone?: () => void;
}

/** The payer's actions on a pending payment: Continue and Cancel, or Withdraw. */
export function PendingPaymentButtons({ payment, onCancel, onDone }: Props) {
  const { t } = useTranslation();
  const hasNetwork = useConnection(state => state.hasNetwork);
  const [isConfirming, setIsConfirming] = useState(false);
  const { url } = payment;

  function openCheckout(checkoutUrl: string) {
    if (!hasNetwork) return showProblem(t('errors.noConnection'));
    platform().systemBrowser.openUrl(checkoutUrl).catch(showFailure);
  }

  return (
    <>
      <Inline wrap>
        <Button
          grow
          look="plain"
          label={t(`pay.cancel.${getPendingMethod(payment)}.action`)}
          onPress={() => setIsConfirming(true)}
        />
        {url !== null && (
          <Button
            grow
            look="pay"
            iconAfter={ArrowRight}
            label={t('pay.continuePending')}
            onPress={() => openCheckout(url)}
          />
        )}
        {url === null && onDone && <Button grow label={t('common.done')} onPress={onDone} />}
      </Inline>
      {isConfirming && (
        <CancelConfirmationSheet
          payment={payment}
          onConfirm={onCancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
