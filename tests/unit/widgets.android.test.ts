import { DARK, LIGHT } from '@/constants/theme';

import config from '../../app.config';
import { coldStart, newPhone, openApp, setTime } from '../support/launch';
import { phone } from '../support/phone';
import { testTicks } from '../support/widgetTicks';

const { widgets } = config.plugins.find(([plugin]) => plugin === 'react-native-android-widget')[1];
const [SMALL, LIST] = widgets.map(({ name }, widgetId) => ({ widgetName: name, widgetId, width: 300, height: 200 }));

beforeEach(() => {
  newPhone();
  phone.placed = [SMALL, LIST];
});

const views = (node) => [node, ...(node.children ?? []).flatMap(views)];
const drawn = ({ widgetId }, theme = 'light') => views(phone.drawn[widgetId][theme]);
const texts = (widget) => drawn(widget).flatMap(({ props }) => props.text ?? []);
const labelled = (label) => drawn(LIST).find(({ props }) => props.accessibilityLabel === label).props;

function tap(title) {
  const { clickAction, clickActionData } = labelled(`Finish ${title}`);
  const event = {
    ...LIST,
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  };
  return () => coldStart().widgetEvent(event);
}

testTicks(tap);

test('the small widget shows the next task and the list shows four, in light and dark', async () => {
  const app = await openApp();
  const [id] = ['One', 'Two', 'Three', 'Four', 'Five'].map((title, n) => app.add(title, { dueTime: `1${n}:00` }));
  await app.refresh();
  expect(texts(SMALL)).toEqual(['0/5', 'Next up', 'One']);
  expect(texts(LIST)).toEqual(['0/5', '+1 more', 'One', '10:00', 'Two', '11:00', 'Three', '12:00', 'Four', '13:00']);
  expect(labelled('One').clickActionData).toEqual({ uri: `${config.scheme}:///task/${id}` });
  for (const widget of [SMALL, LIST]) {
    expect(drawn(widget, 'light')[0].props.backgroundColor).toBe(LIGHT.ground);
    expect(drawn(widget, 'dark')[0].props.backgroundColor).toBe(DARK.ground);
  }
});

test('a widget has one tap area outside its list, since more would cancel each other', async () => {
  const app = await openApp();
  app.add('One');
  await app.refresh();
  for (const widget of [SMALL, LIST]) {
    const listed = drawn(widget).flatMap((node) => (node.type === 'ListWidget' ? views(node) : []));
    expect(drawn(widget).filter((node) => node.props.clickAction && !listed.includes(node))).toHaveLength(1);
  }
});

test('a tick redraws every widget and takes back the task’s reminder', async () => {
  const app = await openApp();
  app.add('</svg> & tea', { dueTime: '12:00', reminderOffsetMin: 0 });
  await app.refresh();
  expect(phone.triggers.size).toBe(1);
  expect(drawn(LIST).find(({ props }) => props.svgString).props.svgString).not.toContain('tea');
  await tap('</svg> & tea')();
  for (const widget of [SMALL, LIST])
    expect(texts(widget)).toEqual(['1/5', 'That’s everything for now. Rest a little.']);
  expect(phone.triggers.size).toBe(0);
});

test('two ticks that arrive together at a cold start both count', async () => {
  const app = await openApp();
  const ids = [app.add('One'), app.add('Two')];
  await app.refresh();
  const cold = coldStart();
  const click = (id) => ({
    widgetAction: 'WIDGET_CLICK',
    clickAction: 'TICK',
    clickActionData: `{"id":"${id}","asOf":"0"}`,
  });
  await Promise.all(ids.map((id) => cold.widgetEvent({ ...LIST, ...click(id) })));
  expect((await openApp()).data.totals.coins).toBe(10);
});

test('the periodic update rolls it over after midnight, with the app closed', async () => {
  const app = await openApp();
  app.add('Today’s');
  app.add('Tomorrow’s', { dueDate: '2027-01-07' });
  await app.refresh();
  await tap('Today’s')();
  setTime('2027-01-07T00:10:00+01:00');
  await coldStart().widgetEvent({ ...SMALL, widgetAction: 'WIDGET_UPDATE' });
  expect(texts(SMALL)).toEqual(['0/5', 'Next up', 'Tomorrow’s']);
});

test('a widget added before the app was ever opened draws, and unreadable data draws nothing over it', async () => {
  await coldStart().widgetEvent({ ...LIST, widgetAction: 'WIDGET_ADDED' });
  expect(texts(LIST)).toEqual(['0/5', 'Nothing planned — add one tiny thing?']);
  const before = phone.drawn[LIST.widgetId];
  phone.storage.getMany = () => Promise.reject(new Error('locked'));
  await coldStart().widgetEvent({ ...LIST, widgetAction: 'WIDGET_UPDATE' });
  expect(phone.drawn[LIST.widgetId]).toBe(before);
});
