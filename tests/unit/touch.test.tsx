import { fireEvent, render, screen } from '@testing-library/react-native';

import { Press } from '@/components/ui/Press';
import { guardWholeScreen } from '@/components/ui/tapGuard';

const onPress = jest.fn();
beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
});
afterEach(() => jest.runOnlyPendingTimers());

function tapAt(id, pageY) {
  const event = { nativeEvent: { pageX: 100, pageY } };
  fireEvent(screen.getByTestId(id), 'pressIn', event);
  fireEvent.press(screen.getByTestId(id), event);
}

const show = () =>
  render(
    <>
      <Press testID="first" onPress={() => onPress('first')} />
      <Press testID="arrived" onPress={() => onPress('arrived')} />
      <Press testID="stepper" repeatable onPress={() => onPress('stepper')} />
    </>,
  );
const pressed = () => onPress.mock.calls.flat();

test('a second tap on the spot does nothing for 300 ms, and one elsewhere or by a screen reader counts at once', () => {
  show();
  tapAt('first', 100);
  jest.advanceTimersByTime(300);
  tapAt('arrived', 110);
  tapAt('stepper', 100);
  expect(pressed()).toEqual(['first']);
  fireEvent.press(screen.getByTestId('arrived'));
  tapAt('arrived', 150);
  jest.advanceTimersByTime(350);
  tapAt('first', 150);
  expect(pressed()).toEqual(['first', 'arrived', 'arrived', 'first']);
});

test('each tap on a control that is meant to repeat counts', () => {
  show();
  for (let tap = 0; tap < 3; tap++) tapAt('stepper', 100);
  expect(pressed()).toHaveLength(3);
});

test('after the system’s picker closes, no spot takes the rest of a double tap', () => {
  show();
  guardWholeScreen();
  tapAt('first', 700);
  expect(pressed()).toEqual([]);
});
