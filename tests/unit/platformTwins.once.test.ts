import { readdirSync } from 'node:fs';

// Metro tries every platform's `.ts` before any `.tsx`, so it would bundle the plain file. Jest picks the right one.
test('no platform’s .tsx file is hidden by a plain .ts twin', () => {
  const files = readdirSync('src', { recursive: true });
  const forPlatform = /\.(ios|android|native|web)\.tsx$/;
  const candidates = files.filter((file) => forPlatform.test(file));
  expect(candidates).not.toEqual([]);
  expect(candidates.filter((file) => files.includes(file.replace(forPlatform, '.ts')))).toEqual([]);
});
