import { createRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

import type { RowOrGap } from './useClosingGaps';

export interface MountedCell {
  view: RefObject<View | null>;
  /** Asks the list to keep this cell mounted however far it scrolls. */
  keepMounted(): void;
}

export interface RowPlace {
  /** From the top of the list's frame. */
  top: number;
  height: number;
  frameHeight: number;
}

/** Where a list's rows are, for the code that scrolls to one or drags one. Nothing is drawn from it. */
export interface ListGeometry {
  list: RefObject<FlatList<RowOrGap> | null>;
  frame: RefObject<View | null>;
  cells: Map<string, MountedCell>;
  /** Of the mounted cells. */
  heights: Map<string, number>;
  /** Called whenever a cell has been laid out. */
  layoutListeners: Set<() => void>;
  offset(): number;
  noteOffset(offset: number): void;
  scrollTo(offset: number): void;
  locate(key: string): Promise<RowPlace | null>;
}

const measure = (view: View): Promise<{ y: number; height: number }> =>
  new Promise((resolve) => view.measureInWindow((_x, y, _width, height) => resolve({ y, height })));

export function createListGeometry(): ListGeometry {
  const list = createRef<FlatList<RowOrGap>>();
  const frame = createRef<View>();
  const cells = new Map<string, MountedCell>();
  let scrolled = 0;
  return {
    list,
    frame,
    cells,
    heights: new Map(),
    layoutListeners: new Set(),
    offset: () => scrolled,
    noteOffset: (offset) => void (scrolled = offset),
    scrollTo: (offset) => list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false }),
    async locate(key) {
      const cell = cells.get(key)?.view.current;
      if (!cell || !frame.current) return null;
      const [row, around] = await Promise.all([measure(cell), measure(frame.current)]);
      return { top: row.y - around.y, height: row.height, frameHeight: around.height };
    },
  };
}
