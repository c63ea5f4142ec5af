// tsx tests/support/checkSimulations.ts FIRST_SEED LAST_SEED. It prints how often each kind of action changed something.
import assert from 'node:assert/strict';

import { seededRandom } from '@/debug/sampleData';
import { openTasks } from '@/domain/tasks/taskView';

import { simulate } from './syncSimulation';

/* The model knows only what each user meant. It shares no rule with the app, and never looks at a stamp. */

const sum = (entries, amount) => entries.reduce((total, entry) => total + amount(entry), 0);
const grouped = (entries, keyOf) =>
  [...new Set(entries.map(keyOf))].map((key) => entries.filter((entry) => keyOf(entry) === key));
const byOnePhone = (entries) => entries.every(({ phone }) => phone === entries[0].phone);

function checkTasks(log, records, texts) {
  for (const entries of grouped(
    log.filter(({ id }) => id),
    ({ id }) => id,
  )) {
    const task = records.find(({ id }) => id === entries[0].id);
    assert.equal(
      task.deleted,
      entries.some(({ deleted }) => deleted),
      'deleted exactly when someone deleted it',
    );
    if (entries.some(({ erased }) => erased)) {
      for (const { word } of entries) assert(!texts.includes(word), `${word} was erased`);
    }
    if (task.deleted) continue;
    for (const edits of grouped(
      entries.filter(({ made }) => !made),
      ({ field }) => field,
    )) {
      const { field, value } = edits.at(-1);
      if (field === 'notes')
        for (const { word } of edits) assert(task.notes.includes(word), `the note ${word} is kept`);
      else if (byOnePhone(edits)) assert.equal(task[field], value, `${field} keeps the one phone’s change`);
      else
        assert(
          edits.some((each) => each.value === task[field]),
          `${field} is one that someone chose`,
        );
    }
  }
}

function checkCoins(log, records, phone) {
  const isPaid = (item) => records.some(({ id, deleted }) => id === `reward:${item}` && !deleted);
  const items = grouped(
    log.filter(({ item }) => item),
    ({ item }) => item,
  );
  for (const ticks of items) {
    if (byOnePhone(ticks) || ticks.every(({ paid }) => paid)) assert.equal(isPaid(ticks[0].item), ticks.at(-1).paid);
  }
  const standing = items.map(([tick]) => tick).filter(({ item }) => isPaid(item));
  assert.equal(
    phone.data.totals.xp.blossom ?? 0,
    sum(standing, ({ coins }) => (coins === 5 ? 10 : 3)),
  );

  const purchases = log.filter(({ spent }) => spent);
  assert.equal(phone.owned().length, purchases.length);
  const [earned, spent] = [sum(standing, ({ coins }) => coins), 5 * purchases.length];
  // Coins can be spent twice, or be spent and then reopened. Only that much may be forgiven.
  const unaware = purchases.filter(({ knownSpent }, index) => knownSpent < 5 * (index + 1));
  const reopened = sum(
    items.filter((ticks) => ticks.some(({ paid }) => !paid)),
    ([{ coins }]) => coins,
  );
  const forgivable = Math.min(spent, 5 * unaware.length + reopened);
  assert(phone.coins() >= earned - spent, 'no coin is lost');
  assert(phone.coins() <= Math.max(0, earned - spent + forgivable), 'no coin is minted');
}

async function check({ phones, log, files }) {
  const records = await phones[0].stored();
  const routines = log.filter(({ action }) => action === 'addRoutine').length;
  for (const phone of phones) {
    assert.equal(phone.state().status, 'ok');
    assert.deepEqual(await phone.stored(), records);
    assert.equal(openTasks(phone.data.groups, phone.now).filter(({ task }) => task.repeat).length, routines);
    checkCoins(log, records, phone);
  }
  const texts = [files, ...phones.map(({ storage }) => storage.values)].flatMap((held) => [...held.values()]).join();
  checkTasks(log, records, texts);
}

async function main([first, last]) {
  const counts = { runs: 0, drawer: 0, compacted: 0 };
  for (let seed = first; seed <= last; seed++) {
    const below = seededRandom(seed);
    Math.random = () => below(2 ** 32) / 2 ** 32;
    const run = await simulate();
    await check(run).catch((cause) => Promise.reject(new Error(`Seed ${seed} failed`, { cause })));
    counts.runs++;
    if (run.hadDrawer) counts.drawer++;
    if (run.phones.some(({ folder }) => folder.removed >= 16)) counts.compacted++;
    for (const { action } of run.log) counts[action] = (counts[action] ?? 0) + 1;
  }
  console.log(JSON.stringify(counts));
}

void main(process.argv.slice(2).map(Number));
