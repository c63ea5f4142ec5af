import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { SWIPE_THRESHOLD, useSwipe, type Side } from '@/hooks/useSwipe';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

const ACTIONS = {
  finish: { direction: 1, tint: 'leaf', icon: 'checkmark-circle' },
  reopen: { direction: 1, tint: 'honey', icon: 'arrow-undo' },
  later: { direction: -1, tint: 'lilac', icon: 'moon' },
} as const;

interface UnderlayProps {
  action: keyof typeof ACTIONS;
  offset: SharedValue<number>;
  /** The full colour that takes over from the soft one once a release would count. */
  armed?: boolean;
}

function Underlay({ action, offset, armed = false }: UnderlayProps): ReactElement {
  const t = useT();
  const colours = useColours();
  const { direction, tint, icon } = ACTIONS[action];
  const from = armed ? SWIPE_THRESHOLD : 1;
  const shown = useAnimatedStyle(() => ({ display: offset.get() * direction >= from ? 'flex' : 'none' }));
  const tone = armed ? 'onFill' : tint;
  return (
    <Animated.View
      aria-hidden
      testID={armed ? `swipe-${action}` : undefined}
      style={[
        styles.underlay,
        {
          alignItems: direction > 0 ? 'flex-start' : 'flex-end',
          backgroundColor: colours[armed ? tint : (`${tint}Soft` as const)],
        },
        shown,
      ]}
    >
      <View style={styles.sign}>
        <Icon name={icon} size={armed ? 24 : 20} tone={tone} />
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
          {t(`tasks.row.${action}`)}
        </Text>
      </View>
    </Animated.View>
  );
}

interface Props {
  finished: boolean;
  onSwipe(side: Side): void;
  children: ReactNode;
}

/** Right finishes, or reopens. Left opens the Later sheet. */
export function SwipeRow({ finished, onSwipe, children }: Props): ReactElement {
  const { gesture, offset, sliding } = useSwipe(onSwipe, !finished);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actions = finished ? (['reopen'] as const) : (['finish', 'later'] as const);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {sliding &&
          actions.flatMap((action) => [
            <Underlay key={action} action={action} offset={offset} />,
            <Underlay key={`${action} armed`} action={action} offset={offset} armed />,
          ])}
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACE.l },
  underlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: SPACE.s,
    justifyContent: 'center',
    borderRadius: RADIUS.l,
  },
  sign: { minWidth: SWIPE_THRESHOLD, paddingHorizontal: SPACE.s, alignItems: 'center' },
});
