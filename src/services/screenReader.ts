import { AccessibilityInfo } from 'react-native';

export function speak(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** Whether buttons are reached one by one, which takes longer than a tap. */
export const needsMoreTime = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();
