import type { View } from 'react-native';

/** On a phone the drag's gesture takes the touch from the list by itself. */
export function keepHeldTouches(_frame: View, _isHolding: () => boolean): () => void {
  return () => {};
}
