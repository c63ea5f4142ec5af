import { OUTFITS, STAGES } from '@/constants/catalogue';
import { FIND_SETS } from '@/constants/finds/sets';
import { ROOM_STYLES } from '@/constants/roomStyles';
import { seededRandom } from '@/debug/sampleData';
import { isProud, markProud, proudCount } from '@/domain/album/proud';
import { backupText, readBackup } from '@/domain/backup/format';
import { stageOf } from '@/domain/companion/growth';
import { idleLine, lineAbout } from '@/domain/companion/lines';
import { openFind, wrappedCount } from '@/domain/finds/finds';
import { findAt } from '@/domain/finds/order';
import { endFocus, newFocus } from '@/domain/focus/focus';
import { profileOf } from '@/domain/profile/profile';
import { balanceOf } from '@/domain/rewards/totals';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { discardTask } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { HOUR, instantOf, momentAt, shiftDay } from '@/domain/time/calendar';
import { seasonOf } from '@/domain/time/surroundings';
import { buy, giftOf, grantGifts, owns } from '@/domain/world/shop';
import { addTreat, claimTreat, readPrice } from '@/domain/world/treats';
import { decorationsOf } from '@/domain/world/world';
import { FIND_WORDS } from '@/locales/findWords';
import { LANGUAGES } from '@/locales/languages';
import { LINES } from '@/locales/lines';
import { readMoment } from '@/store/album/readMoment';

import { DAILY, exchange, startUser } from '../support/routines';
import { startPhones, syncAll } from '../support/syncing';

let user;
beforeEach(async () => (user = await startUser()));

const fill = (device, count = 5) => Array.from({ length: count }, () => device.finish(device.add({})));
const finds = ({ data }) => data.totals.findsBrought;
const proud = ({ data }) => proudCount(data.totals);

describe('finds', () => {
  test('fill, undo and fill again: one find, which is never taken back', () => {
    const last = fill(user).at(-1);
    user.reopen(last);
    expect(finds(user)).toBe(1);
    user.finish(last);
    fill(user);
    expect(finds(user)).toBe(1);
  });

  test('two devices that fill the same day have one, and it stays opened', async () => {
    const other = await startUser({ at: '2027-01-06T11:00:00Z' });
    fill(user);
    user.dispatch(openFind);
    fill(other);
    await exchange(user, other);
    expect([user, other].map(({ data }) => [data.totals.findsBrought, wrappedCount(data.totals)])).toEqual([
      [1, 0],
      [1, 0],
    ]);
  });

  test.each(['01-07', '02-06'])(
    'a second full day on %s gives the second find, and the first waits wrapped',
    async (date) => {
      fill(user);
      await user.goTo(date);
      fill(user);
      expect([finds(user), wrappedCount(user.data.totals), findAt(1).id]).toEqual([2, 2, 'clover']);
    },
  );

  test('there are 96 in eight sets, each with its words in every language, and then flowers', () => {
    const ids = Array.from({ length: 96 }, (_, index) => findAt(index).id);
    expect([new Set(ids).size, FIND_SETS.length, findAt(96).set, findAt(5000).set]).toEqual([96, 8, null, null]);
    for (const language of LANGUAGES) expect(Object.keys(FIND_WORDS[language]())).toEqual(expect.arrayContaining(ids));
  });
});

describe('a proud moment', () => {
  test('comes from seven days on the list, five steps or a focus session, and not from a routine or a quick task', async () => {
    const [waited, routine] = [user.add({}), user.add({ repeat: DAILY, steps: [...'abcde'] })];
    await user.goTo('01-13');
    const [stepped, focused, quick] = [
      user.add({ steps: [...'abcde'] }),
      user.add({}),
      user.add({ steps: [...'abcd'] }),
    ];
    user.dispatch(endFocus, newFocus(10, focused, user.at - HOUR));
    const ids = [waited, stepped, focused, quick, `${routine}_2027-01-13`].map((id) => user.finish(id));
    expect([ids.map((id) => isProud(user.data.groups, id)), proud(user)]).toEqual([
      [true, true, true, false, false],
      3,
    ]);
  });

  test('can be marked and unmarked, and goes with a reopening or a deletion', () => {
    const [one, two, three] = fill(user, 3);
    for (const id of [one, two, three]) user.dispatch(markProud, id, true);
    expect(proud(user)).toBe(3);
    user.dispatch(markProud, one, false);
    user.reopen(two);
    user.dispatch(discardTask, three);
    expect(proud(user)).toBe(0);
  });

  test('tells its task, its day and the step that began it, months later', async () => {
    const id = user.add({ title: 'Tax return', steps: [...'abcde'] });
    user.dispatch(finish, { ownerId: id, itemId: `${id}-2` });
    user.finish(id);
    await user.goTo('06-01');
    expect(await readMoment(user.recordStore, 0)).toMatchObject({
      title: 'Tax return',
      day: '2027-01-06',
      firstStep: 'c',
    });
  });
});

