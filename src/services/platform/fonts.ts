import { loadAsync } from 'expo-font';

import { FONTS } from '@/constants/fonts';

/** Resolves once text can be drawn. */
export const loadFonts = (): Promise<void> => loadAsync(FONTS);
