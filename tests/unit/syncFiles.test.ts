import { str as crc32 } from 'crc-32';

import { sampleRecords } from '@/debug/sampleData';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { moveMany, reschedule } from '@/domain/tasks/postponing';
import { changeTask, createTasks } from '@/domain/tasks/tasks';
import { HOUR } from '@/domain/time/calendar';
import { CHUNK_BYTES } from '@/services/sync/chunks';
import { standInFolder } from '@/services/sync/standIn';

import { spend, startPhone, startPhones, syncAll } from '../support/syncing';

let a, b, files;
beforeEach(async () => {
  files = new Map();
  [a, b] = await startPhones(2, files);
});

const bytes = () => [...files.values()].join('').length;
const fill = (phone) => phone.recordStore.merge(sampleRecords({ open: 30, done: 1200, seed: 1, now: phone.now }));

/** Syncs, and returns the name and text of the newest file. */
async function send(phone) {
  await phone.sync.run();
  return [...files].at(-1);
}

function place(contents) {
  const text = JSON.stringify(contents);
  files.set(`abcdefabcdef.1-1.${text.length}.${(crc32(text) >>> 0).toString(16)}.json`, text);
}

describe('writing', () => {
  test('a long history goes in bounded chunks, and one change after it is one small chunk', async () => {
    await fill(a);
    await syncAll([a, b]);
    expect(files.size).toBeGreaterThan(2);
    for (const text of files.values()) expect(text.length).toBeLessThan(CHUNK_BYTES + 1000);
    expect(await b.stored()).toEqual(await a.stored());

    const before = bytes();
    b.add('One more');
    await syncAll([b, a]);
    expect(bytes() - before).toBeLessThan(700);
    expect(a.titles()).toContain('One more');
  });

  test('small chunks are joined, and a late reader gets everything', async () => {
    b.add('From the tablet');
    await send(b);
    for (let count = 0; count < 50; count++) {
      a.add(`Task ${count}`);
      await a.sync.run();
      expect(files.size).toBeLessThanOrEqual(18);
    }
    await b.sync.run();
    expect(b.titles()).toHaveLength(51);
  });

  test('a first sync that a restart broke off goes on where it stopped', async () => {
    await fill(a);
    const { write } = a.folder;
    a.folder.write = (name, text) => (files.size < 2 ? write(name, text) : Promise.reject(new Error('cut')));
    await syncAll([a, b]);
    expect(a.state().status).toBe('pending');

    a.folder.write = write;
    await a.restart();
    await syncAll([a, b]);
    const sent = [...files.values()].flatMap((text) => JSON.parse(text).records);
    expect(sent).toHaveLength((await a.stored()).length);
    expect(await b.stored()).toEqual(await a.stored());
  });

  test('a move sends the date, and not the notes again', async () => {
    const id = a.add('Report');
    a.dispatch(changeTask, id, { notes: 'A long note' });
    await a.sync.run();
    a.dispatch(reschedule, [id], '2027-01-07');
    expect((await send(a))[1]).not.toMatch(/Report|A long note/);
  });

  test('Move all daily on 60 tasks with Japanese notes stays within three times the data plus 1 MB', async () => {
    const tasks = Array.from({ length: 60 }, (_, index) => ({
      title: `用事 ${index}`,
      dueDate: a.now.day,
      notes: 'メモ'.repeat(200),
    }));
    const ids = a.dispatch(createTasks, tasks).map(({ id }) => id);
    const live = Buffer.byteLength(JSON.stringify(await a.recordStore.everything()));
    for (let day = 0; day < 180; day++) {
      a.at += 24 * HOUR;
      a.dispatch(moveMany, ids, a.now.day);
      await a.sync.run();
      expect(bytes()).toBeLessThan(3 * live + 1e6);
    }
    b.at = a.at;
    await b.sync.run();
    expect(await b.stored()).toEqual(await a.stored());
  });

  test('unsent changes survive a restart', async () => {
    await a.sync.run();
    a.folder.mode = 'failing';
    a.add('Written offline');
    await a.sync.run();
    await a.restart();
    a.folder.mode = 'ok';
    await syncAll([a, b]);
    expect(b.titles()).toEqual(['Written offline']);
  });

  test('a chunk that the cloud lost is made good by its writer', async () => {
    a.add('Lost');
    const [name] = await send(a);
    a.add('Kept');
    await a.sync.run();
    files.delete(name);
    await a.sync.run();
    a.at += HOUR;
    await syncAll([a, a, b]);
    expect([b.titles(), a.state().status, b.state().status]).toEqual([['Kept', 'Lost'], 'ok', 'ok']);
  });
});

