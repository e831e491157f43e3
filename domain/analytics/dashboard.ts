import type { EndedSession, PhaseMinutes, SnoreEvent } from '@/types/sleep';

import {
  averagePhaseMinutes,
  splitByWeekend,
  summarizeNights,
  type NightSummary,
  type WeekSplit,
} from './nightStatistics';
import type { SleepDay } from './sleepDays';
import { computeSnoringByHour, type HourlySnoring } from './snoringByHour';
import { listAssessedSessions } from '../snoring/apneaRisk';

export interface Dashboard {
  summary: NightSummary;
  averagePhaseMinutes: PhaseMinutes | null;
  weekSplit: WeekSplit;
  snoringByHour: HourlySnoring[];
}

/** Null when `days` has no complete night. */
export function buildDashboard(days: SleepDay[], snoreEvents: SnoreEvent[]): Dashboard | null {
  const nights = days.filter((day) => day.isComplete);
  const summary = summarizeNights(nights);
  if (summary === null) return null;
  return {
    summary,
    averagePhaseMinutes: averagePhaseMinutes(nights),
    weekSplit: splitByWeekend(nights),
    snoringByHour: computeSnoringByHour(nights, snoreEvents),
  };
}

/** The date's session with the most pauses per hour, among those with an assessed apnea risk. */
export function findHighestRiskSession({ sessions }: SleepDay): EndedSession | null {
  return listAssessedSessions(sessions).at(0) ?? null;
}
