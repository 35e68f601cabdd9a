import type { ShareProgress } from '@benchpot/domain/contract/shares';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { Meter } from '../ui/Meter';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  progress: ShareProgress;
  /** Adds the count and the amounts under the bar. */
  hasCaption?: boolean;
}

export function ShareMeter({ progress, hasCaption }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { paidCount, shareCount, paidCents, chargedCents } = progress;
  if (shareCount === 0) return null;
  const label = t('costs.paidCount', { paidCount, shareCount });
  return (
    <>
      <Meter label={label} total={chargedCents} parts={[{ value: paidCents, colour: 'green' }]} />
      {hasCaption && (
        <Inline wrap justify="space-between">
          <Text variant="small">{label}</Text>
          <Text variant="detail" colour="ink">
            {t('costs.paidOfTotal', {
              paid: formatMoney(paidCents),
              total: formatMoney(chargedCents),
            })}
          </Text>
        </Inline>
      )}
    </>
  );
}
