import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../components/app/DoubleTapGuard';
import { pressButton } from './settingsScreen';

/** Presses a button after a pause, as a separate tap that `DoubleTapGuard` lets through. */
export async function pressGuardedButton(name: string | RegExp) {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  await pressButton(name);
}
