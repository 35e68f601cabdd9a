import { initialsOf } from '@benchpot/domain/rules/names';
import { Image, StyleSheet, View } from 'react-native';
import { platform } from '../../platform';
import { colourFor, fill, outline } from '../../theme';
import { Text } from './Text';

interface Props {
  of: { id: string; name: string; avatarUrl?: string | null };
  size?: number;
  /** People are round; teams are square. */
  square?: boolean;
}

export function Avatar({ of: { id, name, avatarUrl }, size = 36, square }: Props) {
  const shape = { width: size, height: size, borderRadius: square ? 0 : size / 2 };
  const lettering = { fontSize: size * (square ? 0.4 : 0.35), lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, fill(colourFor(id)), shape]}>
      <Text variant="strong" allowFontScaling={false} style={lettering}>
        {initialsOf(name)}
      </Text>
      {!!avatarUrl && (
        <Image source={{ uri: platform().serverUrl + avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...outline, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
