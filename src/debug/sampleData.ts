import { CATEGORY_COLOURS } from '@/constants/theme';
import { finishOnboarding } from '@/domain/profile/profile';
import { NO_DATA, type Context } from '@/domain/records/data';
import { grantReward, TASK_REWARD } from '@/domain/rewards/rewards';
import { repeatFrom } from '@/domain/routines/repeats';
import { wholeTask } from '@/domain/tasks/finishing';
import { HOUR, instantOf, MINUTE, shiftDay } from '@/domain/time/calendar';
import { PRIORITIES, REMINDER_OFFSETS, type AnyRecord, type Category, type Step, type Task } from '@/types/records';
import type { Moment } from '@/types/time';

export interface SampleOptions {
  open: number;
  done: number;
  seed: number;
  now: Moment;
}

export const SAMPLE_SIZES = { S: { open: 20, done: 30 }, L: { open: 500, done: 10_000 } };

const HISTORY_DAYS = 3 * 365;

const CATEGORIES = ['Home', 'Work', 'Health', 'Errands', 'Friends'];
const TITLES = [
  'Water the plants',
  'Call the dentist',
  'Reply to Zoë',
  'Fold the laundry',
  'Take a short walk',
  'Pay the electricity bill',
  'Refill the prescription',
  'Clear one corner of the desk',
  'Return the library books',
  'Plan three easy dinners',
  'Wrap Ayşe’s birthday present 🎁',
  'Back up the photos',
  'Find the form for the insurance, fill it in and put it by the door',
  'Practise ひらがな',
  'Change the sheets',
  'Send the meeting notes',
];
const WHEN = ['', '', ' before lunch', ' after work', ' with a cup of tea', ' on the way home', ' for ten minutes'];
const STEPS = ['Get what it needs', 'Do the first two minutes', 'Do a little more', 'Check it over', 'Put things away'];
const NOTES = ['It only has to be good enough.', 'Ask about Thursday.\nThe number is on the fridge.'];

/** Whole numbers below a limit, the same for the same seed. */
export function seededRandom(seed: number): (below: number) => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return (below) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

/** An onboarded user: `open` tasks due today, a third with steps, and `done` finished over the three years before. */
export function sampleRecords({ open, done, seed, now }: SampleOptions): AnyRecord[] {
  const random = seededRandom(seed);
  const pick = <T>(choices: readonly T[]): T => choices[random(choices.length)];
  const hex = (digits: number): string => (16 ** digits + random(16 ** digits)).toString(16).slice(1);
  const newId = (): string => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(4)}${hex(8)}`;
  const contextAt = (moment: Moment): Context => ({ data: NO_DATA, now: moment, companionId: 'blossom' });

  const mornings = new Map<number, Moment>();
  function morning(daysAgo: number): Moment {
    const known = mornings.get(daysAgo);
    if (known) return known;
    const day = shiftDay(now.day, -daysAgo);
    const moment = { ...now, day, time: '08:00', at: instantOf(day, '08:00', now.zone) };
    mornings.set(daysAgo, moment);
    return moment;
  }

  const start = morning(HISTORY_DAYS + 1);
  const categories = CATEGORIES.map((name, order): Category => {
    const colour = CATEGORY_COLOURS[order];
    return { type: 'category', id: `sample-${order}`, updatedAt: start.at, deleted: false, name, colour, order };
  });
  const taskOn = ({ day }: Moment, createdAt: number): Task => ({
    type: 'task',
    id: newId(),
    updatedAt: createdAt,
    deleted: false,
    title: pick(TITLES) + pick(WHEN),
    notes: random(6) ? '' : pick(NOTES),
    dueDate: day,
    dueTime: random(4) ? null : `${10 + random(11)}:${pick(['00', '30'])}`,
    priority: pick(PRIORITIES),
    categoryId: random(3) ? pick(categories).id : null,
    reminderOffsetMin: null,
    repeat: null,
    snoozedUntil: null,
    createdAt,
  });

  const records = [...finishOnboarding(contextAt(start), 'Momo', 5), ...categories];
  const uses = new Map<string, number>();
  for (let index = 0; index < open; index++) {
    const task = taskOn(now, morning(1).at - index * MINUTE);
    // Open titles differ, so that a row can be told from the others.
    const use = (uses.get(task.title) ?? 0) + 1;
    uses.set(task.title, use);
    if (use > 1) task.title += ` (${use})`;
    if (task.dueTime && !random(2)) task.reminderOffsetMin = pick(REMINDER_OFFSETS);
    if (!random(10)) task.repeat = repeatFrom(pick(['daily', 'weekly'] as const), now.day);
    const steps = STEPS.slice(0, index % 3 ? 0 : 2 + random(4)).map((title, order): Step => {
      return {
        type: 'step',
        id: newId(),
        updatedAt: task.updatedAt,
        deleted: false,
        taskId: task.id,
        title,
        order: `a${order}`,
      };
    });
    records.push(task, ...steps);
  }
  for (let index = 0; index < done; index++) {
    const moment = morning(1 + Math.floor((index * HISTORY_DAYS) / done));
    const task = taskOn(moment, moment.at);
    const finishing = contextAt({ ...moment, at: moment.at + 1 + random(12 * HOUR) });
    records.push(task, ...grantReward(finishing, 'task', wholeTask(task.id), TASK_REWARD));
  }
  return records;
}
