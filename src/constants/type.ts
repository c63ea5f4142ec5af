import { Platform } from 'react-native';

const face = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

const MEDIUM = face('Nunito_500Medium');
const BOLD = face('Nunito_700Bold');
const HEAVY = face('Nunito_800ExtraBold');

export const TYPE = {
  display: { fontFamily: HEAVY, fontSize: 52, lineHeight: 64 },
  title: { fontFamily: HEAVY, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: HEAVY, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: BOLD, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: BOLD, fontSize: 11, lineHeight: 15 },
} as const;
