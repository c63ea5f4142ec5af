import { createStore, type StoreApi } from 'zustand';

import { dropIndex } from '@/domain/lists/dragging';
import type { ListRow } from '@/domain/lists/rows';
import { haptic } from '@/services/platform/haptics';
import { moveInGroup } from '@/store/lists/ordering';

import type { ListGeometry, RowPlace } from './listGeometry';

/** A finger that strays less than this has only held the row. */
const HOLD_SLOP = 10;
/** The list scrolls while the row is this close to an edge, and faster the closer it is. */
const EDGE = 48;
const FASTEST_PER_MS = 0.7;

export interface Hold {
  id: string;
  /** The list as it was lifted from. It is drawn until the drop, so that nothing moves under the finger. */
  rows: ListRow[];
  /** The tasks among which it can be dropped. */
  group: string[];
  /** Called when the finger lifts without having dragged. */
  onHeld(): void;
}

export interface Drag extends Hold {
  from: number;
  to: number;
  /** Null until it has been measured. */
  place: RowPlace | null;
}

export interface RowDrag {
  store: StoreApi<{ drag: Drag | null }>;
  lift(hold: Hold): Promise<void>;
  /** How far the finger is from where it came down. */
  move(x: number, y: number): void;
  /** A drag that the system cancelled changes nothing. */
  release(completed: boolean): void;
}

/** From -1, fully at the top edge, to 1. A row that was lifted beside an edge has to be dragged towards it. */
function edgePull({ top, height, frameHeight }: RowPlace, travel: number): number {
  const depth = travel < 0 ? EDGE - (top + travel) : top + height + travel - (frameHeight - EDGE);
  return (Math.sign(travel) * Math.max(0, Math.min(depth, Math.abs(travel) - HOLD_SLOP, 2 * EDGE))) / (2 * EDGE);
}

/** One list's drag, from the hold to the drop: where the row would land, and scrolling at the edges. */
export function createRowDrag(geometry: ListGeometry): RowDrag {
  const store = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  let dragged = false;
  let travel = 0;
  let startOffset = 0;
  let frame = 0;
  /** Kept here, because a row that has been passed can be unmounted before the drop. */
  let heights: (number | undefined)[] = [];

  function aim(): void {
    const { drag } = store.getState();
    if (!drag || !dragged) return;
    heights = drag.group.map((id, index) => heights[index] ?? geometry.heights.get(id));
    const to = dropIndex(heights, drag.from, travel + geometry.offset() - startOffset);
    if (to === drag.to) return;
    haptic('light');
    store.setState({ drag: { ...drag, to } });
  }

  function scrollAtEdges(since: number): void {
    frame = requestAnimationFrame(() => {
      const { drag } = store.getState();
      if (!drag?.place) return;
      const now = performance.now();
      const pull = edgePull(drag.place, travel);
      const hasRoom = drag.group[drag.to + Math.sign(pull)] !== undefined;
      if (pull !== 0 && hasRoom) geometry.scrollTo(geometry.offset() + pull * FASTEST_PER_MS * (now - since));
      aim();
      scrollAtEdges(now);
    });
  }

  return {
    store,
    async lift(hold) {
      const from = hold.group.indexOf(hold.id);
      [dragged, travel, startOffset, heights] = [false, 0, geometry.offset(), []];
      // In a browser the touch ends with the element that it began on.
      geometry.cells.get(hold.id)?.keepMounted();
      store.setState({ drag: { ...hold, from, to: from, place: null } });
      haptic('firm');
      const place = await geometry.locate(hold.id);
      const { drag } = store.getState();
      if (drag?.id !== hold.id) return;
      store.setState({ drag: { ...drag, place } });
      scrollAtEdges(performance.now());
    },
    move(x, y) {
      dragged ||= Math.hypot(x, y) > HOLD_SLOP;
      travel = y;
    },
    release(completed) {
      aim();
      const { drag } = store.getState();
      if (!drag) return;
      cancelAnimationFrame(frame);
      if (completed && dragged) moveInGroup(drag.group, drag.id, drag.to);
      else if (completed) drag.onHeld();
      store.setState({ drag: null });
    },
  };
}
