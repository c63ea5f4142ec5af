// Checks `nextDate` against rrule in the time zone that this process was started in, and prints how many cases ran.
import assert from 'node:assert/strict';

import * as fc from 'fast-check';
import { RRule } from 'rrule';

import { dateAfter } from '@/domain/routines/dates';

const DAY = 86_400_000;
const WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
const dayOf = (at) => new Date(at).toISOString().slice(0, 10);

function rruleOf(repeat, due) {
  const weekly = (days) => ({ freq: RRule.WEEKLY, wkst: RRule.MO, byweekday: days.map((day) => WEEKDAYS[day]) });
  const options = {
    daily: () => ({ freq: RRule.DAILY }),
    weekly: () => weekly([repeat.weekday]),
    weekdays: () => weekly([1, 2, 3, 4, 5]),
    everyNDays: () => ({ freq: RRule.DAILY, interval: repeat.interval }),
    // The last of the days up to this one that the month has.
    monthlyDay: () => ({
      freq: RRule.MONTHLY,
      bymonthday: Array.from({ length: repeat.monthDay }, (_, index) => index + 1),
      bysetpos: -1,
    }),
    custom: () => ({ ...weekly(repeat.weekdays), interval: repeat.interval, dtstart: new Date(repeat.anchor) }),
  }[repeat.kind]();
  return new RRule({ dtstart: new Date(due), ...options });
}

// Month ends, leap days, and the days on which the tested zones change their clocks.
const EDGES =
  '2027-01-31 2027-02-28 2028-02-29 2027-12-31 2027-03-14 2027-11-07 2027-03-28 2027-10-31 2027-04-04 2027-09-05 2027-10-03';
const nearEdge = fc
  .tuple(fc.constantFrom(...EDGES.split(' ')), fc.integer({ min: -8, max: 3 }))
  .map(([edge, days]) => Date.parse(edge) + days * DAY);
const weekday = fc.integer({ min: 0, max: 6 });
const repeats = fc.oneof(
  fc.constant({ kind: 'daily' }),
  fc.constant({ kind: 'weekdays' }),
  weekday.map((day) => ({ kind: 'weekly', weekday: day })),
  fc.integer({ min: 1, max: 365 }).map((interval) => ({ kind: 'everyNDays', interval })),
  fc
    .oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 }))
    .map((monthDay) => ({ kind: 'monthlyDay', monthDay })),
  fc.record({
    kind: fc.constant('custom'),
    weekdays: fc.uniqueArray(weekday, { minLength: 1 }),
    interval: fc.integer({ min: 1, max: 12 }),
    anchor: fc.nat(300).map((days) => dayOf(Date.parse('2026-01-01') + days * DAY)),
  }),
);

let cases = 0;
const property = fc.property(repeats, nearEdge, fc.integer({ min: -3, max: 90 }), (repeat, due, late) => {
  const today = due + late * DAY;
  const wanted = rruleOf(repeat, due).after(new Date(Math.max(due + DAY, today)), true);
  assert.equal(dateAfter({ repeat, dueDate: dayOf(due) }, dayOf(Math.max(due, today - DAY))), dayOf(wanted));
  cases++;
});
fc.assert(property, { seed: 20270106, numRuns: 2000 });
console.log(`${Intl.DateTimeFormat().resolvedOptions().timeZone} ${cases}`);
