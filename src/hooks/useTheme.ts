import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type Colours } from '@/constants/theme';

export const ThemeContext = createContext<Colours>(LIGHT);

export const useColours = (): Colours => use(ThemeContext);

/** A hook for a style sheet that depends on the theme. Each theme's sheet is made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (colours: Colours) => T): () => T {
  const sheets = new Map<Colours, T>();
  return function useStyles() {
    const colours = useColours();
    const sheet = sheets.get(colours) ?? StyleSheet.create(define(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
