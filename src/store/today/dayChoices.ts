import { create } from 'zustand';

import type { Preferences } from '@/domain/today/oneThing';
import { persistedValue } from '@/store/records/persistedValue';
import { useClock } from '@/store/time/clock';
import type { Day } from '@/types/time';

/** What the user has chosen about today. It outlives a restart on this device, and lapses with the day. */
export interface DayChoices extends Preferences {
  /** While One thing is open, the tasks that its card has shown in turn. It shows the first that is still to do. */
  shownIds: string[];
  somedayAnswered: boolean;
}

type Saved = DayChoices & { day: Day };

const NO_CHOICES: DayChoices = { nextId: null, passedIds: [], shownIds: [], somedayAnswered: false };

const stored = persistedValue<Saved>('dayChoices');
const useSaved = create<{ saved: Saved | null; loaded: boolean }>(() => ({ saved: null, loaded: false }));

const choicesOn = (day: Day, saved: Saved | null): DayChoices => (saved?.day === day ? saved : NO_CHOICES);

export const readDayChoices = (): DayChoices => choicesOn(useClock.getState().day, useSaved.getState().saved);

/** Null until `loadDayChoices` has finished. */
export function useDayChoices(): DayChoices | null {
  const day = useClock((now) => now.day);
  return useSaved(({ saved, loaded }) => (loaded ? choicesOn(day, saved) : null));
}

export async function loadDayChoices(): Promise<void> {
  if (useSaved.getState().loaded) return;
  const earlier = await stored.load();
  useSaved.setState(({ saved }) => ({ saved: saved ?? earlier, loaded: true }));
}

export function changeDayChoices(changes: Partial<DayChoices>): void {
  const saved = { ...readDayChoices(), ...changes, day: useClock.getState().day };
  useSaved.setState({ saved });
  stored.save(saved);
}
