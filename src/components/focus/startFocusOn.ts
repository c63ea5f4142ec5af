import { router } from 'expo-router';

import { focusOn } from '@/store/focus/focus';

/** Starts a session on a task at once, and shows it. */
export function startFocusOn(taskId: string, minutes?: number): void {
  focusOn(taskId, minutes);
  if (router.canDismiss()) router.dismissTo('/focus');
  else router.navigate('/focus');
}
