import { perGroup } from '@/domain/records/groups';
import type { Group, Occurrence, Reward, Step, Task } from '@/types/records';

export interface StepView {
  step: Step;
  done: boolean;
}

/** What a row shows: a plain task, or one occurrence of a routine under an id of its own. */
export interface TaskView {
  task: Task;
  /** The task's reward while it is finished. */
  finish: Reward | null;
  skipped: boolean;
  steps: StepView[];
}

/** A group's records by kind. Deleted ones are left out, but for an occurrence, whose date stays closed. */
export interface Parts {
  task?: Task;
  occurrence?: Occurrence;
  steps: Step[];
  rewards: Map<string, Reward>;
}

/** A task that has only a title and a date. */
export const NO_DETAILS = {
  notes: '',
  dueTime: null,
  priority: 'none',
  categoryId: null,
  reminderOffsetMin: null,
  repeat: null,
  snoozedUntil: null,
} as const;

export const byOrder = <T extends { order: number | string; id: string }>(a: T, b: T): number =>
  (a.order === b.order ? a.id < b.id : a.order < b.order) ? -1 : 1;

const NO_RECORDS: Group = [];

const partsOfGroup = perGroup((group): Parts => {
  const parts: Parts = { steps: [], rewards: new Map() };
  for (const record of group) {
    if (record.type === 'occurrence') parts.occurrence = record;
    if (record.deleted || record.erased) continue;
    if (record.type === 'task') parts.task = record;
    if (record.type === 'step') parts.steps.push(record);
    if (record.type === 'reward') parts.rewards.set(record.id, record);
  }
  parts.steps.sort(byOrder);
  return parts;
});

export const partsOf = (group: Group = NO_RECORDS): Parts => partsOfGroup(group);
