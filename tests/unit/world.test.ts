import * as fc from 'fast-check';

import { WORLDS } from '@/constants/catalogue';
import { DECORATIONS } from '@/constants/decorations';
import { profileOf } from '@/domain/profile/profile';
import { put } from '@/domain/records/writing';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { addTasks } from '@/domain/tasks/tasks';
import { buy } from '@/domain/world/shop';
import { arrange, decorationsOf, layoutOf, slotNear, worldOf } from '@/domain/world/world';

import { startDevice } from '../support/device';

const item = (id) => DECORATIONS.find((decoration) => decoration.id === id);
const room = ({ data }, worldId = 'bedroom') => layoutOf(profileOf(data), worldId).map((placed) => placed?.id ?? null);

function earn(device, tasks) {
  for (const { id } of device.dispatch(addTasks, Array(tasks).fill('Task'), null, null))
    device.dispatch(finish, wholeTask(id));
}

test('the catalogue has enough for every world, and something for the first day', () => {
  expect(decorationsOf('bedroom').length).toBeGreaterThanOrEqual(15);
  expect(decorationsOf('bedroom').some(({ included, price }) => !included && price <= 15)).toBe(true);
  const paid = WORLDS.filter(({ premium }) => premium);
  expect(paid).toHaveLength(5);
  for (const { id } of paid) {
    expect(decorationsOf(id).length).toBeGreaterThanOrEqual(4);
    expect(decorationsOf(id).every(({ included }) => included)).toBe(true);
  }
});

test('a decoration is paid for once, only with enough coins, and placed only when owned', async () => {
  const device = await startDevice();
  earn(device, 5);
  expect(device.dispatch(buy, item('rug-round'))).toEqual([]);
  expect(device.dispatch(arrange, item('rug-round'), 0)).toEqual([]);
  earn(device, 8);
  device.dispatch(buy, item('rug-round'));
  device.dispatch(buy, item('rug-round'));
  device.dispatch(buy, item('cushion-plain'));
  expect(device.data.totals.coins).toBe(35);
});

test('a full slot swaps, with another slot or with the tray', async () => {
  const device = await startDevice();
  device.dispatch(arrange, item('plant-succulent'), 5);
  expect(room(device).slice(5, 7)).toEqual(['plant-succulent', 'light-bedside']);
  device.dispatch(arrange, item('cushion-plain'), 6);
  device.dispatch(arrange, item('plant-succulent'), null);
  await device.restart();
  expect(room(device).filter(Boolean)).toEqual(['cushion-plain']);
  expect(room(device)[6]).toBe('cushion-plain');
});

test('two devices that fill the same slot agree, and both decorations stay in view', async () => {
  const [one, other] = [await startDevice(), await startDevice({ at: '2027-01-06T11:00:00Z' })];
  const first = one.dispatch(arrange, item('cushion-plain'), 2);
  await one.recordStore.merge(other.dispatch(arrange, item('light-bedside'), 2));
  await other.recordStore.merge(first);
  expect(room(one)).toEqual(room(other));
  expect(room(one).slice(0, 3)).toEqual(['cushion-plain', null, 'light-bedside']);
  one.dispatch(arrange, item('light-bedside'), null);
  expect(room(one).slice(0, 3)).toEqual(['cushion-plain', null, null]);
});

test('any moves leave the moved decoration where it was sent, and never a second copy', async () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...decorationsOf('seaside')), fc.option(fc.nat(5))));
  await fc.assert(
    fc.asyncProperty(moves, async (steps) => {
      const device = await startDevice();
      for (const [decoration, slot] of steps) {
        device.dispatch(arrange, decoration, slot);
        const layout = room(device, 'seaside');
        expect(layout.indexOf(decoration.id)).toBe(slot ?? -1);
        expect(new Set(layout.filter(Boolean)).size).toBe(layout.filter(Boolean).length);
      }
    }),
    { numRuns: 30, seed: 5 },
  );
});

test('a full room from the first release, with rugs on its shelves, keeps every decoration', async () => {
  const device = await startDevice();
  earn(device, 400);
  const things = decorationsOf('bedroom').filter(({ id }) =>
    /^(plant-(succ|cact|tuli|mons|bons)|rug-(round|str|flo|rai)|light-bed|cushion-(pl|he))/.test(id),
  );
  things.forEach((thing, slot) => {
    device.dispatch(buy, thing);
    device.dispatch((context) => [
      put(context, { type: 'placement', id: `placement:${thing.id}`, decorationId: thing.id, slot }),
    ]);
  });
  expect([things.length, room(device).filter(Boolean).sort()]).toEqual([12, things.map(({ id }) => id).sort()]);
  expect(room(device).slice(12)).toEqual(Array(4).fill(expect.stringMatching(/^rug-/)));
});

test('a drop takes the nearest slot, and none outside the scene', () => {
  const bedroom = worldOf('bedroom');
  expect(slotNear(bedroom, { x: 0.99, y: 0.01 })).toBe(11);
  expect(slotNear(bedroom, { x: 0.5, y: 1.1 })).toBeNull();
});
