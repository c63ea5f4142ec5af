import type { GestureResponderEvent } from 'react-native';

import { coverSpot } from './pressing';

/*
 * A tap often changes what lies under the finger, and the second half of a double tap would act on whatever arrived. So
 * after each tap its spot takes no other for a moment. A keyboard's or a screen reader's press has no spot.
 */

const GUARD_MS = 320;
const RADIUS = 24;

export interface Spot {
  x: number;
  y: number;
  radius: number;
}

let guarded: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let pressBeganGuarded = false;

function guard(spot: Spot | null): void {
  clearTimeout(timer);
  guarded = spot;
  coverSpot(spot);
  if (spot) timer = setTimeout(guard, GUARD_MS, null);
}

function spotOf(event: GestureResponderEvent | undefined): Spot | null {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY, radius: RADIUS } : null;
}

/** For a tap that the app did not see, such as one in the system's date picker. */
export const guardWholeScreen = (): void => guard({ x: 0, y: 0, radius: Infinity });

export function notePressIn(event: GestureResponderEvent): void {
  const spot = spotOf(event);
  pressBeganGuarded = Boolean(spot && guarded && Math.hypot(spot.x - guarded.x, spot.y - guarded.y) <= guarded.radius);
}

/** Whether a press counts. If it does, its spot is guarded, unless it is meant to be repeated. */
export function admitPress(event: GestureResponderEvent, repeatable: boolean): boolean {
  const spot = spotOf(event);
  const swallowed = spot !== null && pressBeganGuarded;
  pressBeganGuarded = false;
  if (spot && !swallowed && !repeatable) guard(spot);
  return !swallowed;
}
