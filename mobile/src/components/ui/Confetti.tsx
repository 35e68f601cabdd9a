import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { fill, outline, type Colour } from '../../theme';
import { useReducedMotion } from '../../theme/layout';

const DURATION_MS = 700;

/** `x` and `y` are final offsets from the centre of the parent view. */
const PIECES: { x: number; y: number; degrees: number; colour: Colour }[] = [
  { x: -112, y: -12, degrees: 200, colour: 'yellow' },
  { x: -92, y: 24, degrees: 320, colour: 'purple' },
  { x: -74, y: -28, degrees: 245, colour: 'paper' },
  { x: -56, y: 6, degrees: 160, colour: 'orange' },
  { x: 56, y: -20, degrees: 305, colour: 'purple' },
  { x: 68, y: 22, degrees: 210, colour: 'yellow' },
  { x: 94, y: -26, degrees: 170, colour: 'orange' },
  { x: 112, y: 10, degrees: 240, colour: 'paper' },
];

/** Animates outwards once from the centre of its parent. With reduced motion it is static. */
export function Confetti() {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.back(1.4)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [isMotionReduced, progress]);

  const interpolate = (outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
      {PIECES.map(({ x, y, degrees, colour }, index) => {
        const transform = [
          { translateX: interpolate([0, x]) },
          { translateY: interpolate([0, y]) },
          { rotate: interpolate(['0deg', `${degrees}deg`]) },
        ];
        return <Animated.View key={index} style={[styles.piece, fill(colour), { transform }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  piece: { ...outline, position: 'absolute', width: 17, height: 11 },
});
