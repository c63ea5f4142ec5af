import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { Gap } from './useClosingGaps';

const CLOSING = { duration: 220, easing: Easing.out(Easing.cubic) };

export function ClosingGap({ height, ofTask }: Pick<Gap, 'height' | 'ofTask'>): ReactElement {
  const { card } = useStyles();
  const left = useSharedValue(height);
  useEffect(() => left.set(withTiming(0, CLOSING)), [left]);
  const closing = useAnimatedStyle(() => {
    // In a browser the first frame can be dated before the start, which would open the gap wider.
    const now = Math.min(left.get(), height);
    return { height: now, opacity: now / height };
  });
  return <Animated.View style={closing}>{ofTask && <View style={card} />}</Animated.View>;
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
