import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { tasksOfList } from '@/domain/capture/captured';
import { parseTitle } from '@/domain/capture/parseTitle';
import { readList, titlesOf } from '@/domain/text/list';
import { oneLine } from '@/domain/text/text';
import { LANGUAGES } from '@/locales/languages';

import { optionsFor, scoreOf, summary } from '../support/titleSets';

const read = (title, language = 'en', others = {}) => summary(parseTitle(title, optionsFor(language, others)));

test.each([
  ['en', 'dentist tue 3pm', 'dentist | 03-16 15:00'],
  ['en', 'call bank at 3', 'call bank | 03-10 15:00'],
  ['en', 'pay rent on the 1st', 'pay rent | 04-01'],
  ['en', 'tea in 20 min', 'tea | 03-10 10:20'],
  ['en', 'meds every day 8am', 'meds | 03-11 08:00 daily'],
  ['en', 'bins every thursday', 'bins | 03-11 weekly'],
  ['tr', 'yarın 15:00 dişçi', 'dişçi | 03-11 15:00'],
  ['ja', '明日15時に歯医者', '歯医者 | 03-11 15:00'],
  ['ja', '明日１５時に歯医者', '歯医者 | 03-11 15:00'],
  ['ko', '내일 오후 3시 치과', '치과 | 03-11 15:00'],
  ['zh', '明天下午3点看牙医', '看牙医 | 03-11 15:00'],
])('in %s, %s is %s', (language, typed, meant) => expect(read(typed, language)).toBe(meant));

test.each(['Buy sun cream', 'Take 1/2 tablet', 'Morning pages', 'Walk for 20 min', 'Book now', 'Tomorrow'])(
  '%s stays as typed',
  (title) => expect(read(title)).toBeNull(),
);

test('a paid repeat without Plus keeps its words, and the task is added on its first date', () => {
  const options = optionsFor('en', { plus: false });
  const list = readList('standup every weekday 9am', 200);
  expect(tasksOfList(list, { day: null, categoryId: null }, (title) => parseTitle(title, options))).toMatchObject([
    { title: 'standup every weekday', dueDate: '2027-03-11', dueTime: '09:00', reminderOffsetMin: 0, repeat: null },
  ]);
});

function expectScore(scores) {
  const total = (count) => scores.reduce((sum, score) => sum + count(score), 0);
  const titles = total(({ dated, undated }) => dated + undated);
  for (const { dated, undated } of scores) expect(Math.min(dated, undated)).toBeGreaterThanOrEqual(60);
  expect(total(({ wrong }) => wrong.length) / titles).toBeLessThanOrEqual(0.05);
  expect(total(({ unmeant }) => unmeant.length) / titles).toBeLessThanOrEqual(0.01);
}

// The sets are model-written. The parser is never tuned to the second ones, whose score is in docs/capture.md.
test('the second sets together reach the same mark', () =>
  expectScore(LANGUAGES.map((language) => scoreOf(language, 'second'))));

describe.each(LANGUAGES)('%s', (language) => {
  test('the first set is read 95% right, with at most 1% given a date that was not meant', () =>
    expectScore([scoreOf(language, 'first')]));

  test('the placeholder’s examples are understood', () => {
    const { examples } = jest.requireActual(`@/locales/${language}/capture`).capture;
    expect(examples.filter((example) => !read(example, language))).toEqual([]);
  });

  test('no title throws, and the words between those understood all stay', () => {
    const words = readFileSync(`tests/fixtures/titles/${language}-first.txt`, 'utf8')
      .replace(/ \| .*/g, '')
      .split(/[\s[\]]+/);
    const noise = fc.array(
      fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 6 }, fc.string({ unit: 'binary', maxLength: 4 })),
      { maxLength: 4 },
    );
    const property = fc.property(noise, noise, noise, (...parts) => {
      const [before, middle, after] = parts.map((part) => part.join(' '));
      const kept = `qqq ${middle} qqq`;
      const parsed = parseTitle(`${before} ${kept} ${after}`, optionsFor(language));
      expect(parsed?.title ?? kept).toContain(kept);
    });
    fc.assert(property, { seed: 19, numRuns: 1500 });
  });
});

test('no pasted list throws, and it loses no line that is neither a heading nor ticked', () => {
  const line = fc.tuple(
    fc.constantFrom('', ' ', '  ', '\t', '\u3000'),
    fc.constantFrom('', '- ', '* [ ] ', '1. ', '•', '☐ '),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const property = fc.property(
    fc.array(line, { minLength: 2, maxLength: 20 }),
    fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    (lines, ending) => {
      const words = lines.map(([, , text], index) => `w${index}${oneLine(text)}x`);
      const text = lines.map(([indent, marker], index) => indent + marker + words[index]).join(ending);
      expect(titlesOf(readList(text, 200))).toEqual(words);
    },
  );
  fc.assert(property, { seed: 19, numRuns: 2000 });
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => typeof readList(text, 200) === 'object'),
    { seed: 19 },
  );
});
