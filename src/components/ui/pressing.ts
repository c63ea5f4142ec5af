import type { PressableProps } from 'react-native';

import type { Spot } from './tapGuard';

/** What a browser needs besides, to take a press as a phone does. See `pressing.web.ts`. */
export const pressHandlers = (_props: PressableProps): PressableProps | null => null;

/** On a phone each control asks the guard itself. */
export function coverSpot(_spot: Spot | null): void {}
