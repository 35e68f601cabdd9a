import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import type { Colour } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Panel } from './Panel';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  message: string;
  icon?: Glyph;
  colour?: Colour;
  action?: Action | false;
}

/** Something to know before going on, in a box of its own. */
export function Callout({ title, message, icon = Info, colour = 'tint', action }: Props) {
  return (
    <Panel colour={colour}>
      <Inline align="flex-start">
        <Icon icon={icon} />
        <Stack gap={2} grow>
          {!!title && <Text variant="strong">{title}</Text>}
          <Text style={styles.message}>{message}</Text>
        </Stack>
      </Inline>
      {action && <Button {...action} look="plain" compact />}
    </Panel>
  );
}

/** A quiet remark under other content. */
export function Hint({ children }: { children: string }) {
  return (
    <Inline align="flex-start" gap={8}>
      <Icon icon={Info} size={18} colour="muted" />
      <Text variant="detail" grow>
        {children}
      </Text>
    </Inline>
  );
}

/** Why something was refused. Shows nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Inline role="alert" align="flex-start" gap={6}>
      <Icon icon={CircleAlert} size={17} colour="danger" />
      <Text variant="small" colour="danger" grow>
        {message}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ message: { fontSize: 14, lineHeight: 20 } });
