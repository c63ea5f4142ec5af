import type { Stop } from '../touring';

export const stops: Stop[] = [
  { name: 'time picker', steps: ['task-title', 'detail-time'] },
  { name: 'repeat', steps: ['task-title', 'repeat'] },
  {
    name: 'custom repeat',
    path: '/plus',
    steps: ['plus-subscribe', 'task-title', 'repeat', 'repeat-custom', 'weekday-1'],
  },
];
