export const LIGHT = {
  ground: '#FFF8F0',
  card: '#FFFFFF',
  sunken: '#F7EDE4',
  line: '#EFE2DA',
  /** The edge of a control, with a contrast of 3 on a card. */
  outline: '#9E8792',
  text: '#43303B',
  muted: '#725D68',
  accent: '#A93F75',
  accentSoft: '#FDE7EF',
  petal: '#F39FC0',
  /** The bloom's centre, and the count on it. */
  pollen: '#FDF0CF',
  onPollen: '#7A5200',
  leaf: '#35744A',
  leafSoft: '#E3F2E0',
  honey: '#7A5200',
  honeySoft: '#FDF0CF',
  lilac: '#654FA3',
  lilacSoft: '#EEE8FA',
  /** Text on accent, leaf or lilac. */
  onFill: '#FFFFFF',
  pressed: 'rgba(67, 48, 59, 0.08)',
  scrim: 'rgba(50, 32, 44, 0.45)',
  shadow: 'rgba(91, 63, 78, 0.18)',
};

export type Colours = typeof LIGHT;

export const DARK: Colours = {
  ground: '#221A26',
  card: '#312638',
  sunken: '#2A2030',
  line: '#44364D',
  outline: '#97849F',
  text: '#F8EEF3',
  muted: '#C4B2C2',
  accent: '#F5A9C8',
  accentSoft: '#4B2C42',
  petal: '#F39FC0',
  pollen: '#F6D07A',
  onPollen: '#4A3200',
  leaf: '#9AD6A5',
  leafSoft: '#2A4034',
  honey: '#F6D07A',
  honeySoft: '#473822',
  lilac: '#C9B8F5',
  lilacSoft: '#3B3158',
  onFill: '#2B1B27',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(10, 6, 12, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** A colour that has a soft ground to go with it. */
export type Tint = 'accent' | 'leaf' | 'honey' | 'lilac';

export const CATEGORY_COLOURS = ['#7FB7E0', '#8CC79A', '#F2BE5C', '#B49BE8', '#F39FC0', '#E8A381', '#6CC5C0'];

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { s: 8, m: 12, l: 16, sheet: 28, round: 999 } as const;
export const SIZE = {
  target: 44,
  /** What the toast needs at the foot of a screen. */
  toast: 104,
  button: 48,
  content: 640,
} as const;
