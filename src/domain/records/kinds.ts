import * as v from 'valibot';

import { COMPANION_IDS } from '@/constants/catalogue';
import { MAX_REPEAT_INTERVAL, TEXT_LIMITS } from '@/constants/limits';
import { isOrderKey } from '@/domain/lists/order';
import { isProblem, readName } from '@/domain/text/text';
import { monthDayOf, monthLengthOf } from '@/domain/time/calendar';
import { LANGUAGES } from '@/locales/languages';
import { BLOOM_TARGETS, PRIORITIES, REMINDER_OFFSETS, SNOOZE_KINDS, THEME_CHOICES } from '@/types/records';
import type { AnyRecord, Settings } from '@/types/records';
import { DAY_STARTS } from '@/types/time';

import { PROFILE } from './groups';
import { DEFAULT_STAMP, MAX_STAMP } from './versions';

const END_OF_YEAR_9999 = 253_402_300_799_999;

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
/** Empty once it has been erased. `checkRecord` refuses an empty one otherwise. */
const name = (limit: number) =>
  v.pipe(
    v.string(),
    v.check((text) => !text || !isProblem(readName(text, limit))),
  );

const id = v.pipe(v.string(), v.regex(/^[\w:-]{1,120}$/));
/** Ids with a colon are the app's own, and so is the profile's. */
export const isItemId = (text: string): boolean => !text.includes(':') && text !== PROFILE && text !== 'writeOff';
const itemId = v.pipe(id, v.check(isItemId));
const stamp = whole(DEFAULT_STAMP, MAX_STAMP);
const instant = whole(0, END_OF_YEAR_9999);
const amount = whole(0, 1e9);
const weekday = whole(0, 6);
const interval = whole(1, MAX_REPEAT_INTERVAL);
const companionId = v.picklist(COMPANION_IDS);
const time = v.pipe(v.string(), v.isoTime());
const order = v.pipe(v.string(), v.check(isOrderKey));
const day = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => monthDayOf(text) <= 28 || monthDayOf(text) <= monthLengthOf(`${text.slice(0, 8)}01`)),
);

const repeat = v.variant('kind', [
  v.looseObject({ kind: v.literal('daily') }),
  v.looseObject({ kind: v.literal('weekly'), weekday }),
  v.looseObject({ kind: v.literal('weekdays') }),
  v.looseObject({ kind: v.literal('everyNDays'), interval }),
  v.looseObject({ kind: v.literal('monthlyDay'), monthDay: whole(1, 31) }),
  v.looseObject({ kind: v.literal('custom'), weekdays: v.pipe(v.array(weekday), v.nonEmpty()), interval, anchor: day }),
]);

const noteVersion = v.union([v.strictTuple([stamp]), v.strictTuple([stamp, v.union([v.string(), v.literal(true)])])]);
const coinEntry = { coins: amount, at: instant };

/** What every record has, of a known kind or not. */
export const IDENTITY = { type: id, id, updatedAt: stamp };
export const COMMON_FIELDS = {
  stamps: v.optional(v.record(v.string(), stamp)),
  deleted: v.boolean(),
  erased: v.optional(v.boolean()),
  ownerId: v.optional(itemId),
  period: v.optional(whole(1, 1e9)),
};

/** A field that is added later must be optional and allow null, since stored records lack it and Undo writes null. */
export const KIND_FIELDS: Record<AnyRecord['type'], v.ObjectEntries> = {
  task: {
    title: name(TEXT_LIMITS.title),
    notes: v.string(),
    noteVersions: v.optional(v.pipe(v.record(v.string(), noteVersion), v.minEntries(1))),
    dueDate: v.nullable(day),
    dueTime: v.nullable(time),
    priority: v.picklist(PRIORITIES),
    categoryId: v.nullable(id),
    reminderOffsetMin: v.nullable(v.picklist(REMINDER_OFFSETS)),
    repeat: v.nullable(repeat),
    snoozedUntil: v.nullable(instant),
    createdAt: instant,
    order: v.nullish(order),
    nudge: v.nullish(v.boolean()),
    firstDate: v.nullish(day),
    lastDate: v.nullish(day),
    formerId: v.optional(id),
  },
  step: { taskId: itemId, title: name(TEXT_LIMITS.step), order },
  occurrence: {
    ownerId: itemId,
    keepUntil: day,
    movedTo: v.nullable(day),
    snoozedUntil: v.nullable(instant),
    skippedAt: v.nullable(instant),
    heldOn: v.nullable(day),
    closedAs: v.nullable(day),
    title: name(TEXT_LIMITS.title),
    dueTime: v.nullable(time),
    categoryId: v.nullable(id),
    notes: v.nullish(v.string()),
  },
  reward: {
    source: v.picklist(['task', 'step', 'focus']),
    ownerId: itemId,
    xp: amount,
    ...coinEntry,
    keptCoins: amount,
    reopenPeriod: v.nullish(amount),
    companionId,
    day,
  },
  proudMark: { ownerId: itemId, reason: v.picklist(['user', 'focus']), proud: v.boolean() },
  focus: {
    taskId: v.nullable(id),
    plannedMin: amount,
    actualMin: amount,
    startedAt: instant,
    endedAt: instant,
    state: v.picklist(['completed', 'stopped']),
  },
  claim: { treatId: id, ...coinEntry, day },
  find: { day, opened: v.boolean() },
  category: { name: name(TEXT_LIMITS.category), colour: v.pipe(v.string(), v.hexColor()), order: amount },
  companion: { companionId, nickname: name(TEXT_LIMITS.nickname), outfitId: v.nullable(id) },
  purchase: { decorationId: id, ...coinEntry },
  placement: { decorationId: id, slot: v.nullable(amount) },
  treat: { name: name(TEXT_LIMITS.treat), price: whole(1, 1e9), createdAt: instant },
  writeOff: { coins: amount },
  setting: { name: id, value: v.unknown() },
};

export const SETTING_VALUES: Record<keyof Settings, v.GenericSchema> = {
  onboarded: v.boolean(),
  bloomTarget: v.picklist(BLOOM_TARGETS),
  defaultSnooze: v.picklist(SNOOZE_KINDS),
  activeCompanion: companionId,
  language: v.picklist(['system', ...LANGUAGES]),
  theme: v.picklist(THEME_CHOICES),
  dayStart: v.picklist(DAY_STARTS),
  sound: v.boolean(),
  wallpaper: v.nullable(id),
  floor: v.nullable(id),
  bedding: v.nullable(id),
};
