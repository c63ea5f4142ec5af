import type { GestureResponderEvent, PressableProps } from 'react-native';

const TAP_DISTANCE = 8;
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
