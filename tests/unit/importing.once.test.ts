import { readdirSync, readFileSync } from 'node:fs';

import { tasksOfList } from '@/domain/capture/captured';
import { readImport } from '@/domain/importing/readImport';
import { importRecords, newAmong } from '@/domain/importing/records';
import { profileOf } from '@/domain/profile/profile';
import { discarded } from '@/domain/records/erasure';
import { readList } from '@/domain/text/list';

import { exchange, startUser } from '../support/routines';
import { optionsFor } from '../support/titleSets';

const OPTIONS = optionsFor('en', { plus: false });
const sample = (name) => readFileSync(`tests/fixtures/imports/${name}`, 'utf8');
const read = (name, text = sample(name), options = OPTIONS) => readImport({ name, text }, options);
const notes = (text) => expect.stringMatching(text);

test('a checklist gives three tasks, one with two steps, pasted or imported', async () => {
  const tasks = [
    { title: 'Box up the kitchen', steps: ['Mugs', 'Kettle'] },
    { title: 'Read the meters', steps: [] },
    { title: 'Hand back the keys', steps: [] },
  ];
  expect(await read('checklist.md')).toMatchObject({ tasks, finished: 1 });
  const pasted = readList(sample('checklist.md'), 200);
  expect([tasksOfList(pasted, { day: null, categoryId: null }, () => null), pasted.ticked]).toMatchObject([tasks, 1]);
});

test('Todoist', async () => {
  expect((await read('todoist.csv')).tasks).toMatchObject([
    {
      title: 'Collect new glasses',
      priority: 'high',
      dueDate: '2027-04-02',
      dueTime: '14:30',
      steps: [expect.any(String)],
      notes: notes(/.+\n\n.+/),
    },
    { title: 'Mist the fern', repeat: { kind: 'daily' } },
    { title: 'Sweep the chimney', dueDate: null, notes: notes(/every year/), overflow: ['repeat'] },
  ]);
});

test('TickTick', async () => {
  expect(await read('ticktick.csv')).toMatchObject({
    finished: 1,
    tasks: [
      {
        title: 'Paint the bench',
        priority: 'high',
        category: 'Garden',
        dueDate: '2027-03-20',
        dueTime: null,
        steps: [expect.any(String)],
      },
      { title: 'Chemist', dueDate: null, steps: ['Plasters', 'Lip balm'] },
    ],
  });
});

test('a spreadsheet’s 03/04 follows the file’s other dates, or else the locale, or the user', async () => {
  const dates = async (...args) => (await read('spreadsheet.csv', ...args)).tasks.map(({ dueDate }) => dueDate);
  expect(await dates()).toEqual(['2027-03-25', '2027-04-03', null]);
  const doubtful = 'Task,Due\nTea,03/04/2027';
  expect(await dates(doubtful)).toEqual(['2027-03-04']);
  expect(await dates(doubtful, { ...OPTIONS, dayFirst: true })).toEqual(['2027-04-03']);
  expect(await dates(doubtful, { ...OPTIONS, chosenDayFirst: true })).toEqual(['2027-04-03']);
});

test.each([
  ['Windows line endings and a byte-order mark', (text) => `\uFEFF${text.replace(/\r?\n/g, '\r\n')}`],
  ['empty rows at the end', (text) => `${text}\n\n\n`],
])('%s change nothing', async (_, save) => {
  for (const name of readdirSync('tests/fixtures/imports'))
    expect(await read(name, save(sample(name)))).toEqual(await read(name));
});

test('a spreadsheet’s serial dates, full-width digits and a closing code fence are read as meant', async () => {
  const text = '```csv\nTYPE,CONTENT,PRIORITY,DATE\ntask,Tea,１,46479.6041666667\ntask,Toast,4,46479\n```';
  expect(await read('a.csv', text)).toMatchObject({
    untitled: 0,
    tasks: [
      { title: 'Tea', priority: 'high', dueDate: '2027-04-02', dueTime: '14:30' },
      { title: 'Toast', dueDate: '2027-04-02', dueTime: null },
    ],
  });
});

test('what does not fit goes into the notes', async () => {
  const title = 'word '.repeat(60).trim();
  const [task] = (await read('a.csv', `Title,Due,Room\n${title},after the holidays,Attic`)).tasks;
  expect(task.title.length).toBeLessThanOrEqual(200);
  expect(`${task.title} ${task.notes}`.match(/word/g)).toHaveLength(60);
  expect(task).toMatchObject({ dueDate: null, notes: notes(/after the holidays[^]*Room: Attic/) });
});

test.each([
  ['a.csv', 'a,b\n1,2', 'noTitleColumn'],
  ['a.csv', 'Title\n"open', 'brokenQuote'],
  ['a.txt', ' \n', 'empty'],
  ['a.txt', 'T\0e\0a\0', 'notUtf8'],
  ['a.json', '{"app":"gentle-do-list"}', 'backup'],
  ['a.html', '<html>', 'foreign'],
  ['a.txt', 'x\n'.repeat(10_001), 'tooMany'],
])('%s is refused, case %#', async (name, text, cause) => {
  await expect(read(name, text)).rejects.toMatchObject({ fault: { cause } });
});

test('importing pays nothing and adds nothing twice, on one device or two, and after Undo it can be done again', async () => {
  const [user, other] = [await startUser(), await startUser()];
  const { tasks } = await read('a.csv', 'Title,List,Steps\nTea,Home,Boil\nTea,Home,Boil\n水やり,home,\n水まき,,');
  async function run(device) {
    const records = await importRecords(device.context, await newAmong(tasks, device.recordStore.readGroups));
    await device.recordStore.merge(records);
    return records;
  }
  const added = await run(user);
  expect(await run(user)).toEqual([]);
  await run(other);
  await exchange(user, other);
  expect(
    user
      .open()
      .map(({ task, steps }) => [task.title, steps.length])
      .sort(),
  ).toEqual([
    ['Tea', 1],
    ['Tea', 1],
    ['水まき', 0],
    ['水やり', 0],
  ]);
  expect([profileOf(user.data).categories.length, user.data.totals.coins]).toEqual([1, 0]);

  await user.recordStore.merge(added.map((record) => discarded(record, user.at)));
  expect(user.open()).toEqual([]);
  await run(user);
  expect([user.open().length, await run(user)]).toEqual([4, []]);
});
