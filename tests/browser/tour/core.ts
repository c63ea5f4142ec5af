import type { Stop } from '../touring';

async function wideCategory(app) {
  await app.titles().first().tap();
  await app.tap('category-new');
  await app.id('name-field').fill('W'.repeat(30));
  await app.tap('confirm');
}

export const stops: Stop[] = [
  { name: 'welcome', user: 'new' },
  { name: 'naming', user: 'new', steps: ['onboarding-next'] },
  { name: 'bloom target', user: 'new', steps: ['onboarding-next', 'onboarding-next'] },
  { name: 'empty today', user: 'empty' },
  { name: 'today' },
  { name: 'a finish', steps: ['task-check', (app) => app.settle()] },
  { name: 'later', steps: ['task-later'] },
  { name: 'date picker', steps: ['task-later', 'reschedule'] },
  {
    name: 'snoozed group',
    user: 'empty',
    steps: [(app) => app.add('Tea'), 'task-later', 'snooze-hour', 'fold-snoozed'],
  },
  { name: 'delete from later', steps: ['task-later', 'delete'] },
  { name: 'tasks', path: '/tasks' },
  { name: 'done', path: '/tasks', steps: ['segment-done'] },
  { name: 'detail', steps: ['task-title', (app) => app.addSteps(['Find the address', 'Write one line'])] },
  {
    name: 'step options',
    steps: ['task-title', (app) => app.addSteps(['Find the address', 'Write one line']), 'step-options'],
  },
  { name: 'new category', steps: ['task-title', 'category-new'] },
  { name: 'wide category', steps: [wideCategory] },
  { name: 'wide category in a row', steps: [wideCategory, 'back'] },
  {
    name: 'wide category in insights',
    path: '/plus',
    steps: ['plus-subscribe', wideCategory, 'detail-check', 'back', 'tab-tasks', 'open-insights'],
  },
  { name: 'delete', steps: ['task-title', 'delete'] },
  { name: 'settings', path: '/settings' },
  ...['defaultSnooze', 'dayStart', 'theme', 'language'].map((name) => ({
    name,
    path: '/settings',
    steps: [`setting-${name}`],
  })),
  { name: 'delete category', path: '/settings', steps: ['category-delete'] },
  { name: 'insights', path: '/insights', steps: ['plus-subscribe', (app) => app.id('insights').waitFor()] },
  { name: 'not found', path: '/no/such/page' },
];
