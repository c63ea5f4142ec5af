import uuid from 'react-native-uuid';

import { type Context, currentVersion, withRecords } from '@/domain/records/data';
import { isErased } from '@/domain/records/erasure';
import { ownerOf } from '@/domain/records/groups';
import { categoryNamed } from '@/domain/tasks/categories';
import { createTasks } from '@/domain/tasks/tasks';
import type { AnyRecord, Group } from '@/types/records';
import { forEachYielding, yieldToUi } from '@/utils/yielding';

import type { ImportedTask } from './fitting';

const NAMESPACE = '3b9a6f0e-52c4-4d17-8e21-6c0f7d4a9b58';
const TASKS_AT_A_TIME = 200;

/** The same for the same row on every device, so a file adds nothing twice. `copy` tells equal rows apart. */
export const importId = (fingerprint: string, copy: number): string =>
  uuid.v5(`${copy} ${encodeURIComponent(fingerprint)}`, NAMESPACE) as string;

export type IdentifiedTask = ImportedTask & { id: string };

/** The tasks that are not here yet. One that was erased, as by Undo, comes again under its next id. */
export async function newAmong(
  tasks: ImportedTask[],
  readGroups: (ids: string[]) => Promise<Group[]>,
): Promise<IdentifiedTask[]> {
  const copies = new Map<string, number>();
  const fresh = new Map<ImportedTask, string>();
  for (let waiting = tasks; waiting.length > 0;) {
    const ids: string[] = [];
    await forEachYielding(waiting, ({ fingerprint }) => {
      const copy = copies.get(fingerprint) ?? 0;
      copies.set(fingerprint, copy + 1);
      ids.push(importId(fingerprint, copy));
    });
    const owners = new Map(
      (await readGroups(ids)).flatMap((group) => ownerOf(group) ?? []).map((owner) => [owner.id, owner]),
    );
    waiting = waiting.filter((task, index) => {
      if (!owners.has(ids[index])) fresh.set(task, ids[index]);
      return isErased(owners.get(ids[index]));
    });
  }
  return tasks.flatMap((task) => {
    const id = fresh.get(task);
    return id ? { ...task, id } : [];
  });
}

/** The new categories, tasks and steps. No reward is among them. */
export async function importRecords(context: Context, tasks: IdentifiedTask[]): Promise<AnyRecord[]> {
  const records: AnyRecord[] = [];
  const categoryIds = new Map<string, string | null>([['', null]]);
  for (const { category: name } of tasks) {
    if (categoryIds.has(name)) continue;
    const data = withRecords(context.data, records);
    const category = categoryNamed({ ...context, data }, name);
    if (!currentVersion(data, category)) records.push(category);
    categoryIds.set(name, category.id);
  }
  for (let start = 0; start < tasks.length; start += TASKS_AT_A_TIME) {
    if (start > 0) await yieldToUi();
    const some = tasks
      .slice(start, start + TASKS_AT_A_TIME)
      .map((task) => ({ ...task, categoryId: categoryIds.get(task.category) }));
    for (const record of createTasks(context, some, records)) records.push(record);
  }
  return records;
}
