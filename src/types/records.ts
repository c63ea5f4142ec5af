import type { CompanionId } from '@/constants/catalogue';
import type { Language } from '@/locales/languages';

import type { Day, Instant, Time } from './time';

export interface Versioned {
  id: string;
  /** Orders the versions of one record. `domain/versions.ts` explains its ranges. */
  updatedAt: number;
  deleted: boolean;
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
  /** Null is Someday. */
  dueDate: Day | null;
  dueTime: Time | null;
  priority: Priority;
  categoryId: string | null;
  reminderOffsetMin: ReminderOffset | null;
  repeat: Repeat | null;
  snoozedUntil: Instant | null;
  createdAt: Instant;
}

export interface Step extends Versioned {
  type: 'step';
  taskId: string;
  title: string;
  order: number;
}

/** Its id is `reward:` and the id of the finished thing. Reopening deletes it. */
export interface Reward extends Versioned {
  type: 'reward';
  source: 'task' | 'step' | 'focus';
  /** The task or focus session that it is stored with. */
  ownerId: string;
  xp: number;
  coins: number;
  /** Coins that a reopening could not take back because they were spent. They are never paid twice. */
  keptCoins: number;
  companionId: CompanionId;
  day: Day;
  at: Instant;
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
export interface Purchase extends Versioned {
  type: 'purchase';
  decorationId: string;
  coins: number;
  at: Instant;
}

/** Its id is `placement:` and the decoration's id. A null slot is put away. */
export interface Placement extends Versioned {
  type: 'placement';
  decorationId: string;
  slot: number | null;
}

/** The one record that forgives coins which two devices both spent, so that no debt is left behind. */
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
}

/** One record for each setting, so that two devices can change different ones. Its id is `setting:` and its name. */
export type Setting = {
  [Name in keyof Settings]: Versioned & { type: 'setting'; name: Name; value: Settings[Name] };
}[keyof Settings];

export type AnyRecord =
  Task | Step | Reward | FocusSession | Category | Companion | Purchase | Placement | WriteOff | Setting;

/** Records that are stored together: a task with its steps and rewards, a focus session with its reward, or the rest. */
export type Group = readonly AnyRecord[];
