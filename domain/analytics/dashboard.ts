import { mean } from 'simple-statistics';

import type { EndedSession, PhaseMinutes, SnoreEvent } from '@/types/sleep';

import {
  aggregatePhaseMinutes,
  getPhaseMinutes,
  splitByWeekend,
  summarizeNights,
  type NightSummary,
  type WeekSplit,
} from './nightStatistics';
import type { SleepDay } from './sleepDays';
import { computeSnoringByHour, type HourlySnoring } from './snoringByHour';
import { computePausesPerHour } from '../snoring/apneaRisk';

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
  const phaseMinutes = nights.flatMap((night) => getPhaseMinutes(night) ?? []);
  return {
    summary,
    averagePhaseMinutes: aggregatePhaseMinutes(phaseMinutes, mean),
    weekSplit: splitByWeekend(nights),
    snoringByHour: computeSnoringByHour(nights, snoreEvents),
  };
}

/** The date's session with the most pauses per hour, among those with an assessed apnea risk. */
export function findHighestRiskSession({ sessions }: SleepDay): EndedSession | null {
  const [session = null] = sessions
    .filter(({ apneaRisk }) => apneaRisk !== 'insufficient')
    .sort((a, b) => computePausesPerHour(b) - computePausesPerHour(a));
  return session;
}
