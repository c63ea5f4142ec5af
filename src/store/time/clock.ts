import { create } from 'zustand';

import { momentAt } from '@/domain/time/calendar';
import { systemZone } from '@/services/platform/system';
import type { Moment } from '@/types/time';

export const readNow = (): Moment => momentAt(Date.now(), systemZone());

/** The moment that the screens are drawn for. It moves only when something would look different; see `useRollover`. */
export const useClock = create<Moment>(readNow);

export const advanceClock = (now: Moment = readNow()): void => useClock.setState(now, true);
