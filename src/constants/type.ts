import { Platform } from 'react-native';

/** In a browser the weight is for the fallback that draws Japanese, Korean and Chinese. */
const face = (name: string, fontWeight: '500' | '700'): { fontFamily: string; fontWeight?: '500' | '700' } =>
  Platform.OS === 'web' ? { fontFamily: `${name}, system-ui, sans-serif`, fontWeight } : { fontFamily: name };

const MEDIUM = face('Nunito_500Medium', '500');
const BOLD = face('Nunito_700Bold', '700');
const HEAVY = face('Nunito_800ExtraBold', '700');

export const TYPE = {
  display: { ...HEAVY, fontSize: 52, lineHeight: 64 },
  title: { ...HEAVY, fontSize: 26, lineHeight: 34 },
  heading: { ...HEAVY, fontSize: 19, lineHeight: 26 },
  strong: { ...BOLD, fontSize: 16, lineHeight: 22 },
  body: { ...MEDIUM, fontSize: 16, lineHeight: 22 },
  label: { ...BOLD, fontSize: 14, lineHeight: 20 },
  detail: { ...MEDIUM, fontSize: 14, lineHeight: 20 },
  tiny: { ...BOLD, fontSize: 11, lineHeight: 15 },
} as const;
