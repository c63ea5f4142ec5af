import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';
import { useSetting } from '@/store/records/recordStore';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = useSetting('theme');
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const colours = dark ? DARK : LIGHT;

  // The system's own parts follow too: pickers, the keyboard, scroll bars.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(colours.ground);
  }, [choice, dark, colours]);

  return (
    <ThemeContext value={colours}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
