import { useCallback, useEffect, useState } from 'react';

import { changeReminderTime, turnOffReminder, turnOnReminder } from '../../services/reminders/dailyReminder';
import type { ReminderTime } from '../../services/reminders/reminderTime';
import { useServices } from '../app/AppServices';
import { useOnForeground } from '../app/useOnForeground';
import { useStored } from '../app/useStored';

export interface Reminder {
  isOn: boolean;
  time: ReminderTime;
  /** The student asked for the reminder, but permission was denied or has been revoked. */
  isBlocked: boolean;
  hasFailed: boolean;
  setOn: (isOn: boolean) => void;
  setTime: (time: ReminderTime) => void;
}

/** A revoked permission leaves `reminderOn` stored, so the hint survives a relaunch and a new grant resumes the reminder. */
export function useReminder(): Reminder {
  const services = useServices();
  const { reminders } = services;
  const { reminderOn, reminderTime } = useStored('settings');
  const [hasPermission, setHasPermission] = useState(true);
  const [isTurningOn, setIsTurningOn] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const readPermission = useCallback(() => void reminders.hasPermission().then(setHasPermission), [reminders]);
  useEffect(readPermission, [readPermission]);
  useOnForeground(readPermission);

  async function applyChange(change: Promise<void>): Promise<void> {
    setHasFailed(false);
    await change.catch(() => setHasFailed(true));
  }

  async function turnOn(): Promise<void> {
    setIsTurningOn(true);
    const outcome = await turnOnReminder(services).finally(() => setIsTurningOn(false));
    setHasPermission(outcome === 'scheduled');
    setWasDenied(outcome === 'denied');
  }

  return {
    isOn: isTurningOn || (reminderOn && hasPermission),
    time: reminderTime,
    isBlocked: !hasPermission && (reminderOn || wasDenied),
    hasFailed,
    setOn: (isOn) => void applyChange(isOn ? turnOn() : turnOffReminder(services)),
    setTime: (time) => void applyChange(changeReminderTime(services, time)),
  };
}
