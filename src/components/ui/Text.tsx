import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { TYPE } from '@/constants/type';
import { themedStyles } from '@/hooks/useTheme';

const variants = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

const useTones = themedStyles(({ text, muted, accent, leaf, honey, lilac, onFill, onPollen }) => ({
  text: { color: text },
  muted: { color: muted },
  accent: { color: accent },
  leaf: { color: leaf },
  honey: { color: honey },
  lilac: { color: lilac },
  onFill: { color: onFill },
  onPollen: { color: onPollen },
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...props }: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[variants[variant], tones[tone], centred && variants.centred, style]}
    />
  );
}
