import { type ComponentType, memo, type ReactElement, useEffect, useRef } from 'react';
import type { CellRendererProps, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { shiftOf } from '@/domain/lists/dragging';

import type { ListGeometry } from './listGeometry';
import type { Drag, RowDrag } from './rowDrag';
import type { RowOrGap } from './useClosingGaps';

const MAKING_ROOM_MS = 140;
const UNSEEN = { opacity: 0 };

/** How far a cell moves to make room for the dragged row, or null when the drag does not concern it. */
function partInDrag(drag: Drag | null, key: string): number | 'lifted' | null {
  const index = drag?.group.indexOf(key) ?? -1;
  if (!drag?.place || index < 0) return null;
  return index === drag.from ? 'lifted' : shiftOf(index, drag.from, drag.to) * drag.place.height;
}

/** One list's cell, which reports where it is and makes room for a dragged row. */
export function createListCell(geometry: ListGeometry, { store }: RowDrag): ComponentType<CellRendererProps<RowOrGap>> {
  const { cells, heights, layoutListeners } = geometry;

  function ListCell({ cellKey, onLayout, onFocusCapture, children }: CellRendererProps<RowOrGap>): ReactElement {
    const view = useRef<View>(null);
    const part = useStore(store, ({ drag }) => partInDrag(drag, cellKey));
    const transitionDuration = useReducedMotion() ? 0 : MAKING_ROOM_MS;

    useEffect(() => {
      // A list keeps the cell that last had the focus.
      cells.set(cellKey, { view, keepMounted: () => onFocusCapture?.(undefined as never) });
      return () => void cells.delete(cellKey);
    }, [cellKey, onFocusCapture]);
    useEffect(() => () => void heights.delete(cellKey), [cellKey]);

    return (
      <Animated.View
        ref={view}
        {...{ onFocusCapture }}
        style={
          typeof part === 'number'
            ? { transform: [{ translateY: part }], transitionProperty: 'transform', transitionDuration }
            : part && UNSEEN
        }
        onLayout={(event) => {
          heights.set(cellKey, event.nativeEvent.layout.height);
          onLayout?.(event);
          for (const listener of layoutListeners) listener();
        }}
      >
        {children}
      </Animated.View>
    );
  }

  // A cell that only changes its index is not drawn again.
  return memo(ListCell, (before, now) => shallow(before.item, now.item));
}
