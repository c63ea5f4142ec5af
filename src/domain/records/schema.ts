import * as v from 'valibot';

import { COMPANION_IDS } from '@/constants/catalogue';
import { MAX_REPEAT_INTERVAL, TEXT_LIMITS } from '@/constants/limits';
import { exceeds, isProblem, readName } from '@/domain/text/text';
import { monthDayOf, monthLengthOf } from '@/domain/time/calendar';
import { LANGUAGES } from '@/locales/languages';
import { BLOOM_TARGETS, PRIORITIES, REMINDER_OFFSETS, SNOOZE_KINDS, THEME_CHOICES } from '@/types/records';
import type { AnyRecord } from '@/types/records';

import { PROFILE } from './groups';
import { rewardId } from './ids';

const END_OF_YEAR_9999 = 253_402_300_799_999;

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const name = (limit: number) =>
  v.pipe(
    v.string(),
    v.check((text) => !isProblem(readName(text, limit))),
  );

const id = v.pipe(v.string(), v.regex(/^[\w:-]{1,80}$/));
/** Ids with a colon are the app's own, and so is the profile's. */
const isItemId = (text: string): boolean => !text.includes(':') && text !== PROFILE && text !== 'writeOff';
const itemId = v.pipe(id, v.check(isItemId));
const instant = whole(0, END_OF_YEAR_9999);
const amount = whole(0, 1e9);
const weekday = whole(0, 6);
const interval = whole(1, MAX_REPEAT_INTERVAL);
const companionId = v.picklist(COMPANION_IDS);
const day = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => monthDayOf(text) <= 28 || monthDayOf(text) <= monthLengthOf(`${text.slice(0, 8)}01`)),
);

const repeat = v.variant('kind', [
  v.object({ kind: v.literal('daily') }),
  v.object({ kind: v.literal('weekly'), weekday }),
  v.object({ kind: v.literal('weekdays') }),
  v.object({ kind: v.literal('everyNDays'), interval }),
  v.object({ kind: v.literal('monthlyDay'), monthDay: whole(1, 31) }),
  v.object({ kind: v.literal('custom'), weekdays: v.pipe(v.array(weekday), v.nonEmpty()), interval, anchor: day }),
]);

const record = <Type extends string, Fields extends v.ObjectEntries>(type: Type, fields: Fields) =>
  v.object({ type: v.literal(type), id, updatedAt: whole(-2e15, 2e15), deleted: v.boolean(), ...fields });

const setting = <Name extends string, Value extends v.GenericSchema>(settingName: Name, value: Value) =>
  record('setting', { name: v.literal(settingName), value });

const anyRecord = v.variant('type', [
  record('task', {
    title: name(TEXT_LIMITS.title),
    notes: v.pipe(
      v.string(),
      v.check((text) => !exceeds(text, TEXT_LIMITS.notes)),
    ),
    dueDate: v.nullable(day),
    dueTime: v.nullable(v.pipe(v.string(), v.isoTime())),
    priority: v.picklist(PRIORITIES),
    categoryId: v.nullable(id),
    reminderOffsetMin: v.nullable(v.picklist(REMINDER_OFFSETS)),
    repeat: v.nullable(repeat),
    snoozedUntil: v.nullable(instant),
    createdAt: instant,
  }),
  record('reward', {
    source: v.picklist(['task', 'step', 'focus']),
    ownerId: itemId,
    xp: amount,
    coins: amount,
    keptCoins: amount,
    companionId,
    day,
    at: instant,
  }),
  record('step', { taskId: itemId, title: name(TEXT_LIMITS.step), order: amount }),
  record('focus', {
    taskId: v.nullable(id),
    plannedMin: amount,
    actualMin: amount,
    startedAt: instant,
    endedAt: instant,
    state: v.picklist(['completed', 'stopped']),
  }),
  record('category', { name: name(TEXT_LIMITS.category), colour: v.pipe(v.string(), v.hexColor()), order: amount }),
  record('companion', {
    companionId,
    nickname: v.union([v.literal(''), name(TEXT_LIMITS.nickname)]),
    outfitId: v.nullable(id),
  }),
  record('purchase', { decorationId: id, coins: amount, at: instant }),
  record('placement', { decorationId: id, slot: v.nullable(amount) }),
  record('writeOff', { coins: amount }),
  v.variant('name', [
    setting('onboarded', v.boolean()),
    setting('bloomTarget', v.picklist(BLOOM_TARGETS)),
    setting('defaultSnooze', v.picklist(SNOOZE_KINDS)),
    setting('activeCompanion', companionId),
    setting('language', v.picklist(['system', ...LANGUAGES])),
    setting('theme', v.picklist(THEME_CHOICES)),
  ]),
]);

/** A record under another id than its own would be counted beside the true one. */
function isConsistent(checked: AnyRecord): boolean {
  switch (checked.type) {
    case 'reward':
      return (
        checked.keptCoins <= checked.coins &&
        checked.id.startsWith(rewardId('')) &&
        (checked.source === 'step') !== (checked.id === rewardId(checked.ownerId))
      );
    case 'setting':
      return checked.id === `setting:${checked.name}`;
    case 'companion':
      return checked.id === `companion:${checked.companionId}`;
    case 'purchase':
    case 'placement':
      return checked.id === `${checked.type}:${checked.decorationId}`;
    case 'writeOff':
      return checked.id === 'writeOff';
    case 'step':
      return isItemId(checked.id) && checked.id !== checked.taskId;
    default:
      return isItemId(checked.id);
  }
}

/** Checks a record from outside, a backup or another device, and names the first field at fault. */
export function checkRecord(input: unknown): { record: AnyRecord } | { field: string } {
  const result = v.safeParse(anyRecord, input, { abortEarly: true });
  if (!result.success) return { field: v.getDotPath(result.issues[0]) ?? 'type' };
  return isConsistent(result.output) ? { record: result.output } : { field: 'id' };
}
