import { AppState, Platform } from 'react-native';

import { remainingMs } from '@/domain/focus/focus';
import { currentContext, recordStore } from '@/store/records/recordStore';
import { askPermission, readPermission, useReminderState } from '@/store/reminders/reminders';
import { refresher } from '@/utils/queue';

import { focusSnapshotOf, type FocusSnapshot } from './snapshot';
import { surfaces } from './surfaces';

export const refreshWidgets = refresher(() => surfaces.publish());

/** A session that began earlier than this was not started just now, and no question should greet a launch. */
const JUST_STARTED_MS = 5000;

let shown: { focus: FocusSnapshot | null; how: string } | undefined;

/** Makes the live activity or the count-down, and the notice at the end, follow from the running timer. */
export const refreshFocus = refresher(async () => {
  const permission = await readPermission();
  const { service, exactAlarmsAllowed } = useReminderState.getState();
  const context = currentContext();
  const { at, zone } = context.now;
  const running = recordStore.store.getState().device.focus;
  const focus = running && remainingMs(running, at) > 0 ? focusSnapshotOf(context, running) : null;

  // A session that ran out with the user away keeps its notice, which may be late, until they are back.
  if (!focus && (shown?.focus?.endsAt ?? Infinity) <= at && AppState.currentState !== 'active') return;

  const how = JSON.stringify([focus, permission, exactAlarmsAllowed, zone]);
  if (how === shown?.how) return;
  shown = { focus, how: '' };

  const justStarted = running !== null && Math.abs(at - running.startedAt) < JUST_STARTED_MS;
  if (justStarted && permission === 'undetermined' && Platform.OS !== 'web') void askPermission().then(refreshFocus);

  await service.setFocusEnd(focus?.endsAt ? { at: focus.endsAt, text: focus.end } : null).catch(console.warn);
  await surfaces.showFocus(focus);
  shown.how = how;
});
