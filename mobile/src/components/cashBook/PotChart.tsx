import type { CashSummary } from '@benchpot/domain/contract/cashBook';
import { daysBetween } from '@benchpot/domain/rules/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useDates, useMoney } from '../../i18n/formats';
import { palette, sizes } from '../../theme';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEIGHT = 110;
/** Keeps the stroke inside the SVG's bounds. */
const INSET = 2;

/** A step chart of the pot's closing balances. Renders nothing for a history of a single day. */
export function PotChart({ history }: Pick<CashSummary, 'history'>) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const first = history[0];
  const last = history[history.length - 1];
  if (!first || !last || first === last) return null;

  const highest = history.reduce((best, point) =>
    point.balanceCents > best.balanceCents ? point : best,
  );
  const maxCents = Math.max(highest.balanceCents, 1);
  const minCents = Math.min(...history.map(point => point.balanceCents), 0);
  const dayCount = daysBetween(first.day, last.day) + 1;
  const getX = (day: string) => (daysBetween(first.day, day) / dayCount) * width;
  const getY = (cents: number) =>
    INSET + ((maxCents - cents) / (maxCents - minCents)) * (HEIGHT - 2 * INSET);

  const steps = history.map(point => `H${getX(point.day)}V${getY(point.balanceCents)}`).join('');
  const linePath = `M0 ${getY(first.balanceCents)}${steps}H${width}`;
  const zeroY = getY(0);
  const highestY = getY(highest.balanceCents);
  const description = t('cashBook.chart.description', {
    start: formatMoney(first.balanceCents),
    date: dates.day(first.day),
    end: formatMoney(last.balanceCents),
  });

  return (
    <Stack gap={4}>
      <Inline wrap gap={2} justify="space-between">
        <Text variant="label">{t('cashBook.chart.title')}</Text>
        <Text variant="detail">
          {t('cashBook.chart.highest', {
            amount: formatMoney(highest.balanceCents),
            date: dates.day(highest.day),
          })}
        </Text>
      </Inline>
      <View
        role="img"
        aria-label={description}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={highestY}
            y2={highestY}
            stroke={palette.muted}
            strokeDasharray="3 4"
          />
          <Path d={`${linePath}V${zeroY}H0Z`} fill={palette.yellow} />
          <Path d={linePath} fill="none" stroke={palette.ink} strokeWidth={sizes.outline} />
          <Line
            x1={0}
            x2={width}
            y1={zeroY}
            y2={zeroY}
            stroke={palette.ink}
            strokeWidth={sizes.outline}
          />
        </Svg>
      </View>
      <Inline aria-hidden justify="space-between">
        <Text variant="detail">{dates.day(first.day)}</Text>
        <Text variant="detail">{t('common.today')}</Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
