import { execFileSync } from 'node:child_process';

// Jest's sandbox makes these runs three times slower, so they get a process of their own.
const simulate = (first, last) =>
  JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/checkSimulations.ts', `${first}`, `${last}`], {
      encoding: 'utf8',
    }),
  );

test.each([
  [1, 250],
  [251, 500],
  [501, 750],
  [751, 1000],
])('three devices end identical, with nothing lost or doubled: seeds %i to %i', (first, last) => {
  const counts = simulate(first, last);
  expect(counts.runs).toBe(250);
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining(['finish', 'reopen', 'tickStep', 'skip', 'undo skip', 'delete', 'undo delete', 'buy']),
  );
});
