import type { FineStatistics } from '@benchpot/domain/contract/fines';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../i18n/formats';
import { Meter } from '../../ui/Meter';
import { Panel } from '../../ui/Panel';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MAX_VISIBLE_RULES = 6;

export function RuleUsage({ rules }: Pick<FineStatistics, 'rules'>) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const maxUseCount = Math.max(...rules.map(rule => rule.useCount));
  return (
    <Panel>
      {rules.slice(0, MAX_VISIBLE_RULES).map(({ ruleId, name, useCount, totalCents }) => (
        <Stack key={String(ruleId)} gap={4}>
          <Inline align="flex-end">
            <Text variant="small" grow>
              {name ?? t('fines.statistics.customReasons')}
            </Text>
            <Text variant="detail" colour="ink">
              {t('fines.statistics.ruleUsage', { useCount, amount: formatMoney(totalCents) })}
            </Text>
          </Inline>
          <Meter
            label={t('fines.rules.used', { count: useCount })}
            total={maxUseCount}
            parts={[{ value: useCount, colour: 'blue' }]}
          />
        </Stack>
      ))}
    </Panel>
  );
}
