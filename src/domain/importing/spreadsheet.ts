import { linesOf, trimmed } from '@/domain/text/text';
import { PRIORITIES, type Priority } from '@/types/records';

import { COLUMNS, keyOf, keysOf } from './columns';
import { sourceTask, type Source } from './source';
import { columnOf, labelled } from './table';
import type { TableFormat } from './tableFormat';

const PRIORITY_WORDS: Record<Priority, string[]> = {
  high: keysOf('high highest urgent important h p1 !!! yüksek acil 高 높음 상'),
  medium: keysOf('medium med m p2 !! orta 中 보통 중간 중'),
  low: keysOf('low lowest l p3 düşük 低 낮음 하'),
  none: keysOf('none normal p4 yok なし 없음 无 -'),
};
const FINISHED = keysOf(`done completed complete finished closed cancelled canceled yes y true 1 x [x] ✓ ✔ ☑ ✅
  tamamlandı tamam bitti yapıldı evet doğru 完了 済 済み はい 완료 예 完成 已完成 是`);
const OPEN = keysOf(`- no n false 0 [] ☐ open todo notstarted pending incomplete needsaction
  hayır yanlış açık yapılacak 未完了 未着手 未 いいえ 미완료 아니요 未完成 未开始 待办 否`);
/** What people and programs write in a cell that has nothing to say. */
const NOTHING = /^(?:[-–—]|#?n\/?a|null|none|nan)$/i;

/** Anyone's own table. Columns are known by their names, and the others go into the notes. */
export const spreadsheet: TableFormat = {
  name: 'spreadsheet',
  fits: () => true,
  async read(header, rows, dates, walk) {
    const source: Source = { tasks: [], finished: 0, untitled: 0 };
    const titleKey = header.keys[columnOf(header, COLUMNS.title)];
    const places = Object.fromEntries(
      Object.entries(COLUMNS).map(([field, names]) => [
        field,
        columnOf(header, field === 'title' ? names : names.filter((name) => name !== titleKey)),
      ]),
    );

    await walk(rows, (row) => {
      const unread = new Set(row.flatMap((text, column) => (text && !NOTHING.test(text) ? [column] : [])));
      const peek = (field: keyof typeof COLUMNS): string => (unread.has(places[field]) ? row[places[field]] : '');
      const take = (field: keyof typeof COLUMNS): string => (unread.delete(places[field]) ? row[places[field]] : '');

      const status = keyOf(peek('status'));
      const finishedOn = /^(?!stat)/.test(header.keys[places.status]) && /\d[-/.]\d/.test(peek('status'));
      if (FINISHED.includes(status) || finishedOn) return void source.finished++;
      if (OPEN.includes(status)) take('status');
      take('serial');
      // An unnamed first column of whole numbers only counts the rows.
      if (!header.keys[0] && /^\d+$/.test(row[0])) unread.delete(0);
      take('title');
      if (!row[places.title]) return void (unread.size > 0 && source.untitled++);

      const priority = PRIORITIES.find((level) => PRIORITY_WORDS[level].includes(keyOf(peek('priority'))));
      if (priority) take('priority');
      const task = sourceTask(row[places.title], {
        notes: [take('notes')],
        steps: linesOf(take('steps')).flatMap((line) => line.split(';')),
        priority: priority ?? 'none',
        category: take('category'),
        written: trimmed(`${peek('date')} ${peek('time')} ${peek('repeat')}`),
      });

      // A repeat or a time that cannot be read must not cost the date.
      const fields = (['date', 'time', 'repeat'] as const).filter(peek);
      for (let count = fields.length; count > 0 && !task.schedule; count--) {
        task.schedule = dates.read(fields.slice(0, count).map(peek).join(' '));
        if (task.schedule) fields.slice(0, count).forEach(take);
      }
      for (const column of unread) {
        const kind = column === places.date ? 'date' : column === places.repeat ? 'repeat' : 'detail';
        task.overflow.push([kind, labelled(header, row, column)]);
      }
      source.tasks.push(task);
    });
    return source;
  },
};
