import { useDeferredValue, useState } from 'react';

import { keyOfRow, type ListRow } from '@/domain/lists/rows';

/** The room that a departed line took up, which closes by itself. */
export interface Gap {
  kind: 'gap';
  height: number;
  /** A task leaves the outline of its card, which fades as the gap closes. */
  ofTask: boolean;
}

export type Line = ListRow | Gap;

/** By key, in the order on screen. A gap keeps the key of the line that left. */
export type Lines = ReadonlyMap<string, Line>;

export const isSameLine = (a?: Line, b?: Line): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

export const isOfKind = (line: Line | undefined, kind: 'empty' | 'fold'): boolean =>
  typeof line === 'object' && line.kind === kind;

function withGaps(before: ListRow[], items: ListRow[], heights: Map<string, number>): Lines {
  const lines = items.map((item): [string, Line] => [keyOfRow(item), item]);
  const present = new Map(lines);
  let place = 0;
  for (const item of before) {
    const key = keyOfRow(item);
    const height = heights.get(key);
    if (present.has(key)) place++;
    // An empty list's picture gives way at once to the first task.
    else if (height && !isOfKind(item, 'empty')) {
      lines.splice(place++, 0, [key, { kind: 'gap', height, ofTask: typeof item === 'string' }]);
    }
  }
  return lines.length > present.size ? new Map(lines) : present;
}

/** The items, with a gap wherever one that was on screen has just left. The same items give the same lines. */
export function useLines(items: ListRow[], heights: Map<string, number>): Lines {
  const [known, setKnown] = useState(() => ({ items, lines: withGaps([], items, heights) }));
  const same = known.items.length === items.length && known.items.every((item, at) => isSameLine(item, items[at]));
  if (same) return known.lines;
  const lines = withGaps(known.items, items, heights);
  setKnown({ items, lines });
  return lines;
}

/** Which lines the list mounts. Redrawing it is slow, so it follows later when all that is new is a fold at its foot. */
export function useMountedLines(lines: Lines): Lines {
  const earlier = useDeferredValue(lines);
  const canWait = [...lines.keys()].every((key) => earlier.has(key) || isOfKind(lines.get(key), 'fold'));
  return canWait ? earlier : lines;
}
