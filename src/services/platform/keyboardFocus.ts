import { AccessibilityInfo } from 'react-native';

/** Whether buttons are reached one by one, which takes longer than a tap. */
export const needsMoreTime = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

/** A phone's screen reader moves on by itself when what it was on leaves. */
export const keepFocus = (): (() => void) => () => {};

export function focusHeading(): void {}
