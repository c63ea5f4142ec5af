import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { pressHandlers } from './pressing';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Every tap counts, however quick, as on a stepper or the companion. */
  repeatable?: boolean;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It shows that it is pressed. */
export function Press({
  style,
  pressedStyle = styles.dimmed,
  role = 'button',
  repeatable,
  ...props
}: PressProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...pressHandlers({ ...props, role })}
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