describe('a file that cannot be read means later', () => {
  test.each([
    ['missing', (name) => files.delete(name)],
    ['half-written', (name, text) => files.set(name, text.slice(0, 80))],
    ['not yet downloaded', (name) => files.set(name, null)],
  ])('%s', async (_, spoil) => {
    a.add('First');
    const [name, text] = await send(a);
    a.add('Second');
    await a.sync.run();
    spoil(name, text);
    await b.sync.run();
    expect([b.state().status, b.titles()]).toEqual(['pending', ['Second']]);
    files.set(name, text);
    await b.sync.run();
    expect([b.state().status, b.titles()]).toEqual(['ok', ['First', 'Second']]);
  });

  test.each([
    ['a newer format', { format: 3, entries: [] }],
    ['a record that fails its check', { format: 1, after: {}, records: [{ type: 'habit', id: 'x' }] }],
  ])('%s is left in place, and asks for an update', async (_, contents) => {
    a.add('Mine');
    await a.sync.run();
    place(contents);
    files.set('notes.txt', 'not ours');
    await a.sync.run();
    expect(a.state()).toMatchObject({ status: 'pending', problem: 'newer' });
    expect([files.size, (await a.stored()).length]).toEqual([3, 1]);
  });

  test('a retired phone’s cut-off file does not leave the status Pending for good', async () => {
    a.add('Lost with the phone');
    const [name, text] = await send(a);
    files.set(name, text.slice(0, 80));
    b.add('Mine');
    await b.sync.run();
    b.at += 25 * HOUR;
    await syncAll([b]);
    expect([b.state(), b.titles()]).toMatchObject([{ status: 'ok', problem: null }, ['Mine']]);
  });

  test.each([2, 5])('%i oldest files that cannot be read hold up no other', async (count) => {
    for (let index = 0; index <= count; index++) {
      a.add(`Task ${index}`);
      await a.sync.run();
    }
    const broken = [...files.keys()].slice(0, count);
    const { read } = b.folder;
    b.folder.read = (name) => (broken.includes(name) ? Promise.reject(new Error('refused')) : read(name));
    await syncAll([b]);
    expect(b.titles()).toEqual([`Task ${count}`]);
  });

  test('coins that were spent in a late file cannot be spent again meanwhile', async () => {
    a.dispatch(finish, wholeTask(a.add('Earn')));
    await a.sync.run();
    a.dispatch(spend, 'rug', 5);
    const [name, text] = await send(a);
    a.add('Later');
    await a.sync.run();
    files.delete(name);
    await b.sync.run();
    expect(b.coins()).toBe(0);
    files.set(name, text);
    await b.sync.run();
    expect([b.coins(), b.owned()]).toEqual([0, ['rug']]);
  });

  describe('a purchase that arrives ahead of another device’s rewards', () => {
    let c, name, text;
    beforeEach(async () => {
      [c] = await startPhones(1, files);
      a.dispatch(finish, wholeTask(a.add('Earn')));
      [name, text] = await send(a);
      await b.sync.run();
      b.dispatch(spend, 'rug', 5);
      await b.sync.run();
      files.delete(name);
      await c.sync.run();
      await c.restart();
    });

    test('mints no coins', async () => {
      c.dispatch(finish, wholeTask(c.add('Meanwhile')));
      files.set(name, text);
      await c.sync.run();
      expect([c.owned(), c.coins()]).toEqual([['rug'], 5]);
    });

    test('waits no longer than a day', async () => {
      c.at += 25 * HOUR;
      await c.sync.run();
      expect([c.owned(), c.state().status]).toEqual([['rug'], 'ok']);
    });
  });
});

test('with another account nothing is merged or uploaded until the user says yes', async () => {
  a.add('Private');
  await a.sync.run();
  const [stranger] = await startPhones(1);
  stranger.add('Theirs');
  await stranger.sync.run();

  a.folder.files = stranger.folder.files;
  await a.restart();
  await syncAll([a, stranger]);
  expect(a.state()).toMatchObject({ status: 'pending', problem: 'otherAccount' });
  expect([a.titles(), stranger.titles()]).toEqual([['Private'], ['Theirs']]);

  await a.sync.acceptCloud();
  await stranger.sync.run();
  expect(a.state()).toMatchObject({ status: 'ok', problem: null });
  for (const phone of [a, stranger]) expect(phone.titles()).toEqual(['Private', 'Theirs']);
});

test('a restored phone gets everything back, uploads only what was unsent, and writes under a new name', async () => {
  const local = standInFolder();
  const old = await startPhone({ folder: standInFolder(files), local });
  await fill(old);
  b.add('From the tablet');
  await syncAll([b, old]);
  old.folder.mode = 'pending';
  old.add('Never uploaded');
  await old.sync.run();
  const writers = [...files.keys()].map((name) => name.split('.')[0]);
  const before = bytes();

  const restored = await startPhone({ folder: standInFolder(files), local: standInFolder(new Map(local.files)) });
  await restored.sync.runLocal();
  expect(await restored.stored()).toEqual(await old.stored());
  const [name, text] = await send(restored);
  expect(text).toContain('Never uploaded');
  expect(bytes() - before).toBeLessThan(700);
  expect(writers).not.toContain(name.split('.')[0]);
});

test.each(['cloud', 'local'])('damaged storage heals from the device’s own %s files', async (kind) => {
  const phone = await startPhone({ local: kind === 'local' ? standInFolder() : null });
  if (kind === 'local') phone.folder.mode = 'off';
  phone.add('Precious');
  await phone.sync.run();
  const { values } = phone.storage;
  for (const key of values.keys()) if (key.startsWith('open/')) values.set(key, 'garbage');
  await phone.restart();
  expect(phone.titles()).toEqual([]);
  await phone.sync.run();
  expect(phone.titles()).toEqual(['Precious']);
});
