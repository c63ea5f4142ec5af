import { useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptic } from '@/services/platform/haptics';

export type Side = 'right' | 'left';

/** How far a row has to go for a release to count. */
export const SWIPE_THRESHOLD = 88;

/** A finger that rests this long holds the row, and can no longer swipe it. */
export const HOLD_MS = 500;

const FLICK_DISTANCE = 64;
const FLICK_SPEED = 600;
/** A browser goes on reporting the last speed of a finger that has come to rest. */
const RESTED_MS = 120;

/** The swipe starts after this much sideways travel, unless the finger first strays this far up or down. */
const SIDEWAYS = 16;
const STRAY = 10;
/** With the list's own margin, this keeps clear of the system's gestures at the screen's edges. */
const EDGE = 8;

const SETTLE = { damping: 26, stiffness: 340, mass: 0.8, overshootClamping: true };

const feelThreshold = (): void => haptic('light');

interface Touch {
  /** Where and when the finger came down. The library's own translation starts later, and differently on each platform. */
  x: number;
  y: number;
  at: number;
  held: boolean;
  direction: number;
  movedAt: number;
  /** It has gone further up or down than sideways. */
  steep: boolean;
}

const NO_TOUCH: Touch = { x: 0, y: 0, at: 0, held: false, direction: 0, movedAt: 0, steep: false };

function swipeGesture(
  offset: SharedValue<number>,
  touch: SharedValue<Touch>,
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
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      touch.set({ ...NO_TOUCH, x: absoluteX, y: absoluteY, at: Date.now() });
    })
    .onStart(() => {
      'worklet';
      touch.set({ ...touch.get(), held: Date.now() - touch.get().at >= HOLD_MS });
      offset.set(0);
      scheduleOnRN(onSlide, true);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const before = touch.get();
      if (before.held) return;
      const sideways = absoluteX - before.x;
      // The first direction holds, so sliding back too far never does the opposite thing.
      const direction = before.direction || (canGoLeft ? Math.sign(sideways) : 1);
      const steep = Math.abs(absoluteY - before.y) >= sideways * direction;
      const distance = Math.max(0, Math.min(sideways * direction, steep ? SWIPE_THRESHOLD - 1 : Infinity));
      const crossed = distance >= SWIPE_THRESHOLD !== Math.abs(offset.get()) >= SWIPE_THRESHOLD;
      if (crossed) scheduleOnRN(feelThreshold);
      touch.set({ ...before, direction, steep, movedAt: Date.now() });
      offset.set(distance * direction);
    })
    .onEnd(({ velocityX }, completed) => {
      'worklet';
      const { direction, movedAt, steep } = touch.get();
      const distance = Math.abs(offset.get());
      const speed = Date.now() - movedAt > RESTED_MS ? 0 : velocityX * direction;
      const counts =
        distance >= SWIPE_THRESHOLD ? speed > -FLICK_SPEED : distance >= FLICK_DISTANCE && speed >= FLICK_SPEED;
      if (completed && counts && !steep) scheduleOnRN(onSwipe, direction > 0 ? 'right' : 'left');
      offset.set(withSpring(0, SETTLE, (settled) => settled && scheduleOnRN(onSlide, false)));
    });
}

/** A row's swipe. It runs on the UI thread, which a browser lacks, and calls `onSwipe` once on release. */
export function useSwipe(
  onSwipe: (side: Side) => void,
  canGoLeft: boolean,
): { gesture: PanGesture; offset: SharedValue<number>; sliding: boolean } {
  const [sliding, setSliding] = useState(false);
  const offset = useSharedValue(0);
  const touch = useSharedValue(NO_TOUCH);
  return { gesture: swipeGesture(offset, touch, setSliding, onSwipe, canGoLeft), offset, sliding };
}
