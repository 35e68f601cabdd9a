import type { FineStatistics } from '@benchpot/domain/contract/fines';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useDates, useMoney } from '../../../i18n/formats';
import { palette, sizes } from '../../../theme';
import { IconButton } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Press } from '../../ui/Press';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MONTHS_PER_PAGE = 6;
const MAX_BAR_HEIGHT = 104;

interface BarProps {
  month: FineStatistics['months'][number];
  maxFineCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ month: { startsOn, fineCount }, maxFineCount, isSelected, onPress }: BarProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const height = Math.ceil((fineCount / maxFineCount) * MAX_BAR_HEIGHT);
  const month = dates.day(startsOn, 'monthAndYear');
  return (
    <Press
      role="radio"
      aria-checked={isSelected}
      aria-label={t('fines.statistics.monthBar', { month, count: fineCount })}
      onPress={onPress}
      style={styles.column}
    >
      <Text variant="small" align="center">
        {fineCount}
      </Text>
      <Svg width="100%" height={height + sizes.outline}>
        <Rect
          x="16%"
          y={sizes.outline / 2}
          width="68%"
          height={height}
          fill={isSelected ? palette.blue : palette.orange}
          stroke={palette.ink}
          strokeWidth={sizes.outline}
        />
        <Rect y={height} width="100%" height={sizes.outline} fill={palette.ink} />
      </Svg>
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {dates.day(startsOn, 'shortMonth')}
      </Text>
    </Press>
  );
}

/** A bar chart of the number of fines per month, paged backwards from the latest month. */
export function MonthChart({ months }: Pick<FineStatistics, 'months'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const formatMoney = useMoney();
  const [selectedStartsOn, setSelectedStartsOn] = useState<string>();
  const selectedMonth =
    months.find(month => month.startsOn === selectedStartsOn) ?? months[months.length - 1];
  if (!selectedMonth) return null;

  const laterMonthCount = months.length - 1 - months.indexOf(selectedMonth);
  const endIndex = months.length - Math.floor(laterMonthCount / MONTHS_PER_PAGE) * MONTHS_PER_PAGE;
  const startIndex = Math.max(0, endIndex - MONTHS_PER_PAGE);
  const monthBeforePage = months[startIndex - 1];
  const monthAfterPage = months[endIndex];
  const maxFineCount = Math.max(...months.map(month => month.fineCount));

  return (
    <Panel>
      <Inline gap={0}>
        <Stack gap={0} grow aria-live="polite">
          <Text variant="strong">{dates.day(selectedMonth.startsOn, 'monthAndYear')}</Text>
          <Text variant="detail">
            {t('fines.statistics.monthTotal', {
              count: selectedMonth.fineCount,
              amount: formatMoney(selectedMonth.totalCents),
            })}
          </Text>
        </Stack>
        {months.length > MONTHS_PER_PAGE && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('fines.statistics.earlierMonths')}
              disabled={!monthBeforePage}
              onPress={() => setSelectedStartsOn(monthBeforePage?.startsOn)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('fines.statistics.laterMonths')}
              disabled={!monthAfterPage}
              onPress={() => setSelectedStartsOn(monthAfterPage?.startsOn)}
            />
          </>
        )}
      </Inline>
      <Inline
        role="radiogroup"
        aria-label={t('fines.statistics.perMonth')}
        align="stretch"
        justify="center"
        gap={0}
      >
        {months.slice(startIndex, endIndex).map(month => (
          <MonthBar
            key={month.startsOn}
            month={month}
            maxFineCount={maxFineCount}
            isSelected={month === selectedMonth}
            onPress={() => setSelectedStartsOn(month.startsOn)}
          />
        ))}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: '25%', minHeight: 146, justifyContent: 'flex-end', gap: 4 },
});
