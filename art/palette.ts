export const C = {
  plum: '#5B3F4E',
  eye: '#47303D',
  white: '#FFFFFF',
  cream: '#FFF6E8',
  sand: '#F8E2BE',
  petal: '#FFE3EC',
  pink: '#FBBCD2',
  rose: '#F28FB3',
  berry: '#DC6F9B',
  mint: '#CDEBC3',
  leaf: '#98D096',
  moss: '#69AF7C',
  butter: '#FFEDB0',
  honey: '#FBD06B',
  amber: '#F0AC4B',
  mist: '#E8DFFB',
  lilac: '#C7B4F2',
  violet: '#9A84D6',
  night: '#564A8C',
  ice: '#DDF1FA',
  sky: '#A9D9F0',
  sea: '#79BBDD',
  peach: '#FBCBA6',
  ginger: '#FAC384',
  clay: '#EE9F78',
  oak: '#E9BE8F',
  fur: '#D9A576',
  bark: '#AC785C',
  stone: '#D3C8D2',
} as const;

export function mix(from: string, to: string, amount: number): string {
  const channel = (hex: string, index: number): number => parseInt(hex.slice(index, index + 2), 16);
  const mixed = [1, 3, 5].map((i) => Math.round(channel(from, i) * (1 - amount) + channel(to, i) * amount));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Shadows lean towards berry, because grey makes pastels look dirty. */
export const shade = (colour: string): string => mix(colour, '#B0587A', 0.17);
