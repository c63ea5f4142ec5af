import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 660;

/** A small phone, a phone on its side, or very large text: pictures give way to content. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
