import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

import {
  summarizePauses,
  summarizeSleep,
  type PauseSummary,
  type SleepSummary,
} from './reportSummary';
import { buildSleepDiary, type SleepDiary } from './sleepDiary';
import { groupSleepDays, type SleepDay } from '../analytics/sleepDays';
import type { SessionWithSegments } from '../scores/hypnogram';
import { toMinuteOfDay } from '../time/timeOfDay';

const YEAR_MONTH_LENGTH = 'yyyy-MM'.length;

export interface ReportPeriod {
  /** Oldest first, naps included. */
  sessions: EndedSession[];
  days: SleepDay[];
  sleep: SleepSummary | null;
  pauses: PauseSummary | null;
}

export interface SleepReport extends ReportPeriod {
  schedule: SleepSchedule;
  diary: SleepDiary;
  /** The calendar months that have sessions, oldest first. */
  months: ReportPeriod[];
}

function summarizePeriod(sessions: EndedSession[], days: SleepDay[]): ReportPeriod {
  return { sessions, days, sleep: summarizeSleep(days), pauses: summarizePauses(sessions) };
}

export function getUsualWakeMinute(sleep: SleepSummary | null, schedule: SleepSchedule): number {
  return sleep?.wakeMinute ?? toMinuteOfDay(schedule.targetWake);
}

export function buildSleepReport(
  entries: SessionWithSegments[],
  schedule: SleepSchedule,
): SleepReport {
  const sessions = entries.map(({ session }) => session);
  const period = summarizePeriod(sessions, groupSleepDays(sessions, schedule));
  const months = new Set(sessions.map(({ sleepDate }) => sleepDate.slice(0, YEAR_MONTH_LENGTH)));
  return {
    ...period,
    schedule,
    diary: buildSleepDiary(entries, getUsualWakeMinute(period.sleep, schedule)),
    months: [...months].map((month) =>
      summarizePeriod(
        sessions.filter(({ sleepDate }) => sleepDate.startsWith(month)),
        period.days.filter(({ date }) => date.startsWith(month)),
      ),
    ),
  };
}
