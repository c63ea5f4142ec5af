import type { ReactElement, Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { pressHandlers } from './pressing';
import { admitPress, notePressIn } from './tapGuard';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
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
  repeatable = false,
  onPress,
  ...props
}: PressProps): ReactElement {
  const press = (event: GestureResponderEvent): void => void (admitPress(event, repeatable) && onPress?.(event));
  return (
    <Pressable
      role={role}
      {...pressHandlers({ ...props, role, onPress: press })}
      {...props}
      onPressIn={notePressIn}
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
