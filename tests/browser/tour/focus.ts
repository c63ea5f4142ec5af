import type { Stop } from '../touring';

export const stops: Stop[] = [
  { name: 'reminder', steps: ['task-title', 'reminder-toggle'] },
  { name: 'focus', path: '/focus' },
  { name: 'task picker', path: '/focus', steps: ['focus-task'] },
  { name: 'focus running', path: '/focus', steps: ['focus-task', 'focus-option', 'focus-start'] },
  { name: 'focus elsewhere', steps: ['task-later', 'start-focus', 'tab-today'] },
  { name: 'focus stopped', steps: ['task-later', 'start-focus', 'focus-stop'] },
  {
    name: 'focus result',
    path: '/focus',
    steps: ['focus-task', 'focus-option', 'focus-start', (app) => app.page.clock.fastForward('26:00')],
  },
];
