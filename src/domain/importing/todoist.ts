import { LANGUAGES } from '@/locales/languages';
import { PRIORITIES } from '@/types/records';

import type { DateReader } from './dates';
import { addAsStep, type Source, type SourceTask, sourceTask } from './source';
import { cellReader, labelled, numberIn, type Row, type TableHeader } from './table';
import type { TableFormat } from './tableFormat';

const LABELS = /(?:\s+@[^\s\d@][^\s@]*)+$/;

function taskOf(header: TableHeader, row: Row, dates: DateReader): SourceTask {
  const cell = cellReader(header, row);
  const content = cell('content');
  const labels = content.includes(' @') ? (LABELS.exec(content)?.[0] ?? '') : '';
  const written = cell('date') || cell('deadline');
  const language = LANGUAGES.find((code) => cell('datelang').toLowerCase().startsWith(code)) ?? 'en';
  const task = sourceTask(content.slice(0, content.length - labels.length), {
    notes: [cell('description')],
    // 1 is the highest, and 4 is none.
    priority: PRIORITIES[numberIn(cell('priority')) - 1] ?? 'none',
    // "every!" counts from the day of finishing, and here every routine counts from its date.
    schedule: dates.read(written.replace(/^ev(?:ery)?!? /i, 'every '), { language }),
    written,
  });
  if (written && !task.schedule)
    task.overflow.push([/^(?:ev|her |毎|매|每)/i.test(written) ? 'repeat' : 'date', written]);
  if (labels) task.overflow.push(['detail', labels.trim()]);
  const detail = (key: string): string => labelled(header, row, header.keys.indexOf(key));
  if (cell('date') && cell('deadline')) task.overflow.push(['detail', detail('deadline')]);
  if (cell('duration')) task.overflow.push(['detail', `${detail('duration')} ${cell('durationunit')}`]);
  return task;
}

/** One project. Its rows are sections, tasks, and comments on the task above. */
export const todoist: TableFormat = {
  name: 'todoist',
  fits: ({ keys }) => keys.includes('type') && keys.includes('content') && !keys.includes('title'),
  async read(header, rows, dates, walk) {
    const source: Source = { tasks: [], finished: 0, untitled: 0 };
    const subTasks: [parent: SourceTask, task: SourceTask][] = [];
    let section = '';
    let parent: SourceTask | undefined;
    let above: SourceTask | undefined;

    await walk(rows, (row) => {
      const cell = cellReader(header, row);
      const type = cell('type').toLowerCase();
      if (type === 'meta') return;
      if (type === 'section') [section, parent, above] = [cell('content'), undefined, undefined];
      else if (!cell('content')) source.untitled++;
      else if (type === 'note' && above) above.notes.push(cell('content'));
      else {
        above = { ...taskOf(header, row, dates), category: section };
        if (parent && numberIn(cell('indent')) > 1) subTasks.push([parent, above]);
        else source.tasks.push((parent = above));
      }
    });
    for (const [task, subTask] of subTasks) addAsStep(task, subTask);
    return source;
  },
};
