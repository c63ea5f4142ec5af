import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { PRIORITIES, type Task } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

type Placed = Pick<Task, 'id' | 'priority' | 'dueTime' | 'createdAt'> & { order?: string | null };

/** A task stamped further ahead than this came from a wrong clock, and new ones do not follow it. */
const MAX_LEAD_MS = 60_000;

const sixteenDigits = (value: number): string => String(value).padStart(16, '0');
const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/**
 * A task's fractional-indexing key. Until it is moved by hand, the key follows from its time, or else from when it was
 * typed. A key's first letter says how many digits follow, and also sorts timed tasks (d) before untimed ones (p).
 */
function keyFrom({ order, dueTime, createdAt }: Placed): string {
  if (order) return order;
  // What follows the time is a fraction, which may not end in 0.
  return dueTime ? `d${dueTime.replace(':', '')}${sixteenDigits(createdAt)}V` : `p${sixteenDigits(createdAt)}`;
}

/** A sort asks for each key many times, and a task never changes in place. */
const keys = new WeakMap<Placed, string>();

function orderKey(task: Placed): string {
  let key = keys.get(task);
  if (key === undefined) keys.set(task, (key = keyFrom(task)));
  return key;
}

/** The order of one day's tasks: by priority, then by place. */
export const byListOrder = (a: Placed, b: Placed): number =>
  PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
  compare(orderKey(a), orderKey(b)) ||
  compare(a.id, b.id);

export function isOrderKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    return /^[\dA-Za-z]+$/.test(key);
  } catch {
    return false;
  }
}

/** The first release listed untimed tasks newest first. This key keeps them so, ahead of any typed since. */
export const firstReleaseOrder = ({ dueTime, createdAt }: Pick<Task, 'dueTime' | 'createdAt'>): string | null =>
  dueTime ? null : `e00000${sixteenDigits(Number.MAX_SAFE_INTEGER - createdAt)}V`;

/** A `createdAt` that sorts after the tasks just typed, even within one millisecond or straight after a long paste. */
export const nextCreatedAt = (open: readonly { task: Pick<Task, 'createdAt'> }[], now: Moment): Instant =>
  open.reduce(
    (next, { task }) => (task.createdAt < now.at + MAX_LEAD_MS ? Math.max(next, task.createdAt + 1) : next),
    now.at,
  );

/**
 * The keys that put a task at `toIndex` of its sorted group. That is one key, unless it lands between tasks that share
 * theirs, as two devices can make them: those below it then get new ones too.
 */
export function keysForMove(group: readonly Placed[], id: string, toIndex: number): { id: string; order: string }[] {
  const from = group.findIndex((task) => task.id === id);
  if (from < 0 || from === toIndex || !group[toIndex]) return [];
  const others = group.filter((task) => task.id !== id);
  const above = toIndex > 0 ? orderKey(others[toIndex - 1]) : null;
  const tied = others.slice(toIndex).filter((task) => orderKey(task) === above);
  const below = others[toIndex + tied.length];
  const made = generateNKeysBetween(above, below ? orderKey(below) : null, 1 + tied.length);
  return [group[from], ...tied].map((task, index) => ({ id: task.id, order: made[index] }));
}
