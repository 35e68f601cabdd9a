import { useIsFocused } from '@react-navigation/native';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palette, sizes } from '../../theme';
import { useReducedMotion } from '../../theme/layout';
import { Inline, Stack } from './Stack';

const HIGHLIGHT_OPACITIES = [0, 0.7, 0];

// The shimmer library takes its gradient as a class component.
class HighlightGradient extends Component<ViewProps> {
  override render() {
    return (
      <View style={this.props.style}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="highlight">
              {HIGHLIGHT_OPACITIES.map((opacity, index) => (
                <Stop
                  key={index}
                  offset={index / 2}
                  stopColor={palette.paper}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#highlight)" />
        </Svg>
      </View>
    );
  }
}

const Shimmer = createShimmerPlaceholder(HighlightGradient);

/** A hidden screen loads nothing, so its animation would never end. */
function ShimmerOverlay() {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  if (!isFocused || isMotionReduced) return null;
  return (
    <Shimmer
      shimmerColors={['transparent']}
      width={sizes.narrowColumn}
      isInteraction={false}
      style={styles.shimmer}
    />
  );
}

export interface SkeletonShape {
  /** The heights of the cards above the rows. */
  cards?: readonly number[];
  /** The number of form fields between the cards and the rows. */
  fields?: number;
  rows?: number;
}

/** Grey blocks in the shape of what is loading, under one shimmer: one per block is slow to mount. */
export function Skeleton({
  cards = [],
  fields = 0,
  rows = 6,
  isAnimated = true,
}: SkeletonShape & { isAnimated?: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap={14}>
      {cards.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {Array.from({ length: fields }, (_, index) => (
        <Stack key={index} gap={8}>
          <View style={[styles.block, styles.label]} />
          <View style={styles.input} />
        </Stack>
      ))}
      {rows > 0 && (
        <View style={styles.rows}>
          {Array.from({ length: rows }, (_, index) => (
            <Inline key={index} style={styles.row}>
              <View style={[styles.block, styles.icon]} />
              <Stack gap={6} grow>
                <View style={[styles.block, styles.title, { width: 140 - (index % 3) * 20 }]} />
                <View style={[styles.block, styles.detail]} />
              </Stack>
              <View style={[styles.block, styles.amount]} />
            </Inline>
          ))}
        </View>
      )}
      {isAnimated && <ShimmerOverlay />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: palette.skeleton },
  label: { width: 84, height: 11, marginTop: 2 },
  input: { height: sizes.control, borderWidth: 2, borderColor: palette.line },
  rows: { borderWidth: 2, borderColor: palette.line },
  row: { paddingHorizontal: 12, paddingVertical: 9 },
  icon: { width: 36, height: 36 },
  title: { height: 13 },
  detail: { width: 84, height: 10 },
  amount: { width: 48, height: 14 },
  shimmer: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
