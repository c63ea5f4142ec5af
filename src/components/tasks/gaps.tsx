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

export const isSameLine = (a: Line, b: Line): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

function withGaps(before: ListItem[], items: ListItem[], heights: Map<string, number>): Line[] {
  const keys = new Set(items.map(keyOfItem));
  const lines: Line[] = [...items];
  let place = 0;
  for (const item of before) {
    const key = keyOfItem(item);
    const height = heights.get(key);
    const ofTask = typeof item === 'string';
    if (keys.has(key)) place++;
    // An empty list's picture gives way at once to the first task.
    else if (height && (ofTask || item.kind !== 'empty'))
      lines.splice(place++, 0, { kind: 'gap', key, height, ofTask });
  }
  return lines;
}

/** The items, with a gap wherever one that was on screen has just left. The same items give the same array. */
export function useGaps(items: ListItem[], heights: Map<string, number>): Line[] {
  const [known, setKnown] = useState<{ items: ListItem[]; lines: Line[] }>({ items, lines: items });
  const same = known.items.length === items.length && known.items.every((item, at) => isSameLine(item, items[at]));
  if (same) return known.lines;
  const lines = withGaps(known.items, items, heights);
  setKnown({ items, lines });
  return lines;
}

interface Props {
  gap: Gap;
  onClosed?(gap: Gap): void;
}

function Closing({ gap, onClosed, children }: Props & { children: ReactNode }): ReactElement {
  const { height } = gap;
  const left = useSharedValue(height);
  useEffect(() => {
    left.set(withTiming(0, CLOSING));
    const timer = setTimeout(() => onClosed?.(gap), CLOSING.duration);
    return () => clearTimeout(timer);
  }, [left, gap, onClosed]);
  const closing = useAnimatedStyle(() => ({ height: left.get(), opacity: left.get() / height }));
  return <Animated.View style={closing}>{children}</Animated.View>;
}

/** An animated view is slow to mount, so a plain one holds the room in the frame that answers the tap. */
export function ClosingGap(props: Props): ReactElement {
  const { height, ofTask } = props.gap;
  const { card } = useStyles();
  const outline = ofTask && <View style={card} />;
  const painted = useAfterPaint(true, false);
  return painted ? <Closing {...props}>{outline}</Closing> : <View style={{ height }}>{outline}</View>;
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
