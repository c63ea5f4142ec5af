import type { Context, Groups } from '@/domain/records/data';
import { put } from '@/domain/records/writing';
import type { Totals } from '@/domain/rewards/totals';
import { taskView } from '@/domain/tasks/taskView';
import type { AnyRecord, ProudMark } from '@/types/records';

import { proudMonth } from './proudMonth';

export const proudCount = ({ proud }: Totals): number => Object.values(proud).reduce((sum, count) => sum + count, 0);

export const isProud = (groups: Groups, taskId: string): boolean => proudMonth(groups.get(taskId) ?? []) !== null;

const mark = (context: Context, ownerId: string, reason: ProudMark['reason'], proud: boolean): AnyRecord =>
  put(context, { type: 'proudMark', id: `proud:${reason}:${ownerId}`, ownerId, reason, proud });

/** The user's own word on a finished task, which outranks the rule. */
export const markProud = (context: Context, taskId: string, proud: boolean): AnyRecord[] =>
  taskView(context.data.groups, taskId)?.finish ? [mark(context, taskId, 'user', proud)] : [];

/** A focus session is stored apart from its task, so the task's own group is told that it had one. */
export function noteFocus(context: Context, taskId: string | null): AnyRecord[] {
  const task = taskId === null ? undefined : taskView(context.data.groups, taskId)?.task;
  return task && !task.repeat ? [mark(context, task.id, 'focus', true)] : [];
}
