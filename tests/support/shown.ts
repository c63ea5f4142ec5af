import { finishedList, openList } from '@/domain/lists/lists';
import { profileOf } from '@/domain/profile/profile';
import { balanceOf } from '@/domain/rewards/totals';
import { openTasks } from '@/domain/tasks/taskView';
import { layoutOf, rugUnder, worldOf } from '@/domain/world/world';

const SEGMENTS = ['today', 'tomorrow', 'upcoming', 'someday'];
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

export function describeOpen({ task, steps }) {
  const { notes, dueDate, dueTime, priority, reminderOffsetMin, repeat, snoozedUntil } = task;
  return {
    notes,
    dueDate,
    dueTime,
    priority,
    reminderOffsetMin,
    repeat,
    snoozedUntil,
    steps: steps.map(({ step, done }) => [step.title, done]),
  };
}

/** What is seen at each of the bedroom's twelve spots: a thing, or else the rug there. */
const roomOf = (layout) =>
  layout.slice(0, 12).map((top, slot) => (top ?? rugUnder(worldOf('bedroom'), layout, slot))?.id ?? null);

/** What a device shows, in the shape of a fixture's `shown.json`. */
export async function shownOn(device) {
  await device.recordStore.loadHistory('2000-01-01');
  const { data, now } = device;
  const profile = profileOf(data);
  const titles = (segment) =>
    mapValues(openList(data.groups, segment, now), (tasks) => tasks.map(({ title }) => title));
  return {
    lists: Object.fromEntries(SEGMENTS.map((segment) => [segment, titles(segment)])),
    open: Object.fromEntries(openTasks(data.groups, now).map((view) => [view.task.title, describeOpen(view)])),
    done: finishedList(data.groups, '').map(({ task, finish }) => `${finish.day} ${task.title}`),
    totals: { coins: balanceOf(data.totals), xp: data.totals.xp, fed: data.totals.fed },
    bloom: data.bloom,
    settings: profile.settings,
    categories: profile.categories.map(({ name }) => name),
    companion: profile.companions.blossom,
    room: roomOf(layoutOf(profile, 'bedroom')),
  };
}
