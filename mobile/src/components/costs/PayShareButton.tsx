import type { Share } from '@benchpot/domain/contract/shares';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { Button } from '../ui/Button';

export const findPayableShare = (shares: readonly Share[], memberId: string) =>
  shares.find(share => share.memberId === memberId && share.status === 'open');

export function PayShareButton({ share }: { share: Share }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  return (
    <Button
      label={t('costs.pay', { amount: formatMoney(unpaidCents(share)) })}
      onPress={() => navigator.navigate('Pay', { chargeId: share.id })}
    />
  );
}