test('a treat is claimed again and again while there are coins, and Undo gives them back', () => {
  fill(user);
  const [treat] = user.dispatch(addTreat, 'An episode', 10);
  user.dispatch(claimTreat, treat);
  const undo = user.undoably(claimTreat, treat);
  expect([user.dispatch(claimTreat, treat), balanceOf(user.data.totals)]).toEqual([[], 5]);
  undo();
  expect(balanceOf(user.data.totals)).toBe(15);
  expect(['1', ' ９９９９ ', '1,000', '0', '10000', '1.5', '-3', ''].map(readPrice)).toEqual([
    1,
    9999,
    1000,
    null,
    null,
    null,
    null,
    null,
  ]);
});

test('finds, proud moments and treats survive a three-device merge and a backup', async () => {
  const phones = await startPhones(3);
  for (const [index, phone] of phones.entries()) {
    phone.at += index * 24 * HOUR;
    const ids = Array.from({ length: 5 }, () => phone.add('Task'));
    for (const id of ids) phone.dispatch(finish, wholeTask(id));
    phone.dispatch(markProud, ids[0], true);
    phone.dispatch(claimTreat, phone.dispatch(addTreat, `Treat ${index}`, 10)[0]);
  }
  await syncAll(phones);
  await user.recordStore.merge(await readBackup(backupText(await phones[0].recordStore.everything(), user.at)));
  for (const each of [...phones, user]) {
    expect([finds(each), proud(each), profileOf(each.data).treats.length, balanceOf(each.data.totals)]).toEqual([
      3, 3, 3, 45,
    ]);
  }
});

describe('half a year as a free user', () => {
  const WARES = [...decorationsOf('bedroom'), ...OUTFITS, ...ROOM_STYLES]
    .filter(({ price }) => price > 0)
    .sort((a, b) => a.price - b.price);

  /** For each week, how many things were new: finds, purchases and stages. It buys the cheapest thing as soon as it can. */
  async function live(tasksADay, seed) {
    const below = seededRandom(seed);
    const seen = () =>
      finds(user) + profileOf(user.data).purchases.length + STAGES.indexOf(stageOf(user.data.totals.xp.blossom ?? 0));
    const wanted = () => WARES.find((ware) => !owns(profileOf(user.data), ware));
    const weeks = [];
    for (let week = 0; week < 26; week++) {
      const before = seen();
      const firstDayOff = below(6);
      for (let day = 0; day < 7; day++) {
        await user.goTo(shiftDay('2027-01-04', 7 * week + day));
        if (day === firstDayOff || day === firstDayOff + 1) continue;
        for (let task = 0; task < tasksADay; task++) {
          const id = user.add({ steps: below(4) === 0 ? ['One', 'Two'] : [] });
          for (const { step } of taskView(user.data.groups, id).steps)
            user.dispatch(finish, { ownerId: id, itemId: step.id });
          user.finish(id);
        }
        user.dispatch(openFind);
        user.dispatch(grantGifts);
        while (user.dispatch(buy, wanted()).length > 0);
        expect(wanted()).toBeDefined();
      }
      weeks.push(seen() - before);
    }
    return weeks;
  }

  test('the bedroom’s things cost about 6,000 coins', () => {
    expect(WARES.reduce((sum, { price }) => sum + price, 0)).toBe(6000);
  });

  test('at six tasks a day every week has something new, and there is always something to save for', async () => {
    expect(Math.min(...(await live(6, 21)))).toBeGreaterThan(0);
    expect(FIND_SETS.every((set) => owns(profileOf(user.data), giftOf(set)))).toBe(true);
  });

  test('at two a day every fortnight has', async () => {
    const weeks = await live(2, 22);
    expect(Math.min(...weeks.slice(1).map((count, index) => count + weeks[index]))).toBeGreaterThan(0);
  });
});

describe.each(LANGUAGES)('the companion’s lines in %s', (language) => {
  const lines = LINES[language]();

  test('number at least 150, with none repeated until its topic has run out', () => {
    expect(
      new Set(Object.values(lines.topics).flat().concat(Object.values(lines.character).flatMap(Object.values).flat()))
        .size,
    ).toBeGreaterThanOrEqual(150);
    for (const topic of Object.keys(lines.topics)) {
      expect(new Set([0, 1, 2].map((turn) => lineAbout(lines, 'cat', topic, turn))).size).toBe(3);
    }
  });

  test('fit the hour and the season', () => {
    const at = (wall, zone = 'Europe/Berlin') => momentAt(instantOf(...wall.split(' '), zone), zone);
    expect(lines.topics.night).toContain(idleLine(lines, 'blossom', at('2027-01-06 23:00'), 'empty'));
    const said = Array.from({ length: 28 }, (_, day) =>
      idleLine(lines, 'blossom', at(`${shiftDay('2027-01-01', day)} 09:00`), 'empty'),
    );
    expect(said).toEqual(expect.arrayContaining([...lines.topics.winter, ...lines.topics.morning]));
    expect(said.filter((line, day) => line === said[day - 1] || lines.topics.summer.includes(line))).toEqual([]);
    expect(seasonOf(at('2027-01-06 09:00', 'Australia/Sydney'))).toBe('summer');
  });
});
