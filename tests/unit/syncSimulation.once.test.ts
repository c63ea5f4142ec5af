import { execFileSync } from 'node:child_process';

// Jest's sandbox makes these runs three times slower, so they get a process of their own.
const simulate = (first, last) =>
  JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/checkSimulations.ts', `${first}`, `${last}`], {
      encoding: 'utf8',
    }),
  );

test.each([
  [1, 200],
  [201, 400],
  [401, 600],
])(
  'three devices end identical, with what their users meant: seeds %i to %i',
  (first, last) => {
    const counts = simulate(first, last);
    expect(counts.runs).toBe(200);
    for (const met of [
      'finish',
      'reopen',
      'tickStep',
      'skip',
      'notes',
      'delete',
      'erase',
      'buy',
      'drawer',
      'compacted',
    ]) {
      expect([met, counts[met] > 10]).toEqual([met, true]);
    }
  },
  300_000,
);
