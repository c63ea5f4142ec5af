import { readList, titlesOf } from '@/domain/text/list';
import { isProblem, readName } from '@/domain/text/text';

function readLines(text, limit) {
  const list = readList(text, limit);
  return isProblem(list) ? list : titlesOf(list);
}

test.each(['', '   ', '\u3000', '\u200B\u200B', '\uFEFF \u2060', '\n\r\n', '\u3164', '- \n* '])(
  '%j is blank',
  (text) => {
    expect(readLines(text, 200)).toEqual({ problem: 'blank' });
  },
);

test('titles are trimmed, and what is inside them is left alone', () => {
  expect(readLines('\uFEFF\u3000 <b>Call</b>  👨‍👩‍👧 ❤️ ', 200)).toEqual(['<b>Call</b>  👨‍👩‍👧 ❤️']);
  expect(readLines('1. FC tickets', 200)).toEqual(['1. FC tickets']);
  expect(readName('two\r\nlines', 200)).toBe('two lines');
});

test('limits count code points', () => {
  expect(readName('🌸'.repeat(200), 200)).toBe('🌸'.repeat(200));
  expect(readName('🌸'.repeat(201), 200)).toEqual({ problem: 'tooLong', limit: 200 });
  expect(readLines(`fine\n\n${'x'.repeat(121)}`, 120)).toEqual({ problem: 'lineTooLong', limit: 120, line: 3 });
});

test.each(['\n', '\r\n', '\r', '\u2028', '\n\n \n'])('lines that end in %j become titles', (ending) => {
  expect(readLines(['a', 'b', 'c', ''].join(ending), 200)).toEqual(['a', 'b', 'c']);
});

test.each(['- ', '* ', '•\t', '・', '– ', '1. ', '12) ', '(3) ', '１．', '2、', '[ ] ', '- [ ] ', '1. [ ] ', '☐ '])(
  'a pasted line loses the marker %j',
  (marker) => expect(readLines(`${marker}Milk\n${marker}Eggs`, 200)).toEqual(['Milk', 'Eggs']),
);

test('what only looks like a marker stays', () => {
  const lines = [
    '3 eggs',
    '1.5 l milk',
    '１．５時間歩く',
    '-5 °C: cover the plants',
    '2027. Plan it',
    '[work] email',
    '10:30 call',
  ];
  expect(readLines(lines.join('\n'), 200)).toEqual(lines);
});

test('200 lines fit and 201 do not', () => {
  expect(readLines('a\n'.repeat(200), 200)).toHaveLength(200);
  expect(readLines('a\n'.repeat(201), 200)).toEqual({ problem: 'tooManyLines', limit: 200 });
});
