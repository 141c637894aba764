import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const MINIMUM_DATE = new Date(2027, 2, 1);
const MAXIMUM_DATE = new Date(2029, 2, 1);
const PICKED_DATE = new Date(2027, 2, 31);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const isAndroid = Platform.OS === 'android';
const onConfirm = jest.fn();
const onCancel = jest.fn();

function Picker() {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DeviceDateTimePicker
        title="Exam date"
        mode="date"
        initialValue={new Date(MINIMUM_DATE)}
        minimumDate={MINIMUM_DATE}
        maximumDate={MAXIMUM_DATE}
        onConfirm={(value) => onConfirm(value)}
        onCancel={() => onCancel()}
      />
    </SafeAreaInsetsContext>
  );
}

function getNativeProps() {
  const { calls } = isAndroid ? jest.mocked(DateTimePickerAndroid.open).mock : jest.mocked(NativeDateTimePicker).mock;
  return calls[calls.length - 1][0];
}

function pickDate() {
  act(() => getNativeProps().onValueChange?.(CHANGE_EVENT, PICKED_DATE));
}

beforeEach(() => jest.clearAllMocks());

test('the native picker receives the allowed range', () => {
  render(<Picker />);
  expect(getNativeProps()).toMatchObject({ mode: 'date', minimumDate: MINIMUM_DATE, maximumDate: MAXIMUM_DATE });
});

if (isAndroid) {
  test('OK in the dialog confirms the date', () => {
    render(<Picker />);
    pickDate();
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('dismissing the dialog cancels', () => {
    render(<Picker />);
    getNativeProps().onDismiss?.();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('another render does not reset the open dialog', () => {
    render(<Picker />);
    screen.rerender(<Picker />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('Done confirms the picked date', async () => {
    render(<Picker />);
    pickDate();
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('closing the sheet discards the picked date', async () => {
    render(<Picker />);
    pickDate();
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
