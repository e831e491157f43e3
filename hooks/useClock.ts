import { useMemo, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/domain/time/units';
import { getLocalDate } from '@/domain/time/zonedTime';
import type { LocalDate, Timestamp } from '@/types/time';

import { useEnvironment } from './useEnvironment';

interface ClockReading {
  /** The start of the current minute. */
  now: Timestamp;
  today: LocalDate;
  timeZone: string;
}

/** Renders again every minute. */
export function useClock(): ClockReading {
  const { clock } = useEnvironment().platform;
  const now = useSyncExternalStore(
    clock.subscribeToTicks,
    () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
  return useMemo(() => {
    const timeZone = clock.getTimeZone();
    return { now, today: getLocalDate(now, timeZone), timeZone };
  }, [clock, now]);
}
