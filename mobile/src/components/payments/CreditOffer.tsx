import type { PayOverview } from '@benchpot/domain/contract/payments';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { Callout } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  overview: PayOverview;
  selectedCents: number;
  onConfirm: () => Promise<unknown>;
}

export function CreditOffer({ overview, selectedCents, onConfirm }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(overview.currency);
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatMoney(Math.min(overview.creditCents, selectedCents));
  const actionLabel = t('pay.credit.use', { amount });
  return (
    <>
      <Callout
        icon={Wallet}
        colour="purple"
        title={t('pay.credit.title', { amount: formatMoney(overview.creditCents) })}
        message={t('pay.credit.message')}
        action={selectedCents > 0 && { label: actionLabel, onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('pay.credit.confirmTitle')}
          message={t('pay.credit.confirmMessage', { amount })}
          confirmLabel={actionLabel}
          successMessage={t('pay.credit.done')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
