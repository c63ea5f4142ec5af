import { DECORATIONS } from '@/constants/catalogue';
import { finish, wholeTask } from '@/domain/finishing';
import { profileOf } from '@/domain/profile';
import { addTasks } from '@/domain/tasks';
import { decorationsOf, layoutOf } from '@/domain/world';
import { engine, perform } from '@/store/app';
import { clearNotice, useNotice } from '@/store/notice';
import { endPlus, subscribe } from '@/store/plus';
import { buyDecoration, moveDecoration, placeDecoration } from '@/store/world';

const room = (worldId) => layoutOf(profileOf(engine.store.getState().data), worldId);

beforeAll(() => engine.open());
afterEach(clearNotice);

test('Place in a full room says so and replaces nothing', () => {
  for (const { id } of perform((context) => addTasks(context, Array(200).fill('Task'), null, null))) {
    perform((context) => finish(context, wholeTask(id)));
  }
  const [last, ...others] = decorationsOf('bedroom')
    .slice(1, 14)
    .filter(({ startSlot }) => startSlot === undefined);
  for (const decoration of [...others, last]) buyDecoration(decoration);
  others.forEach(placeDecoration);
  const full = room('bedroom');
  expect(full).not.toContain(null);
  clearNotice();
  placeDecoration(last);
  expect(useNotice.getState().notice.text).toContain('Every spot is taken');
  expect(room('bedroom')).toEqual(full);
});

test('a paid world can be edited only with Plus, and a double tap subscribes once', async () => {
  const palm = DECORATIONS.find(({ id }) => id === 'seaside-palm');
  expect(moveDecoration(palm, 1)).toBe(false);
  expect(await Promise.all([subscribe('plus.monthly'), subscribe('plus.monthly')])).toEqual([true, false]);
  expect(moveDecoration(palm, 1)).toBe(true);
  await endPlus();
  expect(moveDecoration(palm, null)).toBe(false);
  expect(room('seaside')[1]).toBe(palm);
});
