import type { Stop } from '../touring';

export const stops: Stop[] = [
  { name: 'time picker', steps: ['task-title', 'detail-time'] },
  { name: 'repeat', steps: ['task-title', 'repeat'] },
  {
    name: 'last done',
    steps: [
      'task-title',
      'repeat',
      'repeat-daily',
      'detail-check',
      'back',
      'tab-tasks',
      'segment-tomorrow',
      'task-title',
    ],
  },
  {
    name: 'custom repeat',
    path: '/plus',
    steps: ['plus-subscribe', 'task-title', 'repeat', 'repeat-custom', 'weekday-1'],
  },
];
