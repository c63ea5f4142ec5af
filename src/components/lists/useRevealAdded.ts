import { useEffect, useRef } from 'react';

import { SIZE } from '@/constants/theme';
import { keyOfRow, type ListRow } from '@/domain/lists/rows';
import { useJustAdded } from '@/store/lists/justAdded';

import type { ListGeometry } from './listGeometry';

const TYPICAL_ROW_HEIGHT = 66;

async function scrollIntoView(geometry: ListGeometry, id: string): Promise<void> {
  const place = await geometry.locate(id);
  if (!place) return;
  const hiddenBelow = Math.max(0, place.top + place.height + SIZE.toast - place.frameHeight);
  const by = Math.min(place.top, hiddenBelow);
  if (by !== 0) geometry.scrollTo(geometry.offset() + by);
}

/** Scrolls just far enough to show a task as it is added, or the first of several. */
export function useRevealAdded(geometry: ListGeometry, rows: ListRow[]): void {
  const awaited = useRef<string>(undefined);
  useEffect(() => useJustAdded.subscribe(({ ids }, before) => void (awaited.current = ids[before.ids.length])), []);

  useEffect(() => {
    function reveal(): void {
      const id = awaited.current;
      if (!id || !rows.includes(id)) return;
      if (geometry.heights.has(id)) {
        awaited.current = undefined;
        return void scrollIntoView(geometry, id);
      }
      // The list mounts only what is near, so it is taken to about the right place first.
      const index = rows.indexOf(id);
      const isNear = rows.slice(Math.max(0, index - 2), index + 1).some((row) => geometry.cells.has(keyOfRow(row)));
      if (!isNear) geometry.scrollTo(Math.max(0, index - 2) * TYPICAL_ROW_HEIGHT);
    }
    reveal();
    geometry.layoutListeners.add(reveal);
    return () => void geometry.layoutListeners.delete(reveal);
  }, [geometry, rows]);
}
