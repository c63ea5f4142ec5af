import { parseSchedule } from '@/domain/capture/parseTitle';
import { dayFrom, type Schedule } from '@/domain/capture/schedule';
import { folded } from '@/domain/capture/terms';
import { MINUTE, momentAt, wallAsUtc } from '@/domain/time/calendar';
import type { Language } from '@/locales/languages';
import type { Day } from '@/types/time';

import type { ImportOptions } from './source';

/** How the file's dates such as 03/04 were read, with one of them to show it. */
export interface DateOrder {
  dayFirst: boolean;
  settledBy: 'file' | 'locale' | 'user';
  written: string;
  day: Day;
}

export interface DateReader {
  /** A date with an offset is read on the wall clock of `zone`. */
  read(written: string, setting?: { language?: Language; zone?: string }): Schedule | null;
  /** Null when no date in the file could be read both ways. */
  order: DateOrder | null;
  today: Day;
}

const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?|(\d\d)(\d\d))(?![\d/-])/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d))?(?=$|,| (?![ap]\.?m))/;
const TIME = /^[t, ]+(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|([+-]\d\d):?(\d\d)?)?$/;
/** A spreadsheet's cell that has lost its date format counts days from here. Its fraction is the time. */
const SERIAL = { pattern: /^[45]\d{4}(?:[.,]\d+)?$/, origin: '1899-12-30' };

function serialInFigures(serial: string): string {
  const minutes = Math.round(Number(serial.replace(',', '.')) * 24 * 60);
  return new Date(wallAsUtc(SERIAL.origin, '00:00') + minutes * MINUTE).toISOString().slice(0, 16).replace('T', ' ');
}

const onDay = (dueDate: Day): Schedule => ({ dueDate, dueTime: null, repeat: null });

function withTime(
  day: Day,
  [hours, minutes, half, offset, offsetHours = '0', offsetMinutes = '0']: string[],
  zones: { row?: string; device: string },
): Schedule | null {
  const hour = half ? (+hours % 12) + (half === 'p' ? 12 : 0) : +hours;
  if (hour > 23 || +minutes > 59) return null;
  let wall = { date: day, time: `${String(hour).padStart(2, '0')}:${minutes}` };
  if (offset && (zones.row || wall.time !== '00:00')) {
    const ahead = 60 * +offsetHours + (offset.startsWith('-') ? -1 : 1) * +offsetMinutes;
    try {
      wall = momentAt(wallAsUtc(day, wall.time) - ahead * MINUTE, zones.row || zones.device);
    } catch {
      // The zone is not one that this device knows, so the date could be a day out.
      return null;
    }
  }
  // Midnight is how programs write a date that has no time.
  return { ...onDay(wall.date), dueTime: wall.time === '00:00' ? null : wall.time };
}

/** `cells` are all the dates of the file: 25/03 among them shows what 03/04 means. */
export function dateReader(cells: string[], options: ImportOptions): DateReader {
  const { now, chosenDayFirst } = options;
  let votes = 0;
  let doubtful: string | undefined;
  for (const cell of new Set(cells)) {
    const [, first, , second] = YEAR_LAST.exec(folded(cell)) ?? [];
    if (+first > 12 !== +second > 12) votes += +first > 12 ? 1 : -1;
    else if (+first <= 12 && +first !== +second) doubtful ??= cell;
  }
  const dayFirst = chosenDayFirst ?? (votes === 0 ? options.dayFirst : votes > 0);

  /** The date in figures that starts the text, with what follows it. Its day is null when there is no such date. */
  function inFigures(text: string): [day: Day | null, rest: string] | undefined {
    const [iso, ...parts] = YEAR_FIRST.exec(text)?.filter(Boolean) ?? [];
    if (iso) return [dayFrom(+parts[0], +parts[1], +parts[2]), text.slice(iso.length)];
    const [whole, first, , second, year = now.day.slice(0, 4)] = YEAR_LAST.exec(text) ?? [];
    if (!whole) return undefined;
    // In East Asia 27/03/04 starts with its year, though a file from elsewhere may not.
    if (year.length === 2 && options.language !== 'en' && options.language !== 'tr') return [null, ''];
    const [day, month] = +first > 12 || (dayFirst && +second <= 12) ? [first, second] : [second, first];
    return [dayFrom(+year.padStart(4, '20'), +month, +day), text.slice(whole.length)];
  }

  function readAnew(written: string, language: Language, zone?: string): Schedule | null {
    const inWords = (words: string): Schedule | null =>
      parseSchedule(words, { ...options, dayFirst, language }) ??
      (language === 'en' ? null : parseSchedule(words, { ...options, dayFirst, language: 'en' }));
    const text = folded(written);
    const figures = inFigures(SERIAL.pattern.test(text) ? serialInFigures(text) : text);
    if (!figures) return inWords(text);
    const [day, rest] = figures;
    if (!day || !rest) return day ? onDay(day) : null;
    const time = TIME.exec(rest);
    return time ? withTime(day, time.slice(1), { row: zone, device: now.zone }) : inWords(day + rest);
  }

  const known = new Map<string, Schedule | null>();
  const read: DateReader['read'] = (written, { language = options.language, zone } = {}) => {
    const key = `${language} ${zone} ${written}`;
    if (!known.has(key)) known.set(key, written ? readAnew(written, language, zone) : null);
    return known.get(key) ?? null;
  };

  const day = doubtful && read(doubtful)?.dueDate;
  const settledBy = chosenDayFirst !== undefined ? 'user' : votes === 0 ? 'locale' : 'file';
  return { read, today: now.day, order: doubtful && day ? { dayFirst, settledBy, written: doubtful, day } : null };
}
