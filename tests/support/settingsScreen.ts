import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Enters `value` in the open stand-in picker and presses Done. */
export async function confirmPicker(label: 'Date' | 'Time', value: string) {
  fireEvent(await screen.findByLabelText(label), 'change', { target: { value } });
  await pressButton('Done');
}

/** Testing Library's switch role and `toBeChecked` know only the iOS host component. Android's has an `on` prop. */
export function isReminderSwitchOn(): boolean {
  const { value, on } = screen.getByLabelText('Daily reminder').props;
  return value ?? on;
}

export async function setReminderSwitch(isOn: boolean) {
  const reminderSwitch = await screen.findByLabelText('Daily reminder');
  await act(async () => fireEvent(reminderSwitch, 'valueChange', isOn));
}

/** Calls the listeners of React Native's `AppState` mock that have not been removed. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
}
