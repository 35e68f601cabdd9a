import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that sends layout events only to its current handler. On the web an event can
 * arrive after its row was removed, and FlashList then throws on the stale index.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => currentHandler.current?.(event)} />;
}
