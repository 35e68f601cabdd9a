import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingAction, type BillingAction } from '../../api/premium';
import { describeFailure, showSuccess } from '../../feedback/toasts';
import type { BillingResult, PremiumBilling } from '../../platform/premiumBilling';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Callout';

interface Props {
  billing: PremiumBilling;
  onActivated?: () => void;
}

export function BillingButtons({ billing, onActivated }: Props) {
  const { t } = useTranslation();
  const { isPremium } = useTeam();
  const { mutate, isPending, variables } = useBillingAction(billing);
  const [failureMessage, setFailureMessage] = useState<string>();

  function handleResult(result: BillingResult) {
    if ('error' in result) return setFailureMessage(t(`premium.results.${result.error}`));
    if (!result.premiumUntil) return setFailureMessage(t('premium.nothingToRestore'));
    showSuccess(t('premium.activated'));
    onActivated?.();
  }

  const getButtonProps = (action: BillingAction) => ({
    label: t(`premium.${action}`),
    busy: isPending && variables === action,
    disabled: isPending && variables !== action,
    onPress() {
      setFailureMessage(undefined);
      mutate(action, {
        onSuccess: handleResult,
        onError: error => setFailureMessage(describeFailure(error)),
      });
    },
  });

  return (
    <>
      <ErrorText message={failureMessage} />
      {!isPremium && <Button icon={Crown} {...getButtonProps('purchase')} />}
      <Button look="plain" {...getButtonProps('restore')} />
    </>
  );
}
