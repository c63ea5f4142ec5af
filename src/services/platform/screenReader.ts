import { AccessibilityInfo } from 'react-native';

export function speak(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
