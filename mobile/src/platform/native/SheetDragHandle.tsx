import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import type { SheetDragHandleProps } from '../sheetDragHandle';

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;

/** Dragging its children down dismisses a sheet. */
export function SheetDragHandle({ onDrag, onDismiss, children }: SheetDragHandleProps) {
  // Android measures `translationY` against the root view below, which moves with the sheet.
  const startY = useRef(0);
  const panGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: ACTIVATION_DISTANCE,
    onActivate({ absoluteY }) {
      startY.current = absoluteY;
    },
    onUpdate: ({ absoluteY }) => onDrag(Math.max(0, absoluteY - startY.current)),
    onDeactivate({ absoluteY, canceled }) {
      onDrag(0);
      if (!canceled && absoluteY - startY.current > DISMISS_DISTANCE) onDismiss();
    },
  });
  // On Android a Modal is a separate window, so the root view has to be inside it.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 0 } });
