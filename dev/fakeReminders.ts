import type { ReminderService } from '../services/reminders/ReminderService';
import type { ReminderTime } from '../services/reminders/reminderTime';

export interface FakeReminderOptions {
  /** `undetermined` grants permission at the first request. */
  permission?: 'undetermined' | 'granted' | 'denied';
  isSchedulingRejected?: boolean;
  isLaunchedByTap?: boolean;
}

interface FakeReminderState extends FakeReminderOptions {
  scheduledTime?: ReminderTime;
  permissionRequestCount: number;
  systemSettingsOpenCount: number;
}

export interface FakeReminders extends ReminderService {
  /** The simulated system, which a test may read and change. */
  state: FakeReminderState;
  tap(): void;
}

export function createFakeReminders(options: FakeReminderOptions = {}): FakeReminders {
  const state: FakeReminderState = { permissionRequestCount: 0, systemSettingsOpenCount: 0, ...options };
  const listeners = new Set<() => void>();
  return {
    state,
    tap: () => listeners.forEach((listener) => listener()),
    hasPermission: async () => state.permission === 'granted',
    async requestPermission() {
      state.permissionRequestCount++;
      if (state.permission !== 'denied') state.permission = 'granted';
      return state.permission === 'granted';
    },
    async scheduleDaily(time) {
      if (state.isSchedulingRejected) throw new Error('fake reminders have isSchedulingRejected set');
      state.scheduledTime = time;
    },
    async cancel() {
      state.scheduledTime = undefined;
    },
    async openSystemSettings() {
      state.systemSettingsOpenCount++;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (state.isLaunchedByTap) listener();
      state.isLaunchedByTap = false;
      return () => listeners.delete(listener);
    },
  };
}
