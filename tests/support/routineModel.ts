// One routine as the manual describes it, by brute force over day numbers. It shares no code with the app.
const DAY = 86_400_000;

export const dateOf = (day) => new Date(day * DAY).toISOString().slice(0, 10);

/** The day number and the hour on the wall. */
export function wallOf(at, timeZone) {
  const [date, time] = new Date(at).toLocaleString('sv', { timeZone }).split(' ');
  return { day: Date.parse(date) / DAY, hour: Number(time.slice(0, 2)) };
}

function runsOn(rule, start, day) {
  const date = new Date(day * DAY);
  const isLastOfMonth = new Date((day + 1) * DAY).getUTCDate() === 1;
  return {
    daily: true,
    weekly: date.getUTCDay() === rule.weekday,
    weekdays: ![0, 6].includes(date.getUTCDay()),
    everyNDays: (day - start) % rule.interval === 0,
    monthlyDay: date.getUTCDate() === rule.monthDay || (isLastOfMonth && date.getUTCDate() < rule.monthDay),
  }[rule.kind];
}

/** `acts` has, for each day that the user acted on, the day that it stands `on` and whether it is `closed` or `paid`. */
export const newModel = (rule, start, hour) => ({ rule, start, hour, title: 'Meds', acts: {} });

const actsOf = (model) => Object.entries(model.acts).map(([day, act]) => ({ ...act, day: Number(day) }));
const isDate = ({ rule, start }, day) => day === start || (day > start && runsOn(rule, start, day));
const isClosed = (model, day) => actsOf(model).some((act) => act.closed && act.day <= day && day <= act.on);

function openBy(model, today) {
  let day = Math.max(today, model.start);
  while (!isDate(model, day)) day--;
  while (!isDate(model, day) || isClosed(model, day)) day++;
  const own = actsOf(model).find((act) => !isClosed(model, act.day) && act.day <= day && day <= act.on);
  return own ?? { day, on: day };
}

export function todayOf(model, { day, hour }, dayStart) {
  return day - (hour < dayStart ? 1 : 0) + (model.hour !== null && model.hour < dayStart ? 1 : 0);
}

export function openOf(model, wall, dayStart) {
  const today = todayOf(model, wall, dayStart);
  const upLate = dayStart <= wall.hour && wall.hour < 4 && (model.hour === null || model.hour >= 4);
  const yesterdays = openBy(model, today - 1);
  return upLate && yesterdays.on === today - 1 ? yesterdays : openBy(model, today);
}

export const paidDays = (model) => actsOf(model).filter(({ paid }) => paid);
export const hasActsAfter = (model, day) => actsOf(model).some((act) => act.day > day);

export function changeRule(model, rule, open, today) {
  let start = runsOn(rule, open.on, open.on) ? open.on : today;
  while (!runsOn(rule, open.on, start) || isClosed(model, start)) start++;
  Object.assign(model, { rule, start });
}
