import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colourOn, type Colour } from '../../theme';
import { HeroText } from './HeroText';
import { Panel } from './Panel';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  /** The main figure, usually a formatted amount. */
  value: string;
  detail?: string | null;
  colour?: Colour;
  /** A status pill or a button, beside the figure. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The leading card of a screen, with its main figure. */
export function HeroPanel({ label, value, detail, colour = 'blue', trailing, children }: Props) {
  const textColour = colourOn(colour);
  return (
    <Panel colour={colour} raised>
      <Inline wrap>
        <Stack gap={0} shrink style={styles.figure}>
          <Text variant="label" colour={textColour}>
            {label}
          </Text>
          <HeroText colour={textColour}>{value}</HeroText>
          {!!detail && (
            <Text variant="detail" colour={textColour}>
              {detail}
            </Text>
          )}
        </Stack>
        {trailing}
      </Inline>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Takes all spare width of a shared line, so a growing `trailing` stretches only after wrapping.
  figure: { flexGrow: 1000 },
});
