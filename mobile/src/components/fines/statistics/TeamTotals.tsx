import type { FineTotals } from '@benchpot/domain/contract/fines';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../i18n/formats';
import { Meter } from '../../ui/Meter';
import { Panel } from '../../ui/Panel';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function TeamTotals({ totals }: { totals: FineTotals }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { fineCount, totalCents, paidCents, unpaidCents } = totals;
  const breakdown = t('fines.statistics.paidAndUnpaid', {
    paid: formatMoney(paidCents),
    unpaid: formatMoney(unpaidCents),
  });
  return (
    <Panel colour="tint">
      <Inline justify="space-between" wrap>
        <Text variant="label">{t('fines.statistics.teamTotal', { count: fineCount })}</Text>
        <Text variant="figure">{formatMoney(totalCents)}</Text>
      </Inline>
      <Meter
        label={breakdown}
        total={totalCents}
        parts={[
          { value: paidCents, colour: 'green' },
          { value: unpaidCents, colour: 'orange' },
        ]}
      />
      <Text variant="detail">{breakdown}</Text>
    </Panel>
  );
}
