import { Children, type ReactNode } from 'react';
import { useIsCramped } from '../../theme/layout';
import { Inline, Stack } from '../ui/Stack';

/** Short fields side by side in equal columns, or stacked on a narrow screen and at large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  if (useIsCramped()) return <Stack gap={16}>{children}</Stack>;
  return (
    <Inline align="flex-start">
      {Children.map(children, field => (
        <Stack grow>{field}</Stack>
      ))}
    </Inline>
  );
}
