import { withRecords, type Context } from '@/domain/records/data';
import { reschedule } from '@/domain/tasks/postponing';
import { changeTask } from '@/domain/tasks/tasks';
import { openTasks, taskView } from '@/domain/tasks/taskView';
import type { AnyRecord } from '@/types/records';

import { openList } from './lists';
import { byListOrder, keysForMove } from './order';

/** Puts a task at `toIndex` among `groupIds`, which are in their order on screen. */
export function reorder(context: Context, groupIds: string[], id: string, toIndex: number): AnyRecord[] {
  const group = groupIds.flatMap((member) => taskView(context.data.groups, member)?.task ?? []);
  return keysForMove(group, id, toIndex).flatMap(({ id: moved, order }) => changeTask(context, moved, { order }));
}

/** Puts a task ahead of every other of its priority. One from Still around becomes today's as well. */
export function putFirst(context: Context, id: string): AnyRecord[] {
  const { data, now } = context;
  const task = taskView(data.groups, id)?.task;
  if (!task) return [];
  const peers = openTasks(data.groups, now).flatMap((view) => (view.task.priority === task.priority ? view.task : []));
  const isEarlier = openList(data.groups, 'today', now).stillAround.some((other) => other.id === id);
  const moved = isEarlier ? reschedule(context, [id], now.day) : [];
  const ids = peers.sort(byListOrder).map((peer) => peer.id);
  const placed = reorder({ ...context, data: withRecords(data, moved) }, ids, id, 0);
  return [...moved.filter((record) => !placed.some((later) => later.id === record.id)), ...placed];
}
