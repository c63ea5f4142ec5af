import type { Stop } from '../touring';

export const stops: Stop[] = [
  {
    name: 'move all',
    steps: [
      (app) => app.page.clock.runFor(1500),
      (app) => app.page.clock.fastForward('24:00:00'),
      (app) => app.settle(),
      'move-all',
    ],
  },
];
