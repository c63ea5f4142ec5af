import { profileOf } from '@/domain/profile/profile';
import type { Context, Data } from '@/domain/records/data';
import { edited, setUpStamp } from '@/domain/records/versions';
import { put } from '@/domain/records/writing';
import type { Totals } from '@/domain/rewards/totals';
import type { AnyRecord, Find, Reward } from '@/types/records';
import type { Day } from '@/types/time';

// A find's record holds its day and not what it is. The nth one opened is the nth of the fixed order, so devices that
// filled different days agree once they have merged.

const findId = (day: Day): string => `find:${day}`;

export const wrappedCount = ({ findsBrought, findsOpened }: Totals): number => findsBrought - findsOpened;

/** Whether the bloom of `day` is full, with `pending` more finishes, and has had no find. */
export const isFindDue = (data: Data, day: Day, pending = 0): boolean =>
  (data.bloom[day] ?? 0) + pending >= profileOf(data).settings.bloomTarget && !data.groups.has(findId(day));

/** Stamped as made by the app, so that Undo leaves it, and another device's copy never wraps it up again. */
export const bringDueFind = (context: Context, day: Day, pending = 0): AnyRecord[] =>
  isFindDue(context.data, day, pending)
    ? [put(context, { type: 'find', id: findId(day), day, opened: false }, setUpStamp)]
    : [];

/** The find that `reward` brings, given the data from before it. */
export const bringFind = (context: Context, reward: Reward): AnyRecord[] => bringDueFind(context, reward.day, 1);

/** Opens the oldest wrapped find, so that two devices opening one each open the same one. */
export function openFind({ data, now }: Context): Find[] {
  let oldest: Find | undefined;
  for (const [record] of data.groups.values()) {
    if (record.type === 'find' && !record.opened && !record.deleted && (!oldest || record.day < oldest.day))
      oldest = record;
  }
  return oldest ? [edited(oldest, { opened: true }, now.at)] : [];
}
