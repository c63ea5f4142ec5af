import type { CompanionId } from '@/constants/catalogue';
import { daysBetween } from '@/domain/time/calendar';
import { dayPartOf, seasonOf } from '@/domain/time/surroundings';
import type { Lines, Topic } from '@/locales/lines';
import type { Moment } from '@/types/time';

const inTurn = (lines: readonly string[], turn: number): string => lines[turn % lines.length];

/** A topic's lines come round in order, so none is heard again before all the others. */
export const lineAbout = ({ topics, character }: Lines, id: CompanionId, topic: Topic, turn: number): string =>
  inTurn([...topics[topic], ...(character[id][topic] ?? [])], turn);

/** What the companion says when nothing has just happened. It changes with the hour and as the bloom fills. */
export function idleLine(
  { topics, character }: Lines,
  id: CompanionId,
  now: Moment,
  bloom: 'empty' | 'underway' | 'full',
): string {
  const part = dayPartOf(now);
  const daytime = [topics[seasonOf(now)], character[id].idle ?? [], bloom === 'empty' ? [] : topics[bloom]];
  const lines = part === 'night' ? topics.night : [...topics[part], ...daytime.flat()];
  // Hours are 7 lines apart and days 1, so that neither the next hour nor the same one tomorrow has this line.
  const stride = lines.length % 7 === 0 ? 5 : 7;
  return inTurn(lines, daysBetween('2000-01-01', now.date) + stride * Number(now.time.slice(0, 2)));
}
