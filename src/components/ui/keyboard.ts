import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScrollViewProps } from 'react-native';

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

export const useKeyboardOpen = (): boolean => useKeyboardState(({ isVisible }) => isVisible);

export const useKeyboardHeight = (): number => useKeyboardState(({ height }) => height);

export const DISMISS_ON_DRAG: ScrollViewProps['keyboardDismissMode'] = 'on-drag';
