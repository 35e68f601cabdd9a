import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import 'intl-pluralrules';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Modal,
  NativeModules,
  Platform,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '../src/components/ui/Sheet';
import { Toasts } from '../src/components/ui/Toasts';
import { showSuccess } from '../src/feedback/toasts';
import { translator } from '../src/i18n';
import { installPlatform } from '../src/platform';
import { createNativeDevice } from '../src/platform/native';
import { DateInput } from '../src/platform/native/DateInput';

jest.useFakeTimers();
installPlatform(createNativeDevice('https://benchpot.test'));

const renderTranslated = element =>
  render(<I18nextProvider i18n={translator}>{element}</I18nextProvider>);

/** Opens the picker, then selects `date`, or dismisses the picker when `date` is null. */
function operatePicker(date) {
  const actions = { RNCDatePicker: 'dateSetAction', RNCTimePicker: 'timeSetAction' };
  for (const [moduleName, action] of Object.entries(actions)) {
    const result = date ? { action, timestamp: date.getTime() } : { action: 'dismissedAction' };
    NativeModules[moduleName].open.mockResolvedValue(result);
  }
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  if (Platform.OS === 'android') return;
  if (date) fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: date ? 'Done' : 'Close' }));
}

test.each([
  ['date', '2027-03-01'],
  ['time', '23:30'],
])('the %s picker reports the local value %s', async (mode, expected) => {
  const onChange = jest.fn();
  renderTranslated(<DateInput mode={mode} label="Due" value="" onChange={onChange} />);
  operatePicker(new Date(2027, 2, 1, 23, 30));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expected));
});

test('a dismissed picker changes nothing', async () => {
  const onChange = jest.fn();
  renderTranslated(<DateInput mode="date" label="Due" value="2027-03-01" onChange={onChange} />);
  operatePicker(null);
  expect(await screen.findByText('1 Mar 2027')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  [200, 1],
  [20, 0],
])('dragging a sheet down by %i points closes it %i times', (distance, expectedCount) => {
  const onClose = jest.fn();
  renderTranslated(<Sheet title="Filters" onClose={onClose} />);
  // On Android `translationY` returns to 0 once the sheet has moved as far as the pointer.
  const events = [
    { state: State.BEGAN, absoluteY: 400, translationY: 0 },
    { state: State.ACTIVE, absoluteY: 400, translationY: 0 },
    { state: State.ACTIVE, absoluteY: 400 + distance, translationY: distance },
    { state: State.END, absoluteY: 400 + distance, translationY: 0 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), events));
  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('a sheet stays inside the horizontal safe area', () => {
  renderTranslated(
    <SafeAreaInsetsContext value={{ top: 24, right: 48, bottom: 0, left: 30 }}>
      <Sheet title="Filters" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  expect(container).toHaveStyle({ paddingLeft: 30, paddingRight: 48 });
});

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Toasts />
      {isOpen && <Sheet title="Filters" onClose={() => setIsOpen(false)} />}
    </>
  );
}

test('a toast is rendered inside the modal of an open sheet', () => {
  renderTranslated(<ScreenWithSheet />);
  act(() => showSuccess('Copied'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', () => {
  showSuccess('Fine given');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Fine given');
});

test('a toast stays visible after its sheet closes', () => {
  renderTranslated(<ScreenWithSheet />);
  act(() => showSuccess('Saved'));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
