import type { EndedSession, SleepSession } from '@/types/sleep';
import type { Timestamp } from '@/types/time';

import { getDurationMinutes } from '../time/interval';
import { HOUR_MS } from '../time/units';
import { getLocalDate } from '../time/zonedTime';

export const MIN_SESSION_MINUTES = 20;
export const MAX_SESSION_HOURS = 16;

type SessionIdentity = Pick<SleepSession, 'id' | 'source' | 'start' | 'timeZone'>;

/** A session with nothing measured yet. */
export function createSession(identity: SessionIdentity): SleepSession {
  return {
    ...identity,
    sourceName: null,
    state: 'recording',
    end: null,
    sleepDate: null,
    smartWindowMin: 0,
    alarmAt: null,
    soundTitle: null,
    isSnoreDetectionOn: false,
    isInterrupted: false,
    inBedMinutes: 0,
    asleepMinutes: 0,
    gapMinutes: 0,
    phaseMinutes: null,
    sleepLatencyMinutes: null,
    awakeningCount: null,
    signalQuality: null,
    efficiency: null,
    qualityScore: null,
    consistencyScore: null,
    snoreMinutes: null,
    usableAudioMinutes: 0,
    breathingPauseCount: 0,
    apneaRisk: 'insufficient',
    noiseDbAvg: null,
    mood: null,
    tags: [],
    syncedToHealth: false,
  };
}

/** The time at which a forgotten session stops itself. */
export function getLatestEnd(session: SleepSession): Timestamp {
  return session.start + MAX_SESSION_HOURS * HOUR_MS;
}

export function endSession(session: SleepSession, end: Timestamp): EndedSession {
  const isTooShort = getDurationMinutes({ start: session.start, end }) < MIN_SESSION_MINUTES;
  return {
    ...session,
    end,
    sleepDate: getLocalDate(end, session.timeZone),
    state: isTooShort ? 'aborted' : 'finished',
  };
}
