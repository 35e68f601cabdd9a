import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import 'intl-pluralrules';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal, NativeModules, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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
])('dragging a sheet down by %i points closes it %i times', (translationY, expectedCount) => {
  const onClose = jest.fn();
  renderTranslated(<Sheet title="Filters" onClose={onClose} />);
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));
  expect(onClose).toHaveBeenCalledTimes(expectedCount);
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

test('a toast stays visible after its sheet closes', () => {
  renderTranslated(<ScreenWithSheet />);
  act(() => showSuccess('Saved'));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
