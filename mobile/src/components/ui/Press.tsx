import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hardShadow } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Casts a hard shadow, into which a press moves it. */
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped, and shows that it was. */
export function Press({ raised, style, onPress, ...props }: Props) {
  const whilePressed = raised ? styles.sunk : styles.dimmed;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, raised && styles.raised, pressed && whilePressed]}
    />
  );
}

const styles = StyleSheet.create({
  raised: hardShadow(),
  sunk: { ...hardShadow(2), transform: [{ translateX: 2 }, { translateY: 2 }] },
  dimmed: { opacity: 0.6 },
});
