import type { EndedSession } from '@/types/sleep';
import type { LocalDate, TimeInterval, TimeOfDay, Timestamp } from '@/types/time';

import { getDurationMinutes, getOverlapMinutes } from '../time/interval';
import { addDays } from '../time/localDate';
import { toTimestamp } from '../time/zonedTime';
import { createSession, endSession, getLatestEnd } from '../tracking/sessionLifecycle';

export interface ManualNightInput {
  wakeDate: LocalDate;
  bedtime: TimeOfDay;
  wakeTime: TimeOfDay;
}

export type ManualNightError =
  | { code: 'tooShort' | 'tooLong' | 'endsInFuture' | 'dateLocked' }
  | { code: 'overlap'; session: EndedSession };

/** A `bedtime` later on the clock than `wakeTime` falls on the date before `wakeDate`. */
export function getManualNightInterval(input: ManualNightInput, timeZone: string): TimeInterval {
  const { wakeDate, bedtime, wakeTime } = input;
  const bedDate = bedtime > wakeTime ? addDays(wakeDate, -1) : wakeDate;
  return {
    start: toTimestamp(bedDate, bedtime, timeZone),
    end: toTimestamp(wakeDate, wakeTime, timeZone),
  };
}

/** The session has durations only: no phases, efficiency or quality. */
export function buildManualSession(
  id: string,
  input: ManualNightInput,
  timeZone: string,
): EndedSession {
  const { start, end } = getManualNightInterval(input, timeZone);
  const session = endSession(createSession({ id, source: 'manual', start, timeZone }), end);
  const minutes = Math.round(getDurationMinutes(session));
  return { ...session, inBedMinutes: minutes, asleepMinutes: minutes };
}

export function validateManualSession(
  session: EndedSession,
  storedSessions: EndedSession[],
  now: Timestamp,
): ManualNightError | null {
  if (session.state === 'aborted') return { code: 'tooShort' };
  if (session.end > getLatestEnd(session)) return { code: 'tooLong' };
  if (session.end > now) return { code: 'endsInFuture' };
  const conflict = storedSessions.find((stored) => getOverlapMinutes(stored, session) > 0);
  return conflict ? { code: 'overlap', session: conflict } : null;
}
