import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';

import { ReminderField } from '@/components/reminders/ReminderField';
import { RemindersSection } from '@/components/settings/RemindersSection';
import { addTasks } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { momentAt, shiftDay } from '@/domain/time/calendar';
import { useReminders } from '@/hooks/root/useReminders';
import { dispatch, useRecords } from '@/store/records/recordStore';
import { answerReminder, refreshReminders, useReminderState } from '@/store/reminders/reminders';
import { readNow } from '@/store/time/clock';
import { loadApp } from '@/store/ui/locale';

import { phone } from '../support/phone';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const android = Platform.OS === 'android';
const SLOW = { timeout: 20_000 };

function Detail({ id }) {
  useReminders();
  return <ReminderField task={useRecords(({ data }) => taskView(data.groups, id).task)} />;
}

beforeEach(async () => {
  phone.authorization = 1;
  await loadApp();
});
afterEach(() => jest.useRealTimers());

test('a refusal gives the note and a link, and allowing in the settings schedules on return', async () => {
  Object.assign(phone, { authorization: android ? 0 : -1, answer: 0 });
  const [{ id }] = dispatch((context) => addTasks(context, ['Call'], shiftDay(context.now.day, 2), null));
  const listen = jest.spyOn(AppState, 'addEventListener');
  render(<Detail id={id} />);
  fireEvent.press(screen.getByTestId('reminder-toggle'));
  fireEvent.press(await screen.findByText('Open settings', {}, SLOW));
  expect(screen.getByTestId('reminder-toggle')).toBeChecked();
  expect(screen.getByTestId('reminder-note')).toHaveTextContent(/Your task is saved/);
  if (android) expect(phone.opened).toBe('notifications');
  else expect(Linking.openSettings).toHaveBeenCalled();

  phone.authorization = 1;
  await act(async () => listen.mock.calls.at(-1)[1]('active'));
  await waitFor(() => expect(phone.triggers.size).toBe(1), SLOW);
  expect(screen.queryByTestId('reminder-note')).toBeNull();
  expect(screen.getByText(/^Next:/)).toBeVisible();
});

test('the next nudge gives way once its time has come, with the screen left open', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T10:00:30Z') });
  useReminderState.setState({ permission: 'granted' });
  const [added] = dispatch((context) => addTasks(context, ['Call'], context.now.day, null));
  const { day, time } = momentAt(Date.parse('2027-01-06T10:02:00Z'), readNow().zone);
  render(<ReminderField task={{ ...added, dueDate: day, dueTime: time, reminderOffsetMin: 0 }} />);
  act(() => jest.advanceTimersByTime(89_000));
  expect(screen.getByText(/^Next:/)).toBeVisible();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText(/has gone by/)).toBeVisible();
});

test('a tap that came before the screens opens its task once', async () => {
  answerReminder({ kind: 'open', taskId: 'abc' });
  renderHook(useReminders);
  await act(refreshReminders);
  expect(router.navigate.mock.calls).toEqual([['/task/abc']]);
});

test('Settings shows the permission, and on Android the link to the alarm setting', async () => {
  phone.exactAlarms = false;
  await refreshReminders();
  render(<RemindersSection />);
  expect(screen.getByText('On. Tap to open system settings.')).toBeVisible();
  if (!android) return expect(screen.queryByTestId('reminder-alarms')).toBeNull();
  fireEvent.press(screen.getByText(/may be a little late/));
  expect(phone.opened).toBe('alarms');
});
