import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { keyOfItem, type ListItem } from '@/domain/listItems';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { themedStyles } from '@/hooks/useTheme';

/** The room that departed lines took up, which closes by itself. */
export interface Gap {
  kind: 'gap';
  key: string;
  height: number;
  /** A task leaves the outline of its card, which fades as the gap closes. */
  ofTask: boolean;
}

export type Line = ListItem | Gap;

const CLOSING = { duration: 220, easing: Easing.out(Easing.cubic) };

const isGap = (line: Line): line is Gap => typeof line !== 'string' && line.kind === 'gap';

export const keyOfLine = (line: Line): string => (isGap(line) ? line.key : keyOfItem(line));

function withGaps(before: ListItem[], items: ListItem[], heights: Map<string, number>): Line[] {
  const keys = new Set(items.map(keyOfItem));
  const lines: Line[] = [...items];
  let place = 0;
  for (const item of before) {
    const key = keyOfItem(item);
    const height = heights.get(key);
    if (keys.has(key)) place++;
    // An empty list's picture gives way at once to the first task.
    else if (height && (typeof item === 'string' || item.kind !== 'empty')) {
      lines.splice(place++, 0, { kind: 'gap', key: `gap:${key}`, height, ofTask: typeof item === 'string' });
    }
  }
  return lines;
}

/** The items, with a gap wherever one that was on screen has just left. */
export function useGaps(items: ListItem[], heights: Map<string, number>): Line[] {
  const [known, setKnown] = useState<{ items: ListItem[]; lines: Line[] }>({ items, lines: items });
  if (known.items === items) return known.lines;
  const lines = withGaps(known.items, items, heights);
  setKnown({ items, lines });
  return lines;
}

function Closing({ height, children }: { height: number; children: ReactNode }): ReactElement {
  const left = useSharedValue(height);
  useEffect(() => left.set(withTiming(0, CLOSING)), [left]);
  const closing = useAnimatedStyle(() => ({ height: left.get(), opacity: left.get() / height }));
  return <Animated.View style={closing}>{children}</Animated.View>;
}

/** An animated view is slow to mount, so a plain one holds the room in the frame that answers the tap. */
export function ClosingGap({ gap: { height, ofTask } }: { gap: Gap }): ReactElement {
  const { card } = useStyles();
  const outline = ofTask && <View style={card} />;
  const painted = useAfterPaint(true, false);
  return painted ? <Closing height={height}>{outline}</Closing> : <View style={{ height }}>{outline}</View>;
}

const useStyles = themedStyles((colours) => ({
  card: {
    flex: 1,
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s,
    borderRadius: RADIUS.l,
    backgroundColor: colours.sunken,
  },
}));
