import { readFileSync } from 'node:fs';

import type { Stop } from '../touring';

const sample = (name) => (app) => app.chooseFile('import-tasks', name, readFileSync(`tests/fixtures/imports/${name}`));
const type = (testId, text) => (app) => app.id(testId).fill(text);

export const stops: Stop[] = [
  { name: 'a typed time', steps: [type('quick-add', '15:30 dentist')] },
  { name: 'adding on upcoming', path: '/tasks', steps: ['segment-upcoming'] },
  { name: 'search', path: '/search' },
  { name: 'search results', path: '/search', steps: [type('search', 'a')] },
  {
    name: 'no search results',
    path: '/search',
    steps: [type('search', 'zzz'), (app) => app.id('empty-state').waitFor()],
  },
  {
    name: 'import preview',
    user: 'empty',
    steps: [sample('spreadsheet.csv'), (app) => app.id('import-confirm').waitFor()],
  },
  {
    name: 'import refused',
    user: 'empty',
    steps: [(app) => app.chooseFile('import-tasks', 'a.csv', 'a,b\n1,2'), (app) => app.id('import-result').waitFor()],
  },
  {
    name: 'silent reminders',
    user: 'empty',
    steps: [sample('todoist.csv'), 'import-confirm', (app) => app.id('silent-reminders').waitFor()],
  },
];
