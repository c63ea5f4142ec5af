/* eslint-disable @typescript-eslint/no-require-imports -- each start needs its own copies of the modules */
import { Platform } from 'react-native';

import { coldStart, newPhone, openApp, setTime, settle, START } from '../support/launch';

// What a browser cannot show, from the entry file up to the screens, on stand-ins for the native halves alone.

jest.mock('react-native-modal-datetime-picker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('DatePicker', { ...props, testID: 'native-picker' }),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `app://${path}` }));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
jest.mock('@/services/sync/local', () => ({ localStore: () => null }));

const android = Platform.OS === 'android';
const [PRESS, ACTION_PRESS] = [1, 2];

let ui;
let app;

/** Starts the app with its screens, at a link. */
async function launch(location = '/', beforeScreens = async () => {}) {
  ui?.cleanup();
  app = coldStart();
  await beforeScreens();
  app.AppState.currentState = 'active';
  ui = require('@testing-library/react-native/pure');
  const { ExpoRoot } = require('expo-router');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  ui.render(require('react').createElement(ExpoRoot, { context: getMockContext('src/app'), location }));
  await until(() => expect(ui.screen.queryAllByRole('heading').length).toBeGreaterThan(0));
}

async function until(check) {
  for (let tries = 0; ; tries++) {
    await ui.act(() => new Promise((resolve) => setTimeout(resolve, 50)));
    try {
      return check();
    } catch (error) {
      if (tries === 200) throw error;
    }
  }
}
const find = (testId) => until(() => ui.screen.getByTestId(testId));
const press = async (testId) => ui.fireEvent.press(await find(testId));
const textOf = async (testId) => [(await find(testId)).props.children].flat().join('');

let id;
beforeEach(async () => {
  newPhone();
  app = await openApp();
  app.dispatch(require('@/domain/profile/profile').finishOnboarding, 'Momo', 5);
  id = app.add('Pills', { dueTime: '12:00', reminderOffsetMin: 0 });
  await app.refresh();
});
afterEach(() => ui?.cleanup());

function ring() {
  const [[key, { notification, trigger }]] = phone.triggers;
  jest.setSystemTime(trigger.timestamp);
  phone.triggers.delete(key);
  phone.displayed.set(key, notification);
  return key;
}

test('a reminder’s tap starts the app on its task', async () => {
  const key = ring();
  if (android) phone.launchedBy = { notification: { id: key }, pressAction: { id: 'default' } };
  await launch('/', () => (android ? settle() : app.notify(PRESS, key)));
  expect((await find('detail-title')).props.value).toBe('Pills');
});

test.each([
  ['done', '5'],
  ['snooze', '0'],
])('its %s button works with the app closed, and the next start does not take it for a tap', async (button, coins) => {
  const key = ring();
  await coldStart().notify(ACTION_PRESS, key, button);
  if (android) phone.launchedBy = { notification: { id: key }, pressAction: { id: button } };
  await launch();
  expect(await textOf('coins')).toBe(coins);
  await find(button === 'done' ? 'fold-finished' : 'fold-snoozed');
  expect(ui.screen.queryByTestId('detail-title')).toBeNull();
});

test('a widget’s link opens its task, and its tick is paid on the next start', async () => {
  const [{ link }] = require('@/widgets/snapshot').snapshotOf(
    require('@/store/records/recordStore').currentContext(),
  ).tasks;
  await launch(link.replace('gentledolist://', ''));
  expect((await find('detail-title')).props.value).toBe('Pills');

  ui.cleanup();
  const tick = { id, at: Date.now(), asOf: 0 };
  if (android)
    await coldStart().widgetEvent({
      widgetAction: 'WIDGET_CLICK',
      clickAction: require('@/widgets/AndroidWidgets').TICK,
      clickActionData: JSON.stringify(tick),
    });
  else phone.timeline[0].props.ticks = [tick];
  await launch();
  await until(() => expect(`${ui.screen.getByTestId('coins').props.children}`).toBe('5'));
});

test('a focus session that ends in the background rings, pays once, and waits with its result', async () => {
  await launch('/focus');
  await press('focus-start');
  await until(() => expect(phone.triggers.get('focusEnd').trigger.timestamp).toBe(START + 25 * 60_000));
  setTime('2027-01-06T10:40:00+01:00');
  await launch();
  await find('focus-elsewhere');
  await app.recordStore.flush();
  await launch();
  expect([await textOf('coins'), ui.screen.queryByTestId('toast')]).toEqual(['10', null]);
});

test('reminders that came without a question show a note on Today, which leads to the system’s prompt', async () => {
  phone.triggers.clear();
  phone.authorization = android ? 0 : -1;
  await launch();
  await find('silent-reminders');
  expect(phone.asked).toBe(0);
  await press('silent-reminders');
  await until(() =>
    expect([phone.asked, phone.triggers.size, ui.screen.queryByTestId('silent-reminders')]).toEqual([1, 1, null]),
  );
});

test('the system’s date picker moves the task and its reminder', async () => {
  await launch();
  await press('task-later');
  await press('reschedule');
  const picker = await find('native-picker');
  await ui.act(async () => picker.props.onConfirm(new Date('2027-01-15T12:00:00Z')));
  if (!android) await ui.act(async () => picker.props.modalPropsIOS.onDismiss());
  await until(() => expect([...phone.triggers.keys()]).toEqual([`${Date.parse('2027-01-15T12:00:00+01:00')}@${id}`]));
});

test('a share sheet that may have been cancelled is not reported as a backup made', async () => {
  await launch('/settings');
  await press('backup-export');
  await until(() => ui.screen.getByText(/If you closed the sheet instead, no copy was kept/));
  await require('@/store/records/tidyUp').tidyUp();
  expect([...phone.files].filter((uri) => uri.startsWith('cache/'))).toEqual([]);
});
