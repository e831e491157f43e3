import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

import { isNap, type SleepDay } from '../analytics/sleepDays';
import { computeCircularDeviation } from '../time/timeOfDay';

const CONSISTENCY_NIGHT_COUNT = 7;

/** `bedtimeMinutes` holds minutes of the day, oldest night first. */
export function computeConsistencyScore(bedtimeMinutes: number[]): number {
  const deviationMinutes = computeCircularDeviation(bedtimeMinutes.slice(-CONSISTENCY_NIGHT_COUNT));
  return Math.max(0, Math.round(100 - deviationMinutes));
}

/** Null for a nap or an aborted session. `days` includes the session, oldest first. */
export function scoreSessionConsistency(
  session: EndedSession,
  days: SleepDay[],
  schedule: SleepSchedule,
): number | null {
  if (session.state === 'aborted' || isNap(session, schedule)) return null;
  const daysUpToSession = days.filter(({ date }) => date <= session.sleepDate);
  return computeConsistencyScore(daysUpToSession.map((day) => day.bedtimeMinute));
}
