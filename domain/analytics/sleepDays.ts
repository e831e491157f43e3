import { sum } from 'simple-statistics';

import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';
import type { LocalDate } from '@/types/time';

import { getDurationMinutes } from '../time/interval';
import { getMinutesUntil, toMinuteOfDay } from '../time/timeOfDay';
import { getMinuteOfDay } from '../time/zonedTime';

const MAX_NAP_MINUTES = 180;
export const MAX_GAP_MINUTES = 60;
/** The longest time out of bed between two sessions of one night. */
const MAX_SPLIT_MINUTES = 240;

/** A date that has a main sleep, with all of its finished sessions. */
export interface SleepDay {
  date: LocalDate;
  /** Oldest first, naps included. */
  sessions: EndedSession[];
  /** `mainSession` and the sessions that adjoin it in a split night, oldest first. */
  nightSessions: EndedSession[];
  /** The longest session that is not a nap. */
  mainSession: EndedSession;
  /** The sum over `sessions`. */
  asleepMinutes: number;
  bedtimeMinute: number;
  wakeMinute: number;
  /** False for an interrupted night or over an hour of gaps: excluded from averages and debt. */
  isComplete: boolean;
}

/** A nap is under 3 hours and entirely outside the user's usual sleep period. */
export function isNap(session: EndedSession, schedule: SleepSchedule): boolean {
  const durationMinutes = getDurationMinutes(session);
  if (durationMinutes >= MAX_NAP_MINUTES) return false;

  const wakeMinute = toMinuteOfDay(schedule.targetWake);
  const daytimeMinutes = getMinutesUntil(wakeMinute, toMinuteOfDay(schedule.targetBedtime));
  const startMinute = getMinuteOfDay(session.start, session.timeZone);
  return getMinutesUntil(wakeMinute, startMinute) + durationMinutes <= daytimeMinutes;
}

export function sumAsleepMinutes(sessions: EndedSession[]): number {
  return sum(sessions.map((session) => session.asleepMinutes));
}

function selectNightSessions(sessions: EndedSession[], mainSession: EndedSession): EndedSession[] {
  const adjoinsNext = (index: number): boolean =>
    getDurationMinutes({ start: sessions[index].end, end: sessions[index + 1].start }) <=
    MAX_SPLIT_MINUTES;

  let firstIndex = sessions.indexOf(mainSession);
  let lastIndex = firstIndex;
  while (firstIndex > 0 && adjoinsNext(firstIndex - 1)) firstIndex -= 1;
  while (lastIndex < sessions.length - 1 && adjoinsNext(lastIndex)) lastIndex += 1;
  return sessions.slice(firstIndex, lastIndex + 1);
}

function buildSleepDay(sessions: EndedSession[], schedule: SleepSchedule): SleepDay | null {
  const candidates = sessions.filter((session) => !isNap(session, schedule));
  if (candidates.length === 0) return null;

  const [mainSession] = [...candidates].sort((a, b) => b.inBedMinutes - a.inBedMinutes);
  const nightSessions = selectNightSessions(candidates, mainSession);
  const firstSession = nightSessions[0];
  const lastSession = nightSessions[nightSessions.length - 1];
  const gapMinutes = sum(nightSessions.map((session) => session.gapMinutes));
  const isInterrupted = nightSessions.some((session) => session.isInterrupted);
  return {
    date: firstSession.sleepDate,
    sessions,
    nightSessions,
    mainSession,
    asleepMinutes: sumAsleepMinutes(sessions),
    bedtimeMinute: getMinuteOfDay(firstSession.start, firstSession.timeZone),
    wakeMinute: getMinuteOfDay(lastSession.end, lastSession.timeZone),
    isComplete: !isInterrupted && gapMinutes <= MAX_GAP_MINUTES,
  };
}

/** Groups finished sessions by date, oldest first. A date with only naps is left out. */
export function groupSleepDays(sessions: EndedSession[], schedule: SleepSchedule): SleepDay[] {
  const sessionsByDate = new Map<LocalDate, EndedSession[]>();
  for (const session of [...sessions].sort((a, b) => a.start - b.start)) {
    if (session.state !== 'finished') continue;
    const earlierSessions = sessionsByDate.get(session.sleepDate) ?? [];
    sessionsByDate.set(session.sleepDate, [...earlierSessions, session]);
  }
  return [...sessionsByDate.values()]
    .map((dateSessions) => buildSleepDay(dateSessions, schedule))
    .filter((day) => day !== null);
}
