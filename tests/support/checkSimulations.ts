// tsx tests/support/checkSimulations.ts FIRST_SEED LAST_SEED. It prints how often each kind of action changed something.
import assert from 'node:assert/strict';

import { seededRandom } from '@/debug/sampleData';
import { groupIdOf } from '@/domain/records/groups';
import { successorId } from '@/domain/records/ids';
import { isNewer, isUserMade } from '@/domain/records/versions';

import { byId } from './syncing';
import { simulate } from './syncSimulation';

const sum = (records, amount) => records.reduce((total, record) => total + amount(record), 0);

/** The last version of everything that any phone ever committed, found without sync or storage. */
function everythingDone(log) {
  const latest = new Map();
  for (const record of log.flatMap(({ records }) => records)) {
    if (!latest.has(record.id) || isNewer(record, latest.get(record.id))) latest.set(record.id, record);
  }
  return latest;
}

/** Where the finish or skip that made a next copy still stands, only the user may have removed that copy. */
function checkRoutines(log, latest) {
  for (const { action, records } of log) {
    const [cause] = records;
    if (!['finish', 'skip'].includes(action) || latest.get(cause.id) !== cause) continue;
    const task = latest.get(cause.ownerId ?? cause.id);
    const copy = latest.get(successorId(task.id));
    if (!task.repeat || !task.dueDate || !records.some(({ id }) => id === copy?.id)) continue;
    assert(!copy.deleted || isUserMade(copy) || task.updatedAt < 0, `the routine ${task.id} has ended by itself`);
  }
}

/** A finished routine has gone on, and an open task does not stand beside a next copy that nobody has used. */
function checkCopies(records, latest) {
  for (const task of records.filter(({ type, deleted }) => type === 'task' && !deleted)) {
    const id = successorId(task.id);
    const copy = latest.get(id);
    const used = records.some((record) => groupIdOf(record) === id && record.updatedAt >= 0);
    if (latest.get(`reward:${task.id}`)?.deleted !== false) {
      assert(!copy || copy.deleted || used, `the routine ${task.id} stands twice`);
    } else if (task.repeat && task.dueDate) {
      assert(copy && (!copy.deleted || used), `the routine ${task.id} has no next copy`);
    }
  }
}

async function check({ phones, log }) {
  const latest = everythingDone(log);
  const records = byId(latest.values());
  const live = (type) => records.filter((record) => record.type === type && !record.deleted);
  const earned = sum(
    records.filter(({ type }) => type === 'reward'),
    (reward) => (reward.deleted ? reward.keptCoins : reward.coins),
  );
  const coinsOf = (type) => sum(live(type), ({ coins }) => coins);
  const open = live('task').filter(({ id }) => latest.get(`reward:${id}`)?.deleted !== false);

  for (const phone of phones) {
    assert.equal(phone.state().status, 'ok');
    assert.deepEqual(await phone.stored(), records);
    assert.deepEqual(phone.titles(), open.map(({ title }) => title).sort());
    assert.equal(phone.coins(), Math.max(0, earned + coinsOf('writeOff') - coinsOf('purchase')));
    assert.equal(
      phone.data.totals.xp.blossom ?? 0,
      sum(live('reward'), ({ source }) => (source === 'task' ? 10 : 3)),
    );
  }
  checkRoutines(log, latest);
  checkCopies(records, latest);
}

async function main([first, last]) {
  const counts = { runs: 0 };
  for (let seed = first; seed <= last; seed++) {
    const below = seededRandom(seed);
    Math.random = () => below(2 ** 32) / 2 ** 32;
    const run = await simulate();
    await check(run).catch((cause) => Promise.reject(new Error(`Seed ${seed} failed`, { cause })));
    counts.runs++;
    for (const { action } of run.log) counts[action] = (counts[action] ?? 0) + 1;
  }
  console.log(JSON.stringify(counts));
}

void main(process.argv.slice(2).map(Number));
