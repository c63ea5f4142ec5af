import { isNewer } from '@/domain/records/versions';

const task = { id: 'a', updatedAt: 5, deleted: false, title: 'Water', repeat: { every: 1, unit: 'day' } };
const winners = (a, b) => Number(isNewer(a, b)) + Number(isNewer(b, a));

test.each([
  ['itself', task],
  ['a copy', JSON.parse(JSON.stringify(task))],
  ['a copy with its keys reordered', { title: 'Water', ...task, repeat: { unit: 'day', every: 1 } }],
])('a record ties with %s', (_, other) => expect(winners(task, other)).toBe(0));

test.each([
  ['a field', { ...task, title: 'Weed' }],
  ['a nested field', { ...task, repeat: { every: 2, unit: 'day' } }],
  ['an added field', { ...task, note: '' }],
])('of two versions from one moment that differ in %s, exactly one wins', (_, other) =>
  expect(winners(task, other)).toBe(1),
);
