import uuid from 'react-native-uuid';

import type { AnyRecord, Reward, Step, Task } from '@/types/records';

/* Format 1 stored a routine as a chain of tasks: finishing or skipping one made a copy, named after it. */

const NAMESPACE = '7f3c1d52-8a64-4b0e-9c27-5e1b6d90a4f3';

/** Ten years of a daily routine. */
const LONGEST_CHAIN = 3660;

/** The id that format 1 gave to the next copy of a task or a step. */
export const copyIdOf = (id: string): string => uuid.v5(id, NAMESPACE) as string;

export interface Copy {
  task: Task;
  steps: Step[];
  rewards: Reward[];
}

export interface Chain {
  /** The id of the very first copy, even when that is not among `copies`. */
  id: string;
  copies: Copy[];
  /** The id that each step had when it was first added. */
  stepIds: Map<string, string>;
}

function copiesAmong(records: AnyRecord[]): Map<string, Copy> {
  const copies = new Map<string, Copy>();
  for (const task of records) if (task.type === 'task') copies.set(task.id, { task, steps: [], rewards: [] });
  for (const record of records) {
    if (record.type === 'step') copies.get(record.taskId)?.steps.push(record);
    if (record.type === 'reward') copies.get(record.ownerId)?.rewards.push(record);
  }
  return copies;
}

function* copyIdsOf(id: string, count: number): Generator<string> {
  for (let [copy, made] = [id, 0]; made < count; made++) yield (copy = copyIdOf(copy));
}

/** How many copies on from `id` lies `copyId`, or 0 if it is not among them. */
function distance(id: string, copyId: string): number {
  let count = 0;
  for (const copy of copyIdsOf(id, LONGEST_CHAIN)) {
    count++;
    if (copy === copyId) return count;
  }
  return 0;
}

function chainOf(copies: Copy[], origin: Copy | undefined): Chain {
  const first = copies[0].task.id;
  const depth = origin && origin.task.id !== first ? distance(origin.task.id, first) : 0;
  const stepIds = new Map<string, string>();
  for (const { id } of origin?.steps ?? []) for (const copy of copyIdsOf(id, depth)) stepIds.set(copy, id);
  for (const step of copies.flatMap(({ steps }) => steps)) {
    const id = stepIds.get(step.id) ?? step.id;
    stepIds.set(step.id, id).set(copyIdOf(step.id), id);
  }
  return { id: origin && depth > 0 ? origin.task.id : first, copies, stepIds };
}

/** The routines among format 1 records. A chain whose beginning is missing is traced to a routine in `known`. */
export function chainsAmong(records: AnyRecord[], known: AnyRecord[]): Chain[] {
  const copies = copiesAmong(records);
  const origins = new Map([...copiesAmong(known).values()].map((copy) => [copy.task.createdAt, copy]));

  // Copies keep their original's `createdAt`, which spares hashing the id of every other task.
  const born = new Map<number, number>();
  for (const { task } of copies.values()) born.set(task.createdAt, (born.get(task.createdAt) ?? 0) + 1);
  const next = new Map<Copy, Copy>();
  for (const copy of copies.values()) {
    const after = born.get(copy.task.createdAt) === 1 ? undefined : copies.get(copyIdOf(copy.task.id));
    if (after) next.set(copy, after);
  }

  const later = new Set(next.values());
  const chains: Chain[] = [];
  for (const first of copies.values()) {
    const origin = origins.get(first.task.createdAt);
    if (later.has(first) || !(first.task.repeat || next.has(first) || origin?.task.firstDate)) continue;
    const linked = [first];
    for (let copy = next.get(first); copy; copy = next.get(copy)) linked.push(copy);
    const chain = chainOf(linked, origin);
    if (first.task.repeat || linked.length > 1 || chain.id !== first.task.id) chains.push(chain);
  }
  return chains;
}
