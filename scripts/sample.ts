import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand, userPath, wholeNumber } from './commandLine';
import { localMoment, sampleBackup } from './sampleData';

const USAGE = 'Usage: npm run sample -- --out FILE [--open 20] [--done 30] [--seed 1] [--now 2027-01-06T10:00]';

runCommand(USAGE, async () => {
  const { values } = parseArgs({
    options: {
      open: { type: 'string', default: '20' },
      done: { type: 'string', default: '30' },
      seed: { type: 'string', default: '1' },
      now: { type: 'string' },
      out: { type: 'string' },
    },
  });
  const open = wholeNumber('open', values.open, 0, 100_000);
  const done = wholeNumber('done', values.done, 0, 500_000);
  const seed = wholeNumber('seed', values.seed, 0, Number.MAX_SAFE_INTEGER);
  const at = values.now ? Date.parse(values.now) : Date.now();
  if (Number.isNaN(at)) throw new Error(`--now takes a date and a time, not "${values.now}".`);
  if (!values.out) throw new Error('--out names the file to write.');

  const path = userPath(values.out);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, sampleBackup({ open, done, seed, now: localMoment(at) }));
  console.log(`Wrote ${open} open and ${done} finished tasks to ${path}`);
});
