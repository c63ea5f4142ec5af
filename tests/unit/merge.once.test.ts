import * as fc from 'fast-check';

import { mergeRecord } from '@/domain/records/merge';
import { signNotes } from '@/domain/records/notes';
import { diff } from '@/domain/records/patches';
import { checkRecord } from '@/domain/records/schema';
import { edited } from '@/domain/records/versions';
import { NO_DETAILS } from '@/domain/tasks/parts';

const START = Date.parse('2027-01-06T10:00:00Z');
const task = {
  type: 'task',
  id: 'a',
  updatedAt: START,
  deleted: false,
  title: 'Water',
  dueDate: null,
  ...NO_DETAILS,
  createdAt: START,
};

const change = fc.record(
  {
    title: fc.constantFrom('Water', 'Weed', 'Sow'),
    notes: fc.constantFrom('', 'One', 'Two', 'One\nTwo'),
    deleted: fc.boolean(),
    dueDate: fc.constantFrom(null, '2027-01-07'),
  },
  { requiredKeys: [] },
);
const clock = fc.constantFrom(START, START + 1, START + 5000, START - 4e10, START + 4e10);
const version = (writer) =>
  fc
    .array(fc.tuple(change, clock), { maxLength: 3 })
    .map((edits) => edits.reduce((record, [changes, at]) => signNotes(edited(record, changes, at), writer), task));

test('the merge gives one result in any order and however often, and a patch gives the same as the whole', () => {
  const property = fc.property(version('a'), version('b'), version('c'), (a, b, c) => {
    const all = mergeRecord(mergeRecord(a, b), c);
    expect(mergeRecord(mergeRecord(c, a), b)).toEqual(all);
    expect(mergeRecord(b, mergeRecord(c, a))).toEqual(all);
    expect(mergeRecord(all, b)).toBe(all);
    expect(mergeRecord(a, diff(b, task) ?? task)).toEqual(mergeRecord(a, b));
    expect(checkRecord(JSON.parse(JSON.stringify(all)))).toEqual({ record: all });
  });
  fc.assert(property, { seed: 17, numRuns: 2000 });
});

test('an edit beats the version that it edits, whatever the two clocks said', () => {
  fc.assert(
    fc.property(
      version('a'),
      clock,
      (before, at) => mergeRecord(before, edited(before, { title: 'New' }, at)).title === 'New',
    ),
    { seed: 17 },
  );
});
