import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

export const useKeyboardOpen = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
