import { readFileSync } from 'node:fs';

import { DARK, LIGHT } from '@/constants/theme';
import { newFocus, paused } from '@/domain/focus/focus';
import { MINUTE } from '@/domain/time/calendar';

import config from '../../app.config';
import { newPhone, openApp, setTime, START } from '../support/launch';
import { phone } from '../support/phone';
import { buildWidgetRuntime } from '../support/widgetRuntime';
import { testTicks } from '../support/widgetTicks';

const [{ name, supportedFamilies }] = config.plugins.find(([plugin]) => plugin === 'expo-widgets')[1].widgets;

const drawable = readFileSync(require.resolve('expo-widgets/ios/Widgets/DynamicView.swift'), 'utf8');

let runtime;
beforeAll(() => void (runtime = buildWidgetRuntime()), 300_000);
beforeEach(newPhone);

/** Every view of a tree. The extension silently leaves out a kind that it does not know. */
function views(node) {
  if (!node?.type) return [];
  expect(drawable).toContain(`case "${node.type}":`);
  return [node, ...[node.props.children].flat().flatMap(views)];
}
const texts = (node) => views(node).flatMap(({ props }) => props.text ?? []);
const labelOf = ({ props }) => props.modifiers.find(({ $type }) => $type === 'accessibilityLabel').label;

const showing = () => phone.timeline.findLastIndex(({ timestamp }) => timestamp <= Date.now());
const draw = (widgetFamily, colorScheme = 'light') =>
  runtime.render(phone.layouts[name], phone.timeline[showing()].props, { widgetFamily, colorScheme });
const buttons = (family = 'systemMedium') => views(draw(family)).filter(({ type }) => type === 'Button');

/** As the extension does it: the press's result is merged into the entry that is showing. */
function press(title) {
  const { target } = buttons().find((button) => labelOf(button).endsWith(title)).props;
  const { props } = phone.timeline[showing()];
  Object.assign(props, runtime.press(phone.layouts[name], props, { widgetFamily: 'systemMedium', target }));
}

async function withTasks(titles) {
  const app = await openApp();
  const ids = titles.map((title, n) => app.add(title, { dueTime: `1${n}:00` }));
  await app.refresh();
  return { app, ids };
}

testTicks((title) => {
  press(title);
  const { ticks } = phone.timeline[showing()].props;
  return async () => {
    phone.timeline[0].props.ticks = ticks;
    await (await openApp()).refresh();
  };
});

test('each size shows its part of today', async () => {
  await withTasks(['One', 'Two', 'Three', 'Four', 'Five']);
  const rows = ['One', '10:00', 'Two', '11:00', 'Three', '12:00', 'Four', '13:00'];
  expect(Object.fromEntries(supportedFamilies.map((family) => [family, texts(draw(family))]))).toEqual({
    systemSmall: ['0/5', 'Next up', 'One'],
    systemMedium: ['0/5', '+1 more', ...rows],
    systemLarge: ['0/5', 'Today', '+1 more', ...rows],
    accessoryCircular: ['0/5'],
    accessoryRectangular: ['0/5', 'Today’s bloom'],
    accessoryInline: ['Today’s bloom: 0 of 5'],
  });
  expect(buttons('systemLarge').map(labelOf)).toEqual(['Finish One', 'Finish Two', 'Finish Three', 'Finish Four']);
  expect(phone.files).toContain(views(draw('systemSmall')).find(({ props }) => props.uiImage).props.uiImage);
});

test('every size draws with no props, with no tasks, and in both themes', async () => {
  await withTasks([]);
  for (const widgetFamily of supportedFamilies) {
    expect(views(runtime.render(phone.layouts[name], {}, { widgetFamily }))).toHaveLength(1);
    if (widgetFamily.startsWith('accessory')) continue;
    expect(texts(draw(widgetFamily))).toContain('Nothing planned — add one tiny thing?');
    expect(JSON.stringify(draw(widgetFamily, 'light'))).toContain(LIGHT.ground);
    expect(JSON.stringify(draw(widgetFamily, 'dark'))).toContain(DARK.ground);
  }
});

