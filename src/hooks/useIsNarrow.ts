import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

export const useIsNarrow = (): boolean => useWindowDimensions().width < NARROW_BELOW;
