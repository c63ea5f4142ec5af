import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEELS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  firm: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A device with no motor refuses, which is nothing to report. */
export function haptic(feel: keyof typeof FEELS): void {
  FEELS[feel]().catch(() => {});
}
