import { create } from 'zustand';

import { momentAt } from '@/domain/time/calendar';
import { systemZone } from '@/services/platform/system';
import type { DayStart, Moment } from '@/types/time';

let dayStart: DayStart = 0;

export const readNow = (): Moment => momentAt(Date.now(), systemZone(), dayStart);

/** The moment that the screens are drawn for. It moves only when something would look different; see `useRollover`. */
export const useClock = create<Moment>(readNow);

export const advanceClock = (now: Moment = readNow()): void => useClock.setState(now, true);

/** The record store passes the setting on, since it needs the clock before it has read any. */
export function setDayStart(hour: DayStart): void {
  if (hour === dayStart) return;
  dayStart = hour;
  advanceClock();
}
