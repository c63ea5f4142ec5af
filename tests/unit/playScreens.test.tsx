import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import Companion from '@/app/(tabs)/companion';
import Focus from '@/app/(tabs)/focus';
import World from '@/app/(tabs)/world';
import { MINUTE } from '@/domain/time/calendar';
import { useFocusEnd } from '@/hooks/root/useFocusEnd';
import { recordStore } from '@/store/records/recordStore';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-router', () => ({
  useFocusEffect() {},
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
  useNavigation: () => ({ getState: () => ({ type: 'tab' }) }),
}));
jest.useFakeTimers();

const show = (Tab) => render(<Tab />, { wrapper: GestureHandlerRootView });

beforeAll(() => recordStore.open());

test('on a phone, a long press plays', () => {
  show(Companion);
  fireEvent(screen.getByTestId('play'), 'longPress');
  expect(screen.getByTestId('reaction-played')).toBeOnTheScreen();
});

test('on a phone, the timer counts down and pays', async () => {
  show(function Running() {
    useFocusEnd();
    return <Focus />;
  });
  fireEvent.press(screen.getByTestId('focus-start'));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('focus-remaining')).toHaveTextContent('24:59');
  jest.setSystemTime(Date.now() + 25 * MINUTE);
  await act(async () => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('focus-result')).toHaveTextContent(/5 XP and 10 coins/);
});

test('on a phone, taps place a decoration', async () => {
  show(World);
  for (const id of ['world-edit', 'tray-cushion-plain', 'slot-2'])
    await act(async () => fireEvent.press(screen.getByTestId(id)));
  expect(screen.getByLabelText('Spot 3, Soft cushion')).toBeOnTheScreen();
});
