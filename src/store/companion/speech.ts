import { create } from 'zustand';

import { daysBetween } from '@/domain/time/calendar';
import type { Topic } from '@/locales/lines';
import { recordStore } from '@/store/records/recordStore';
import type { Day } from '@/types/time';

export interface Remark {
  topic: Topic;
  /** Counts up for each topic, and picks the line. */
  turn: number;
}

/** What the companion has to say on Today about something that just happened. */
export const useRemark = create<{ remark: Remark | null }>(() => ({ remark: null }));

// Each launch starts at another line.
const FIRST_TURN = Math.floor(Math.random() * 1000);
const turns = new Map<Topic, number>();

export function nextRemark(topic: Topic): Remark {
  const turn = (turns.get(topic) ?? FIRST_TURN) + 1;
  turns.set(topic, turn);
  return { topic, turn };
}

export const say = (topic: Topic): void => useRemark.setState({ remark: nextRemark(topic) });
export const hush = (): void => useRemark.setState({ remark: null });

const DAYS_FOR_A_WELCOME = 3;

/** A return after some days gets a glad word, which never mentions them. */
export function greet(today: Day): void {
  const { lastSeenOn } = recordStore.store.getState().device;
  if (lastSeenOn === today) return;
  if (lastSeenOn && daysBetween(lastSeenOn, today) >= DAYS_FOR_A_WELCOME) say('welcome');
  recordStore.commit([], { lastSeenOn: today });
}
