import { DECORATIONS } from '@/constants/catalogue';
import { profileOf } from '@/domain/profile/profile';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { addTasks } from '@/domain/tasks/tasks';
import { decorationsOf, layoutOf } from '@/domain/world/world';
import { endPlus, subscribe } from '@/store/plus/plus';
import { recordStore, dispatch } from '@/store/records/recordStore';
import { clearToast, useToast } from '@/store/ui/toast';
import { buyDecoration, moveDecoration, placeDecoration } from '@/store/world/world';

const room = (worldId) => layoutOf(profileOf(recordStore.store.getState().data), worldId);

beforeAll(() => recordStore.open());
afterEach(clearToast);

test('Place in a full room says so and replaces nothing', () => {
  for (const { id } of dispatch((context) => addTasks(context, Array(200).fill('Task'), null, null))) {
    dispatch((context) => finish(context, wholeTask(id)));
  }
  const [last, ...others] = decorationsOf('bedroom')
    .slice(1, 14)
    .filter(({ startSlot }) => startSlot === undefined);
  for (const decoration of [...others, last]) buyDecoration(decoration);
  others.forEach(placeDecoration);
  const full = room('bedroom');
  expect(full).not.toContain(null);
  clearToast();
  placeDecoration(last);
  expect(useToast.getState().toast.text).toContain('Every spot is taken');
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
