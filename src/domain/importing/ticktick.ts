import { firstDateFrom } from '@/domain/routines/repeats';
import { trimmed } from '@/domain/text/text';
import { type Priority, REMINDER_OFFSETS, type ReminderOffset } from '@/types/records';

import { keyOf, keysOf } from './columns';
import type { DateReader } from './dates';
import { readRrule } from './rrule';
import { addAsStep, type Source, type SourceTask, sourceTask } from './source';
import { cellReader, labelled, numberIn, type Row, type TableHeader } from './table';
import type { TableFormat } from './tableFormat';

const PRIORITY: Record<number, Priority | undefined> = { 1: 'low', 3: 'medium', 5: 'high' };
/** The list of tasks that are in no list. */
const INBOX = keysOf('inbox gelenkutusu 受信トレイ 기본함 收集箱');
const OPEN_ITEM = '▫';
const CHECKLIST_ITEM = /[▫▪][^▫▪\n]*\n?/g;
/** Sub-tasks go five deep at most, so a longer chain of parents is a loop. */
const MAX_DEPTH = 20;

/** A reminder is written as a length of time before, such as -PT30M. It rings no later than that where it can. */
function reminderOf(written: string): { offset: ReminderOffset; whole: boolean } {
  const [, days = 0, hours = 0, minutes = 0] = /P(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?/.exec(written) ?? [];
  const before = (+days * 24 + +hours) * 60 + +minutes;
  const offset = REMINDER_OFFSETS.find((choice) => choice >= before) ?? 60;
  return { offset, whole: offset === before && written.split('P').length === 2 };
}

function taskOf(header: TableHeader, row: Row, dates: DateReader): SourceTask {
  const cell = cellReader(header, row);
  const detail = (key: string): string => labelled(header, row, header.keys.indexOf(key));
  const isChecklist = /^[yt]/i.test(cell('ischecklist')) || keyOf(cell('kind')) === 'checklist';
  const items = (isChecklist && cell('content').match(CHECKLIST_ITEM)) || [];
  const dateKey = cell('duedate') ? 'duedate' : 'startdate';
  const [start, due] = ['startdate', dateKey].map((key) => dates.read(cell(key), { zone: cell('timezone') }));
  const task = sourceTask(cell('title'), {
    notes: [isChecklist ? trimmed(cell('content').replace(CHECKLIST_ITEM, '')) : cell('content')],
    steps: items.filter((item) => item.startsWith(OPEN_ITEM)).map((item) => item.replace(/^.\uFE0F?/, '')),
    priority: PRIORITY[numberIn(cell('priority'))] ?? 'none',
    category: INBOX.includes(keyOf(cell('listname'))) ? '' : cell('listname'),
    // Something that lasts from two to three is due at two.
    schedule: start?.dueDate === due?.dueDate ? start : due,
    written: trimmed(`${cell(dateKey)} ${cell('repeat')}`),
    reminder: null,
  });

  if (cell(dateKey) && !due) task.overflow.push(['date', detail(dateKey)]);
  if (cell('startdate') && cell('startdate') !== cell(dateKey)) {
    task.overflow.push(['detail', detail(start && task.schedule === start ? 'duedate' : 'startdate')]);
  }
  if (task.schedule && keyOf(cell('isallday')) === 'true') task.schedule = { ...task.schedule, dueTime: null };
  if (cell('repeat')) {
    const { dueDate, dueTime } = task.schedule ?? { dueDate: dates.today, dueTime: null };
    const { repeat, whole } = readRrule(cell('repeat'), dueDate);
    if (repeat) task.schedule = { dueDate: firstDateFrom(repeat, dueDate), dueTime, repeat };
    if (!whole) task.overflow.push(['repeat', detail('repeat')]);
  }
  if (cell('reminder')) {
    const { offset, whole } = reminderOf(cell('reminder'));
    if (task.schedule?.dueTime) task.reminder = offset;
    if (!whole || task.reminder === null) task.overflow.push(['detail', detail('reminder')]);
  }
  if (cell('tags')) task.overflow.push(['detail', detail('tags')]);
  return task;
}

/** A backup of every list. A sub-task names its parent, which may come after it. */
export const ticktick: TableFormat = {
  name: 'ticktick',
  fits: ({ keys }) =>
    keys.includes('title') &&
    keys.includes('listname') &&
    ['ischecklist', 'isallday', 'parentid'].some((key) => keys.includes(key)),
  async read(header, rows, dates, walk) {
    const source: Source = { tasks: [], finished: 0, untitled: 0 };
    const open: { task: SourceTask; parentId: string }[] = [];
    const byId = new Map<string, (typeof open)[number]>();

    await walk(rows, (row) => {
      const cell = cellReader(header, row);
      if (numberIn(cell('status'))) source.finished++;
      else if (!cell('title')) source.untitled++;
      else {
        const entry = { task: taskOf(header, row, dates), parentId: cell('parentid') };
        open.push(entry);
        if (cell('taskid')) byId.set(cell('taskid'), entry);
      }
    });

    for (const entry of open) {
      let root = entry;
      let depth = 0;
      for (let parent; (parent = byId.get(root.parentId)) && depth < MAX_DEPTH; depth++) root = parent;
      if (depth === 0 || depth === MAX_DEPTH) source.tasks.push(entry.task);
      else addAsStep(root.task, entry.task);
    }
    return source;
  },
};
