// A browser resizes the page for its keyboard (see public/index.html), so plain views do.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export const useKeyboardOpen = (): boolean => false;

export const useKeyboardHeight = (): number => 0;

/** A browser's list would put the keyboard away for any scroll, the app's own included. */
export const DISMISS_ON_DRAG = 'none';
