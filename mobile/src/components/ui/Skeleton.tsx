import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palette } from '../../theme';
import { useReducedMotion } from '../../theme/layout';
import { Inline, Stack } from './Stack';

const SHADES = ['#E6EAF0', '#F7F9FC', '#E6EAF0'];

// The shimmer library takes its gradient as a class component.
class Gleam extends Component<ViewProps> {
  override render() {
    return (
      <View style={this.props.style}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="gleam">
              {SHADES.map((shade, index) => (
                <Stop key={index} offset={index / 2} stopColor={shade} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#gleam)" />
        </Svg>
      </View>
    );
  }
}

const Shimmer = createShimmerPlaceholder(Gleam);

export interface SkeletonShape {
  /** The heights of the cards above the rows. */
  cards?: readonly number[];
  rows?: number;
}

/** Shimmer in the shape of what is loading. */
export function Skeleton({ cards = [], rows = 6 }: SkeletonShape) {
  const { t } = useTranslation();
  const shimmer = { shimmerColors: SHADES, stopAutoRun: useReducedMotion(), isInteraction: false };
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap={14}>
      {cards.map((height, index) => (
        <Shimmer key={index} {...shimmer} width={600} height={height} style={styles.card} />
      ))}
      <View style={rows > 0 && styles.rows}>
        {Array.from({ length: rows }, (_, index) => (
          <Inline key={index} style={styles.row}>
            <Shimmer {...shimmer} width={36} height={36} />
            <Stack gap={6} grow>
              <Shimmer {...shimmer} width={140 - (index % 3) * 20} height={13} />
              <Shimmer {...shimmer} width={84} height={10} />
            </Stack>
            <Shimmer {...shimmer} width={48} height={14} />
          </Inline>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  rows: { borderWidth: 2, borderColor: palette.line },
  row: { paddingHorizontal: 12, paddingVertical: 9 },
});