test('a tap shows at once with the app closed, and a second tap changes nothing', async () => {
  await withTasks(['One', 'Two']);
  press('One');
  press('One');
  expect(buttons().map(labelOf)).toEqual(['Finished: One', 'Finish Two']);
  expect(texts(draw('systemSmall'))).toEqual(['1/5', 'Next up', 'Two']);
  press('Two');
  expect(texts(draw('systemSmall'))).toEqual(['2/5', 'That’s everything for now. Rest a little.']);
});

test('it rolls over by itself, and taps on two days are each dated at the tap', async () => {
  const { app, ids } = await withTasks(['Late']);
  const early = app.add('Early', { dueDate: '2027-01-07' });
  app.add('Snoozed', { snoozedUntil: Date.parse('2027-01-07T09:00:00+01:00') });
  await app.refresh();
  setTime('2027-01-06T23:59:00+01:00');
  expect(buttons().map(labelOf)).toEqual(['Finish Late']);
  press('Late');
  setTime('2027-01-07T00:00:00+01:00');
  expect(texts(draw('systemSmall'))).toEqual(['0/5', 'Next up', 'Early']);
  press('Early');
  setTime('2027-01-07T09:00:00+01:00');
  expect(buttons().map(labelOf)).toContain('Finish Snoozed');
  press('Late');

  const later = await openApp();
  await later.refresh();
  expect([...ids, early].map((id) => later.view(id).finish.day)).toEqual(['2027-01-06', '2027-01-07']);
  expect(texts(draw('systemSmall'))).toEqual(['1/5', 'Next up', 'Snoozed']);
  expect(phone.timeline).toHaveLength(8);
});

test('a tap is kept until it is stored, and one that comes during the write is not lost', async () => {
  const { app } = await withTasks(['One', 'Two']);
  press('One');
  const { setMany } = phone.storage;
  phone.storage.setMany = () => Promise.reject(new Error('full'));
  await app.refreshWidgets();
  expect(phone.timeline[0].props.ticks).toHaveLength(1);

  phone.storage.setMany = (entries) => {
    phone.storage.setMany = setMany;
    press('Two');
    return setMany(entries);
  };
  await app.refreshWidgets();
  expect(phone.timeline[0].props.ticks).toEqual([]);
  expect((await openApp()).data.totals.coins).toBe(10);
});

test('it is reloaded only for a change that it shows, such as the language', async () => {
  const { app } = await withTasks(['One']);
  app.add('Some day', { dueDate: null });
  setTime('2027-01-06T11:00:00+01:00');
  await app.refresh();
  expect(phone.reloads).toBe(1);
  const { i18n } = jest.requireActual('@/locales');
  i18n.addResourceBundle('ja', 'translation', { widgets: { next: '次は' } });
  await i18n.changeLanguage('ja');
  await app.refresh();
  expect(texts(draw('systemSmall'))).toContain('次は');
});

test('the live activity counts down beside the companion, holds still when paused, and ends by itself', async () => {
  const app = await openApp();
  const focus = newFocus(25, null, START);
  async function activity(focus, environment = {}) {
    app.recordStore.commit([], { focus });
    await app.refresh();
    return runtime.render(phone.layouts.FocusActivity, JSON.parse(phone.activities[0].props), environment);
  }
  const countdowns = (node) => views(node).filter(({ type, props }) => type === 'TextView' && props.timerInterval);

  const running = await activity(focus);
  for (const part of ['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing']) {
    expect(countdowns(running[part])).toMatchObject([
      { props: { countsDown: true, timerInterval: { lower: START, upper: START + 25 * MINUTE } } },
    ]);
  }
  for (const part of ['banner', 'compactLeading', 'minimal', 'expandedLeading']) {
    expect(views(running[part]).filter(({ props }) => props.uiImage)).toHaveLength(1);
  }
  expect(texts(running.expandedBottom)).toEqual(['Focus time', 'Cherry blossom is keeping you company']);

  const ended = await activity(focus, { isStale: true });
  expect([texts(ended.banner)[0], countdowns(ended.banner)]).toEqual(['Focus time is done', []]);
  expect(texts((await activity(paused(focus, START + 10 * MINUTE))).compactTrailing)).toEqual(['15:00']);
  expect(views(runtime.render(phone.layouts.FocusActivity, {}, {}).banner)).toHaveLength(1);
});
