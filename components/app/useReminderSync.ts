import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { refreshReminder } from '../../services/reminders/dailyReminder';
import { toLocalDate } from '../../utils/localDate';
import { useServices } from './AppServices';
import { useOnForeground } from './useOnForeground';

/** Keeps the daily reminder scheduled, and opens the drill when it is tapped. */
export function useReminderSync(): void {
  const { database, reminders, getNow } = useServices();
  const refresh = useCallback(() => {
    // A failure keeps the previous schedule, and the next return to the foreground retries.
    refreshReminder({ database, reminders }).catch(() => undefined);
  }, [database, reminders]);

  useEffect(refresh, [refresh]);
  useOnForeground(refresh);
  useEffect(
    () =>
      reminders.subscribeToTaps(() => router.navigate({ pathname: '/drill', params: { date: toLocalDate(getNow()) } })),
    [reminders, getNow],
  );
}
