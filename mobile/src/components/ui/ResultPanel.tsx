import { StyleSheet, View } from 'react-native';
import type { Colour } from '../../theme';
import { Confetti } from './Confetti';
import { HeroText } from './HeroText';
import { IconTile, type Glyph } from './Icon';
import { Panel } from './Panel';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  colour: Colour;
  title: string;
  amount?: string;
  messages: readonly string[];
  hasConfetti: boolean;
}

/** The outcome of a payment or an import. Screen readers announce its changes. */
export function ResultPanel({ icon, colour, title, amount, messages, hasConfetti }: Props) {
  return (
    <Panel raised colour={colour} style={styles.panel}>
      <Stack align="center">
        {hasConfetti && <Confetti />}
        <View style={styles.rotated}>
          <IconTile icon={icon} size={56} />
        </View>
      </Stack>
      <Stack gap={2} aria-live="polite">
        <Text variant="title" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {!!amount && <HeroText align="center">{amount}</HeroText>}
        {messages.map(message => (
          <Text key={message} align="center">
            {message}
          </Text>
        ))}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 24, paddingBottom: 20, gap: 14 },
  rotated: { transform: [{ rotate: '-7deg' }] },
});
