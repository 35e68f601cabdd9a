import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, type Colour } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import { Button, type Action } from './Button';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  colour?: Colour;
  title: string;
  message: string;
  action?: Action | false;
  /** Omits the drawing in a cramped window, where the floating button would cover `action`. */
  hasFloatingButton?: boolean;
}

/** Nothing to show: an icon sits on the bench, with one sentence and the next step. */
export function Empty({
  icon,
  colour = 'yellow',
  title,
  message,
  action,
  hasFloatingButton,
}: Props) {
  const isCramped = useIsCramped();
  const hasDrawing = !(isCramped && hasFloatingButton && action);
  return (
    <Stack align="center" gap={16} style={isCramped ? styles.cramped : styles.empty}>
      {hasDrawing && (
        <Stack aria-hidden align="center" gap={0}>
          <View style={styles.seated}>
            <IconTile icon={icon} colour={colour} size={56} />
          </View>
          <Svg width={132} height={34}>
            <Path
              d="M20 12h11v21H20zM101 12h11v21h-11zM1 1h130v12H1z"
              fill={palette.paper}
              stroke={palette.ink}
              strokeWidth={2}
            />
          </Svg>
        </Stack>
      )}
      <Stack gap={4} style={styles.words}>
        <Text variant="title" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text colour="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && (
        <View style={styles.action}>
          <Button {...action} look="plain" />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: 36 },
  cramped: { paddingVertical: 16 },
  seated: { marginBottom: 2, transform: [{ rotate: '-7deg' }] },
  action: { minWidth: 140, maxWidth: '100%' },
  words: { maxWidth: 320, width: '100%' },
});
