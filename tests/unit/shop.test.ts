import { DECORATIONS } from '@/constants/decorations';
import { profileOf } from '@/domain/profile/profile';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { addTasks } from '@/domain/tasks/tasks';
import { decorationsOf, layoutOf, rugUnder, worldOf } from '@/domain/world/world';
import { endPlus, subscribe } from '@/store/plus/plus';
import { dispatch, recordStore } from '@/store/records/recordStore';
import { clearToast, useToast } from '@/store/ui/toast';
import { buyWare, moveDecoration, placeDecoration } from '@/store/world/world';

const room = (worldId) => layoutOf(profileOf(recordStore.store.getState().data), worldId);

beforeAll(() => recordStore.open());
afterEach(clearToast);

test('Place takes a slot that suits the thing, and with none says so and replaces nothing', () => {
  for (const { id } of dispatch((context) => addTasks(context, Array(200).fill('Task'), null, null))) {
    dispatch((context) => finish(context, wholeTask(id)));
  }
  const rugs = decorationsOf('bedroom')
    .filter(({ category }) => category === 'rugs')
    .slice(0, 5);
  const cushion = DECORATIONS.find(({ id }) => id === 'cushion-plain');
  const cactus = DECORATIONS.find(({ id }) => id === 'plant-cactus');
  for (const ware of [...rugs, cactus]) buyWare(ware, 'Name');
  for (const decoration of [...rugs.slice(0, 4), cushion, cactus]) placeDecoration(decoration);
  const full = room('bedroom');
  const bedroom = worldOf('bedroom');
  const kindOf = (decoration) => bedroom.slots[full.indexOf(decoration)].kind;
  expect([rugs[3], cushion, cactus].map(kindOf)).toEqual(['rug', 'floor', 'ledge']);
  expect(rugUnder(bedroom, full, full.indexOf(cushion))).toBe(rugs[0]);
  placeDecoration(rugs[4]);
  expect(useToast.getState().toast.text).toContain('No free spot suits it');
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
