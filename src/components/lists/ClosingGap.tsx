import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { themedStyles } from '@/hooks/useTheme';

import type { Gap } from './useClosingGaps';

const CLOSING = { duration: 220, easing: Easing.out(Easing.cubic) };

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
  const closing = useAnimatedStyle(() => {
    // In a browser the first frame can be dated before the start, which would open the gap wider.
    const now = Math.min(left.get(), height);
    return { height: now, opacity: now / height };
  });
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
