import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useColours } from '@/hooks/useTheme';

export const StackScreen = Stack.Screen;

/** Its children are `StackScreen`s, which `Stack.Protected` can guard. Each screen draws its own header. */
export function ScreenStack({ children }: { children: ReactNode }): ReactElement {
  const { ground } = useColours();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>{children}</Stack>;
}
