import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  person: ComponentProps<typeof Avatar>['of'];
  email: string | undefined;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ProfileCard({ person, email, trailing, onPress }: Props) {
  const isCramped = useIsCramped();
  return (
    <Panel colour="blue" raised onPress={onPress}>
      <Inline gap={12}>
        <Avatar of={person} size={56} />
        <Stack gap={0} grow>
          <Text variant="title" colour="paper">
            {person.name}
          </Text>
          <Text variant="detail" colour="paper" numberOfLines={1}>
            {email}
          </Text>
          {isCramped && !!trailing && <Inline style={styles.badgeLine}>{trailing}</Inline>}
        </Stack>
        {!isCramped && trailing}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({ badgeLine: { marginTop: 4 } });
