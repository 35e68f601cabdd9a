import type { ComponentProps } from 'react';
import { isRefusal } from '../../api/client';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

type Props<Data> = ComponentProps<typeof Loaded<Data>> & { title: string };

/** Like `Loaded`, for `children` that render their own `Screen`, such as a form with a footer. */
export function LoadedScreen<Data>({ title, read, skeleton, children }: Props<Data>) {
  if (read.data !== undefined && !isRefusal(read.error, 'notFound')) return children(read.data);
  return (
    <Screen title={title}>
      <Loaded read={read} skeleton={skeleton ?? { fields: 2, rows: 0 }}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
