import type { ReactNode } from 'react';

export interface SheetDragHandleProps {
  /** Receives the downward distance in points, and 0 when the drag ends. */
  onDrag: (offset: number) => void;
  onDismiss: () => void;
  children: ReactNode;
}
