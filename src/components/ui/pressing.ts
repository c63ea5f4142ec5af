import type { PressableProps } from 'react-native';

/** What a browser needs besides, to take a press as a phone does. See `pressing.web.ts`. */
export const pressHandlers = (_props: PressableProps): PressableProps | null => null;
