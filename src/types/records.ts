import type { CompanionId } from '@/constants/catalogue';
import type { Language } from '@/locales/languages';

import type { Day, DayStart, Instant, Time } from './time';

/** `domain/records/versions.ts` explains stamps. */
export interface Stamped {
  id: string;
  /** The stamp of every field that is not in `stamps`. */
  updatedAt: number;
  /** The fields that were changed later, each with its own stamp. */
  stamps?: Record<string, number>;
}

export interface Versioned extends Stamped {
  deleted: boolean;
  /** Its words were removed. The rest stays, so that the deletion reaches every device. */
  erased?: boolean;
}

/**
 * Each writer's latest version of a task's notes. One with no text was replaced by a later edit, and `true` stands
 * for the text in `notes`, which is then not stored twice.
 */
export type NoteVersions = Record<string, [stamp: number, text?: string | true]>;

/** A record that earns or spends coins. `domain/rewards/totals.ts` explains periods; the first, 0, is left out. */
export interface CoinEntry {
  coins: number;
  at: Instant;
  period?: number;
}

export const PRIORITIES = ['high', 'medium', 'low', 'none'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const REMINDER_OFFSETS = [0, 10, 30, 60] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const SNOOZE_KINDS = ['hour', 'evening', 'tomorrow'] as const;
export type SnoozeKind = (typeof SNOOZE_KINDS)[number];

export const BLOOM_TARGETS = [3, 5, 8] as const;
export type BloomTarget = (typeof BLOOM_TARGETS)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Weekdays count from 0, Sunday. `anchor` is any day of a week in which a custom rule runs. */
export type Repeat =
  | { kind: 'daily' }
  | { kind: 'weekly'; weekday: number }
  | { kind: 'weekdays' }
  | { kind: 'everyNDays'; interval: number }
  | { kind: 'monthlyDay'; monthDay: number }
  | { kind: 'custom'; weekdays: number[]; interval: number; anchor: Day };

/** A task or a step is finished exactly while it has a reward that is not deleted. */
export interface Task extends Versioned {
  type: 'task';
  title: string;
  notes: string;
  noteVersions?: NoteVersions;
  /** Null is Someday. */
  dueDate: Day | null;
  dueTime: Time | null;
  priority: Priority;
  categoryId: string | null;
  reminderOffsetMin: ReminderOffset | null;
  repeat: Repeat | null;
  snoozedUntil: Instant | null;
  createdAt: Instant;
  /** A fractional index, once the task has been moved by hand. */
  order?: string | null;
  /** "Nudge me again". */
  nudge?: boolean | null;
  /** A routine's first date, and its last once it has been stopped. */
  firstDate?: Day | null;
  lastDate?: Day | null;
  /** The id of the copy that was open when this routine was upgraded from format 1. */
  formerId?: string;
}

/** What the user did to a routine on one of its dates. Its id is `occurrence:` and its `ownerId`. */
export interface Occurrence extends Versioned {
  type: 'occurrence';
  /** The routine's id, `_` and the date. It names the occurrence in lists, and its group in the storage. */
  ownerId: string;
  /** The routine's next date. Until then this record decides what is open, so it is not archived. */
  keepUntil: Day;
  movedTo: Day | null;
  snoozedUntil: Instant | null;
  skippedAt: Instant | null;
  /** The day on which the user picked this past date. */
  heldOn: Day | null;
  /** The date on which it stood when it was finished or skipped. */
  closedAs: Day | null;
  /** This and the next two are as they were at the finish. The title is empty unless it shows in Done. */
  title: string;
  dueTime: Time | null;
  categoryId: string | null;
  /** Only from format 1, where each date had notes of its own. */
  notes?: string | null;
}

export interface Step extends Versioned {
  type: 'step';
  taskId: string;
  title: string;
  /** A fractional index, so that a move changes one step. */
  order: string;
}

/** Its id is `reward:` and the id of the finished thing. Reopening deletes it. */
export interface Reward extends Versioned, CoinEntry {
  type: 'reward';
  source: 'task' | 'step' | 'focus';
  /** The task or focus session that it is stored with. */
  ownerId: string;
  xp: number;
  /** Coins that a reopening could not take back because they were spent. They are never paid twice. */
  keptCoins: number;
  /** The period that a reopening took its coins from, if that is a later one. */
  reopenPeriod?: number | null;
  companionId: CompanionId;
  day: Day;
}

export interface FocusSession extends Versioned {
  type: 'focus';
  taskId: string | null;
  plannedMin: number;
  actualMin: number;
  startedAt: Instant;
  endedAt: Instant;
  state: 'completed' | 'stopped';
}

export interface Category extends Versioned {
  type: 'category';
  name: string;
  colour: string;
  order: number;
}

/** Its id is `companion:` and the companion's id. */
export interface Companion extends Versioned {
  type: 'companion';
  companionId: CompanionId;
  nickname: string;
  outfitId: string | null;
}

/** Its id is `purchase:` and the decoration's id. */
export interface Purchase extends Versioned, CoinEntry {
  type: 'purchase';
  decorationId: string;
}

/** A reward of the user's own. Its id starts with `treat:`. */
export interface Treat extends Versioned {
  type: 'treat';
  name: string;
  price: number;
  createdAt: Instant;
}

export interface TreatClaim extends Versioned, CoinEntry {
  type: 'claim';
  treatId: string;
  day: Day;
}

/** The companion brought something on this day. Its id is `find:` and the day. */
export interface Find extends Versioned {
  type: 'find';
  day: Day;
  opened: boolean;
}

/** Its id is `proud:`, its reason, `:` and its task's id. */
export interface ProudMark extends Versioned {
  type: 'proudMark';
  ownerId: string;
  reason: 'user' | 'focus';
  proud: boolean;
}

/** Its id is `placement:` and the decoration's id. A null slot is put away. */
export interface Placement extends Versioned {
  type: 'placement';
  decorationId: string;
  slot: number | null;
}

/** Coins that two devices both spent and format 1 forgave. It still counts, and none is made now. */
export interface WriteOff extends Versioned {
  type: 'writeOff';
  coins: number;
}

export interface Settings {
  onboarded: boolean;
  bloomTarget: BloomTarget;
  defaultSnooze: SnoozeKind;
  activeCompanion: CompanionId;
  language: Language | 'system';
  theme: (typeof THEME_CHOICES)[number];
  dayStart: DayStart;
  sound: boolean;
  wallpaper: string | null;
  floor: string | null;
  bedding: string | null;
}

/** One record for each setting, so that two devices can change different ones. Its id is `setting:` and its name. */
export type Setting = {
  [Name in keyof Settings]: Versioned & { type: 'setting'; name: Name; value: Settings[Name] };
}[keyof Settings];

/** Stored data can also hold kinds, fields and settings from a newer release. They are kept and passed on. */
export type AnyRecord =
  | Task
  | Step
  | Occurrence
  | Reward
  | ProudMark
  | FocusSession
  | TreatClaim
  | Find
  | Category
  | Companion
  | Purchase
  | Placement
  | Treat
  | WriteOff
  | Setting;

/** The changed fields of a record, and those that name its group. */
export interface PartialRecord extends Stamped {
  type: AnyRecord['type'];
  partial: true;
  [field: string]: unknown;
}

export type Patch = AnyRecord | PartialRecord;

/** Records that are stored together, such as a task with its steps and rewards. See `groupIdOf`. */
export type Group = readonly AnyRecord[];
