import type { Stop } from '../touring';

const three = (app) => app.add(['Water the plants', 'Tax return', 'Call the dentist']);
const nextDay = (app) => app.passDays(1);
const scrollDown = (app) => app.id('task-list').evaluate((list) => (list.scrollTop = 240));

export const stops: Stop[] = [
  { name: 'three tasks', user: 'empty', steps: [three, 'toast'] },
  { name: 'folded header', steps: [scrollDown, (app) => app.id('strip-companion').waitFor()] },
  {
    name: 'coming up',
    user: 'empty',
    steps: [three, 'task-title', 'detail-time', (app) => app.id('time-input').fill('11:35'), 'picker-confirm', 'back'],
  },
  { name: 'one thing', steps: ['open-one-thing'] },
  {
    name: 'one thing with no steps',
    user: 'empty',
    steps: [three, 'toast', 'open-one-thing', 'one-thing-other', 'suggest-steps'],
  },
  { name: 'one thing with none left', user: 'empty', path: '/one-thing' },
  { name: 'lighten', steps: ['open-lighten', 'lighten-keep'] },
  { name: 'coming back', steps: [nextDay] },
  { name: 'going through', steps: [nextDay, 'open-review'] },
  { name: 'move all', steps: [nextDay, 'move-all'] },
  {
    name: 'someday offer',
    user: 'empty',
    steps: [
      (app) => app.add('Learn the ukulele', 'someday'),
      (app) => app.add('Tea'),
      'task-check',
      'toast',
      (app) => app.id('someday-offer').scrollIntoViewIfNeeded(),
    ],
  },
  { name: 'help me start', user: 'empty', steps: [(app) => app.add('Tax return'), 'task-title', 'suggest-steps'] },
];
