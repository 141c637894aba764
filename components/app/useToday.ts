import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useEffect, useState } from 'react';

import { type LocalDate, toLocalDate } from '../../utils/localDate';
import { useServices } from './AppServices';
import { useOnForeground } from './useOnForeground';

/** Returns the local date, and renders again at local midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const { getNow } = useServices();
  const [clock, setClock] = useState(() => ({ now: getNow() }));
  const readClock = useCallback(() => setClock({ now: getNow() }), [getNow]);

  useOnForeground(readClock);
  useEffect(() => {
    const nextMidnight = startOfDay(addDays(clock.now, 1));
    const timer = setTimeout(readClock, nextMidnight.getTime() - clock.now.getTime());
    return () => clearTimeout(timer);
  }, [clock, readClock]);

  return toLocalDate(clock.now);
}
