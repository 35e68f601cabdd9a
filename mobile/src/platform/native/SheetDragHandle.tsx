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
  const panGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => onDrag(Math.max(0, translationY)),
    onDeactivate({ translationY, canceled }) {
      onDrag(0);
      if (!canceled && translationY > DISMISS_DISTANCE) onDismiss();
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
