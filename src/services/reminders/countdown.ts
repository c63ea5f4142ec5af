import type { Instant } from '@/types/time';

import { compose } from './channels';
import { AndroidCategory, notifee } from './notifee';
import type { ReminderText } from './types';

export const COUNTDOWN_ID = 'focusTimer';

/** Android's ongoing notification. The system counts down and takes it away at the end, so no service has to run. */
export async function showCountdown(text: ReminderText, endsAt: Instant | null, picture: number): Promise<void> {
  const running = endsAt !== null && {
    showChronometer: true,
    chronometerDirection: 'down' as const,
    timestamp: endsAt,
    timeoutAfter: Math.max(1, endsAt - Date.now()),
  };
  // An update would inherit the running one's time-out, and a paused timer has to stay.
  if (!running) await hideCountdown();
  await notifee.displayNotification(
    await compose('focusTimer', text, {
      id: COUNTDOWN_ID,
      android: {
        category: AndroidCategory.PROGRESS,
        largeIcon: picture,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        ...running,
      },
    }),
  );
}

export const hideCountdown = (): Promise<void> => notifee.cancelDisplayedNotification(COUNTDOWN_ID);
