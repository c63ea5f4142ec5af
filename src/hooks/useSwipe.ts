import { useEffect, useId, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptic } from '@/services/platform/haptics';

export type Side = 'right' | 'left';

/** How far a row has to go for a release to count. */
export const SWIPE_THRESHOLD = 88;

const FLICK_DISTANCE = 28;
const FLICK_SPEED = 600;
/** A browser goes on reporting the last speed of a finger that has come to rest. */
const RESTED_MS = 120;

/** The swipe starts after this much sideways travel, unless the finger first strays this far up or down. */
const SIDEWAYS = 16;
const STRAY = 10;
/** With the list's own margin, this keeps clear of the system's gestures at the screen's edges. */
const EDGE = 8;

const SETTLE = { damping: 26, stiffness: 340, mass: 0.8, overshootClamping: true };

const swiping = new Set<string>();
const markSwiping = (row: string): void => void swiping.add(row);
const unmarkSwiping = (row: string): void => void setTimeout(() => swiping.delete(row));
const feelThreshold = (): void => haptic('light');

/** A browser also sends a click at the end of a mouse drag. Whatever can be pressed in a row checks this first. */
export const isSwiping = (): boolean => swiping.size > 0;

interface Drag {
  direction: number;
  movedAt: number;
}

function swipeGesture(
  row: string,
  offset: SharedValue<number>,
  drag: SharedValue<Drag>,
  onSlide: (sliding: boolean) => void,
  onSwipe: (side: Side) => void,
  canGoLeft: boolean,
): PanGesture {
  return Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(Platform.OS === 'web')
    .maxPointers(1)
    .activeOffsetX(canGoLeft ? [-SIDEWAYS, SIDEWAYS] : SIDEWAYS)
    .failOffsetY([-STRAY, STRAY])
    .hitSlop({ horizontal: -EDGE })
    .onStart(() => {
      'worklet';
      drag.set({ direction: 0, movedAt: 0 });
      offset.set(0);
      scheduleOnRN(markSwiping, row);
      scheduleOnRN(onSlide, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      // The first direction holds, so sliding back too far never does the opposite thing.
      const direction = drag.get().direction || (canGoLeft ? Math.sign(translationX) : 1);
      const distance = Math.max(0, translationX * direction);
      const crossed = distance >= SWIPE_THRESHOLD !== Math.abs(offset.get()) >= SWIPE_THRESHOLD;
      if (crossed) scheduleOnRN(feelThreshold);
      drag.set({ direction, movedAt: Date.now() });
      offset.set(distance * direction);
    })
    .onEnd(({ velocityX }, completed) => {
      'worklet';
      const { direction, movedAt } = drag.get();
      const distance = Math.abs(offset.get());
      const speed = Date.now() - movedAt > RESTED_MS ? 0 : velocityX * direction;
      const counts =
        distance >= SWIPE_THRESHOLD ? speed > -FLICK_SPEED : distance >= FLICK_DISTANCE && speed >= FLICK_SPEED;
      if (completed && counts) scheduleOnRN(onSwipe, direction > 0 ? 'right' : 'left');
      offset.set(withSpring(0, SETTLE, (settled) => settled && scheduleOnRN(onSlide, false)));
      scheduleOnRN(unmarkSwiping, row);
    });
}

/** A row's swipe. It runs on the UI thread, which a browser lacks, and calls `onSwipe` once on release. */
export function useSwipe(
  onSwipe: (side: Side) => void,
  canGoLeft: boolean,
): { gesture: PanGesture; offset: SharedValue<number>; sliding: boolean } {
  const row = useId();
  // A row can leave its list under the finger, and then its swipe never ends.
  useEffect(() => () => void swiping.delete(row), [row]);
  const [sliding, setSliding] = useState(false);
  const offset = useSharedValue(0);
  const drag = useSharedValue<Drag>({ direction: 0, movedAt: 0 });
  return { gesture: swipeGesture(row, offset, drag, setSliding, onSwipe, canGoLeft), offset, sliding };
}
