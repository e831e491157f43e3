import { getDurationMinutes } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';
import { createSession, endSession } from '@/domain/tracking/sessionLifecycle';
import type { Phase } from '@/types/epoch';
import type { SleepSchedule } from '@/types/profile';
import type { EndedSession, PhaseSegment } from '@/types/sleep';
import type { Timestamp } from '@/types/time';
import { v4 as createUuid } from 'uuid';

export const SCHEDULE: SleepSchedule = {
  goalHours: 8,
  targetBedtime: '23:00',
  targetWake: '07:00',
};

interface SessionOverrides extends Partial<Omit<EndedSession, 'start' | 'end'>> {
  /** ISO 8601 instants. */
  start?: string;
  end?: string;
}

/** A tracked session in UTC, asleep from start to end unless overridden. */
export function buildSleepSession(overrides: SessionOverrides = {}): EndedSession {
  const {
    start = '2025-03-09T23:00Z',
    end = '2025-03-10T07:00Z',
    timeZone = 'UTC',
    ...fields
  } = overrides;
  const session = endSession(
    createSession({ id: createUuid(), source: 'tracked', start: Date.parse(start), timeZone }),
    Date.parse(end),
  );
  const minutes = Math.round(getDurationMinutes(session));
  return { ...session, inBedMinutes: minutes, asleepMinutes: minutes, ...fields };
}

/** Consecutive segments from `[phase, minutes]` pairs. */
export function buildSegments(phases: [Phase, number][], start: Timestamp = 0): PhaseSegment[] {
  let end = start;
  return phases.map(([phase, minutes]) => {
    const segmentStart = end;
    end += minutes * MINUTE_MS;
    return { phase, start: segmentStart, end };
  });
}
