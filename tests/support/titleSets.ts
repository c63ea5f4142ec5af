import { readFileSync } from 'node:fs';

import { parseTitle } from '@/domain/capture/parseTitle';
import { momentAt } from '@/domain/time/calendar';

/** Wednesday 10 March 2027 at 10:00. */
export const WEDNESDAY = momentAt(Date.parse('2027-03-10T10:00:00Z'), 'Europe/London');

export const optionsFor = (language, others = {}) => ({
  now: WEDNESDAY,
  language,
  dayFirst: language === 'tr',
  plus: true,
  ...others,
});

/** "title | 03-16 15:00 daily", or null when nothing was read. */
export function summary(parsed) {
  if (!parsed) return null;
  const when = [parsed.dueDate.replace('2027-', ''), parsed.dueTime, parsed.repeat?.kind, parsed.locked && 'locked'];
  return `${parsed.title} | ${when.filter(Boolean).join(' ')}`;
}

/** A line of a set is a title with its words about time in [brackets] and then what they mean, or an undated title. */
export function scoreOf(language, set) {
  const lines = readFileSync(`tests/fixtures/titles/${language}-${set}.txt`, 'utf8').trim().split('\n');
  const cases = lines.map((line) => {
    const [marked, when] = line.split(' | ');
    const typed = marked.replace(/[[\]]/g, '');
    const meant = when ? `${marked.replace(/\[.*?\]/g, '').trim()} | ${when}` : null;
    return { typed, meant, read: summary(parseTitle(typed, optionsFor(language))) };
  });
  return {
    dated: cases.filter(({ meant }) => meant).length,
    undated: cases.filter(({ meant }) => !meant).length,
    wrong: cases.filter(({ meant, read }) => read !== meant),
    unmeant: cases.filter(({ meant, read }) => read && read.split(' | ')[1] !== meant?.split(' | ')[1]),
  };
}
