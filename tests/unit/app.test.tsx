import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openTasks } from '@/domain/tasks/taskView';
import { recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';

jest.mock('react-native-modal-datetime-picker', () => ({
  __esModule: true,
  default: (props) => jest.requireActual('react').createElement('DatePicker', { ...props, testID: 'native-picker' }),
}));

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `app://${path}` }));

// The widgets have tests of their own, with a file system for their pictures.
jest.mock('@/hooks/root/useWidgets', () => ({ useWidgets() {} }));

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (id) => fireEvent.press(screen.getByTestId(id));
const text = (id) => screen.getByTestId(id);
const rows = () => screen.queryAllByTestId('task-title').map(({ props }) => props.children);
const onlyTask = () => openTasks(recordStore.store.getState().data.groups, readNow()).at(-1).task;

async function drag(path, velocityX = 0) {
  const moves = path.map((absoluteX) => ({ state: State.ACTIVE, absoluteX }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, absoluteX: 0 },
      ...moves,
      { state: State.END, absoluteX: path.at(-1), velocityX },
    ]),
  );
  await wait(50);
}

async function add(title) {
  fireEvent.changeText(screen.getByTestId('quick-add'), title);
  fireEvent(screen.getByTestId('quick-add'), 'submitEditing');
  await wait(50);
}

async function undo() {
  await wait(100);
  press('undo');
  await wait(700);
}

test('a first day on a phone: onboard, add, swipe every way, and use a screen reader’s actions', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 10) });
  // The router's own `renderRouter` would swap Reanimated for a mock.
  render(<ExpoRoot context={getMockContext('src/app')} location="/" />);
  await wait(100);
  press('onboarding-next');
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else press('back');
  expect(screen.queryByTestId('companion-name')).toBeNull();
  for (const id of ['onboarding-next', 'onboarding-next', 'onboarding-done']) press(id);
  await wait(100);
  expect(text('bloom')).toHaveTextContent('0/5');
  await add('Water plants');

  await drag([55], 1200);
  for (const path of [[40], [140, 10], [-140, 120]]) await drag(path);
  expect(text('coins')).toHaveTextContent('0');
  expect(screen.queryByTestId('snooze-hour')).toBeNull();

  for (const [path, speed] of [
    [[140], 0],
    [[70], 1200],
  ]) {
    await drag(path, speed);
    expect([text('coins'), text('xp'), text('bloom')].map(({ props }) => `${props.children}`)).toEqual([
      '5',
      '10',
      '1/5',
    ]);
    expect(rows()).toEqual(['Water plants']);
    await wait(700);
    expect(rows()).toEqual([]);
    await undo();
    expect(text('coins')).toHaveTextContent('0');
  }

  await drag([-140]);
  press('snooze-evening');
  expect(rows()).toEqual([]);
  expect(text('fold-snoozed')).toBeOnTheScreen();
  await undo();

  press('task-later');
  press('reschedule');
  await act(async () => screen.getByTestId('native-picker').props.onConfirm(new Date('2027-01-15T12:00:00Z')));
  if (Platform.OS === 'ios') await act(async () => screen.getByTestId('native-picker').props.modalPropsIOS.onDismiss());
  expect(onlyTask().dueDate).toBe('2027-01-15');
  await undo();

  const spoken = (actionName) =>
    fireEvent(screen.getByTestId('task-open'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(screen.getByTestId('task-open').props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Finish',
    'Later',
  ]);
  spoken('left');
  press('move-someday');
  expect(onlyTask().dueDate).toBeNull();
  await undo();

  press('task-open');
  await wait(100);
  fireEvent.changeText(screen.getByTestId('step-add'), '- Fill the can\n- Water');
  press('step-add-submit');
  await wait(100);
  fireEvent.press(within(screen.getAllByTestId('step-row')[0]).getByTestId('step-check'));
  expect(text('strip-xp')).toHaveTextContent('3');
  press('back');
  await wait(700);
  spoken('right');
  expect(text('xp')).toHaveTextContent('13');
});
