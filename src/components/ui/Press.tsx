import type { ReactElement, Ref } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A browser would move the focus to whatever is tapped, and take the keyboard away from a field. A phone does not. */
const LEAVE_FOCUS = Platform.OS === 'web' && { onMouseDown: (event: Event): void => event.preventDefault() };

/** Anything that can be tapped. It shows that it is pressed, and Space works on it in every role, as Enter does. */
export function Press({ style, pressedStyle = styles.dimmed, role = 'button', ...props }: PressProps): ReactElement {
  const keys = role !== 'button' && {
    onKeyDown(event: { key: string; repeat: boolean; preventDefault(): void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      if (!event.repeat) props.onPress?.(event as never);
    },
  };
  return (
    <Pressable
      role={role}
      {...LEAVE_FOCUS}
      {...keys}
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
