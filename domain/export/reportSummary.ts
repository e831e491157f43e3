import { mean, sum } from 'simple-statistics';

import type { ApneaRisk, EndedSession, PhaseMinutes } from '@/types/sleep';
import type { LocalDate } from '@/types/time';

import {
  averageMeasurements,
  averagePhaseMinutes,
  getSnoreMinutes,
  summarizeNights,
  type NightSummary,
} from '../analytics/nightStatistics';
import type { SleepDay } from '../analytics/sleepDays';
import { computePausesPerHour, listAssessedSessions } from '../snoring/apneaRisk';

/** Averages over complete nights. Each is null when no night measured it. */
export interface SleepSummary extends NightSummary {
  inBedMinutes: number;
  efficiency: number | null;
  sleepLatencyMinutes: number | null;
  awakeningCount: number | null;
  snoreMinutes: number | null;
  phaseMinutes: PhaseMinutes | null;
}

/** Covers the sessions that have enough usable audio for a risk level. */
export interface PauseSummary {
  pausesPerHour: number;
  highestRateSession: EndedSession;
  nightCounts: Record<Exclude<ApneaRisk, 'insufficient'>, number>;
}

export function summarizeSleep(days: SleepDay[]): SleepSummary | null {
  const nights = days.filter((day) => day.isComplete);
  const summary = summarizeNights(nights);
  if (summary === null) return null;

  const averageField = (
    field: 'efficiency' | 'sleepLatencyMinutes' | 'awakeningCount',
  ): number | null => averageMeasurements(nights.map((night) => night.mainSession[field]));
  return {
    ...summary,
    inBedMinutes: mean(
      nights.map(({ sessions }) => sum(sessions.map((session) => session.inBedMinutes))),
    ),
    efficiency: averageField('efficiency'),
    sleepLatencyMinutes: averageField('sleepLatencyMinutes'),
    awakeningCount: averageField('awakeningCount'),
    snoreMinutes: averageMeasurements(nights.map(getSnoreMinutes)),
    phaseMinutes: averagePhaseMinutes(nights),
  };
}

export function summarizePauses(sessions: EndedSession[]): PauseSummary | null {
  const assessedSessions = listAssessedSessions(sessions);
  if (assessedSessions.length === 0) return null;

  // A split night counts once, at the level of its highest rate.
  const risksByDate = new Map<LocalDate, ApneaRisk>();
  for (const { sleepDate, apneaRisk } of assessedSessions) {
    if (!risksByDate.has(sleepDate)) risksByDate.set(sleepDate, apneaRisk);
  }
  const countNights = (risk: ApneaRisk): number =>
    [...risksByDate.values()].filter((nightRisk) => nightRisk === risk).length;
  return {
    pausesPerHour: computePausesPerHour({
      breathingPauseCount: sum(assessedSessions.map((session) => session.breathingPauseCount)),
      usableAudioMinutes: sum(assessedSessions.map((session) => session.usableAudioMinutes)),
    }),
    highestRateSession: assessedSessions[0],
    nightCounts: {
      low: countNights('low'),
      moderate: countNights('moderate'),
      elevated: countNights('elevated'),
    },
  };
}
