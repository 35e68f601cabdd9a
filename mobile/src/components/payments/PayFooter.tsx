import type { PayOverview } from '@benchpot/domain/contract/payments';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { ChargeSelection } from './chargeSelection';

interface Props {
  overview: PayOverview;
  selection: ChargeSelection;
  isCreatingLink: boolean;
  onPayByLink: () => void;
  onPayByTransfer: () => void;
}

export function PayFooter({
  overview,
  selection,
  isCreatingLink,
  onPayByLink,
  onPayByTransfer,
}: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(overview.currency);
  const amount = formatMoney(selection.totalCents);
  const chargeCount = selection.chargeIds.length;
  const canPayByLink = overview.linkAvailability === 'available';
  return (
    <>
      <Inline>
        <Text variant="label" grow>
          {chargeCount > 0 ? t('pay.chargeCount', { count: chargeCount }) : t('errors.pickACharge')}
        </Text>
        <Text variant="total">{amount}</Text>
      </Inline>
      {canPayByLink && (
        <Button
          icon={Lock}
          label={t('pay.payAmount', { amount })}
          busy={isCreatingLink}
          disabled={chargeCount === 0}
          onPress={onPayByLink}
        />
      )}
      <Button
        icon={Landmark}
        look={canPayByLink ? 'plain' : 'primary'}
        label={t(canPayByLink ? 'pay.paidByTransfer' : 'pay.payByTransfer')}
        disabled={chargeCount === 0}
        onPress={onPayByTransfer}
      />
    </>
  );
}
