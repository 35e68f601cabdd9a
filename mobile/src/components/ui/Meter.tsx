import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { outline, palette, type Colour } from '../../theme';

const HEIGHT = 10;

interface Props {
  /** What the bar shows, in words. */
  label: string;
  total: number;
  parts: readonly { value: number; colour: Colour }[];
}

/** A progress bar of one or more parts, capped at the total. */
export function Meter({ label, total, parts }: Props) {
  let sum = 0;
  const bars = parts
    .filter(part => part.value > 0)
    .map(({ value, colour }) => {
      sum += value;
      return { colour, percent: sum < total ? (sum / total) * 100 : 102 };
    });
  return (
    <View role="img" aria-label={label} style={styles.track}>
      <Svg width="100%" height={HEIGHT}>
        {/* Each bar overhangs the track, so only the stroke at its right end shows. */}
        {bars.reverse().map(({ colour, percent }) => (
          <Rect
            key={colour}
            x={-1}
            y={-2}
            width={`${percent}%`}
            height={HEIGHT + 4}
            fill={palette[colour]}
            stroke={palette.ink}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...outline, overflow: 'hidden', backgroundColor: palette.paper },
});
