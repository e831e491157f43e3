import type { UseQueryResult } from '@tanstack/react-query';

import { isDateLocked } from '@/domain/entitlement/limits';
import { addDays } from '@/domain/time/localDate';
import type { EndedSession, PhaseSegment } from '@/types/sleep';

import { useClock } from './useClock';
import { useHistoryQuery } from './useHistoryQuery';
import { useLimits } from './useLimits';
import { useServices } from './useServices';

export interface LastNight {
  session: EndedSession;
  /** The total of the session's date. */
  asleepMinutes: number;
  segments: PhaseSegment[];
}

/** The latest night that the user's membership shows. */
export function useLastNight(): UseQueryResult<LastNight | null> {
  const { history } = useServices();
  const { today } = useClock();
  const limits = useLimits();
  return useHistoryQuery(['lastNight', today, limits.historyDayCount], async () => {
    // After travelling west, the last night's date can be tomorrow's.
    const day = await history.findLatestSleepDay(addDays(today, 1));
    if (day === null || isDateLocked(day.date, today, limits)) return null;
    const segments = await history.listSegments(day.mainSession.id);
    return { session: day.mainSession, asleepMinutes: day.asleepMinutes, segments };
  });
}
