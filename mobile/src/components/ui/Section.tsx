import type { ReactNode } from 'react';
import { LinkButton, type Action } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Stack gap={8}>
      <Inline>
        <Text variant="label" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </Inline>
      {children}
    </Stack>
  );
}
