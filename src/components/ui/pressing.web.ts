import type { GestureResponderEvent, PressableProps } from 'react-native';

import type { Spot } from './tapGuard';

const TAP_DISTANCE = 8;
const STRAYED = 16;
const TAP_MS = 450;
/** A touch this soon after a scroll may only be there to stop it. */
const AFTER_SCROLL_MS = 200;

let scrolledAt = -Infinity;
let landing: TouchEvent | undefined;
/** The last touch's end, if it was a tap beyond doubt. The browser judges any other, and sends a click or not. */
let plainTap: TouchEvent | undefined;

function isPlainTap(start: TouchEvent, end: TouchEvent): boolean {
  const [from, to] = [start.changedTouches[0], end.changedTouches[0]];
  return (
    end.cancelable &&
    start.touches.length === 1 &&
    end.timeStamp - start.timeStamp < TAP_MS &&
    start.timeStamp - scrolledAt > AFTER_SCROLL_MS &&
    Math.hypot(to.clientX - from.clientX, to.clientY - from.clientY) < TAP_DISTANCE
  );
}

const FIRST = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), FIRST);
addEventListener('touchstart', (start) => (landing = start), FIRST);
addEventListener('touchend', (end) => (plainTap = landing && isPlainTap(landing, end) ? end : undefined), FIRST);

/** A phone's press ends when the finger strays. A browser still clicks after a drag, even on what arrived meanwhile. */
let held: { target: Node; x: number; y: number; strayed: boolean } | undefined;
addEventListener('pointerdown', ({ target, x, y }) => (held = { target: target as Node, x, y, strayed: false }), FIRST);
addEventListener(
  'pointermove',
  ({ x, y }) => held && (held.strayed ||= Math.hypot(x - held.x, y - held.y) > STRAYED),
  FIRST,
);
addEventListener(
  'click',
  (click) => {
    const target = click.target as Node;
    const press = click.detail > 0 ? held : undefined;
    held = undefined;
    if (!press || (!press.strayed && (target.contains(press.target) || press.target.contains(target)))) return;
    click.stopPropagation();
    click.preventDefault();
  },
  { capture: true },
);

/** Over the guarded spot, so that the browser's own fields and links get no second tap either. */
const cover = document.createElement('div');
cover.style.cssText = 'position: fixed; z-index: 100000; border-radius: 50%; translate: -50% -50%; display: none';
for (const type of ['touchstart', 'mousedown']) cover.addEventListener(type, (event) => event.preventDefault());
document.body.append(cover);

export function coverSpot(spot: Spot | null): void {
  cover.style.display = spot ? 'block' : 'none';
  if (!spot) return;
  const size = `${2 * spot.radius}px`;
  Object.assign(cover.style, { left: `${spot.x}px`, top: `${spot.y}px`, width: size, height: size });
}

interface BrowserHandlers extends PressableProps {
  onMouseDown(event: MouseEvent): void;
  onKeyDown(event: KeyboardEvent): void;
}

export function pressHandlers({ role, disabled, onPress }: PressableProps): BrowserHandlers {
  return {
    // The focus would move to whatever is tapped, and take the keyboard away from a field.
    onMouseDown: (event) => document.activeElement?.matches('input, textarea') && event.preventDefault(),

    // Space works on a button by itself, and must in every other role too.
    onKeyDown(event) {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event as never);
    },

    // A click comes a frame or two after the finger lifts, and goes to whatever has moved there. So this calls it off.
    onPressOut(event: GestureResponderEvent) {
      if (plainTap?.timeStamp !== event.timeStamp) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
