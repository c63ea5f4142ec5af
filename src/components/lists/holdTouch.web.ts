import type { View } from 'react-native';

/**
 * Stops a browser from scrolling with the touch that holds a row. It only waits for listeners that were there when the
 * finger came down, so this one stays for as long as the list does.
 */
export function keepHeldTouches(frame: View, isHolding: () => boolean): () => void {
  const element = frame as unknown as HTMLElement;
  const keep = (event: TouchEvent): void => void (isHolding() && event.cancelable && event.preventDefault());
  element.addEventListener('touchmove', keep, { passive: false });
  return () => element.removeEventListener('touchmove', keep);
}
