import type { Stop } from '../touring';

async function fillBloom(app) {
  await app.add(['One', 'Two', 'Three', 'Four', 'Five']);
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await app.tap('toast');
    await app.tick(title);
    await app.settle();
  }
  await app.id('find').waitFor();
}

async function finishBigTask(app) {
  await app.add('Tax return\n  Open the folder\n  b\n  c\n  d\n  e');
  await app.tick('Tax return');
}

export const stops: Stop[] = [
  { name: 'a wrapped find', user: 'empty', steps: [fillBloom] },
  { name: 'a find', user: 'empty', steps: [fillBloom, 'find', (app) => app.settle()] },
  { name: 'empty album', user: 'empty', path: '/album' },
  { name: 'a proud finish', user: 'empty', steps: [finishBigTask, (app) => app.settle()] },
  { name: 'a proud moment', user: 'empty', steps: [finishBigTask, 'tab-companion', 'open-album', 'album-proud'] },
];
