import { mean, sum } from 'simple-statistics';

import { PHASES } from '@/types/epoch';
import type { PhaseMinutes } from '@/types/sleep';
import type { DateRange } from '@/types/time';

import type { SleepDay } from './sleepDays';
import { isWeekend } from '../time/calendar';
import { isDateInRange } from '../time/localDate';
import { computeCircularDeviation, computeCircularMean, getMinutesUntil } from '../time/timeOfDay';

/** Averages over a non-empty group of nights. */
export interface NightSummary {
  nightCount: number;
  asleepMinutes: number;
  qualityScore: number | null;
  bedtimeMinute: number;
  bedtimeDeviationMinutes: number;
  midSleepMinute: number;
  wakeMinute: number;
  wakeDeviationMinutes: number;
}

export interface WeekSplit {
  weekdays: NightSummary | null;
  /** Nights that end on a Saturday or Sunday. */
  weekend: NightSummary | null;
}

export function selectCompleteNights(days: SleepDay[], range: DateRange): SleepDay[] {
  return days.filter((day) => day.isComplete && isDateInRange(day.date, range));
}

/** Skips nulls, so that a missing measurement never counts as zero. */
export function averageMeasurements(values: (number | null)[]): number | null {
  const measurements = values.filter((value) => value !== null);
  return measurements.length === 0 ? null : mean(measurements);
}

export function getSnoreMinutes({ sessions }: SleepDay): number | null {
  const measurements = sessions.flatMap((session) => session.snoreMinutes ?? []);
  return measurements.length === 0 ? null : sum(measurements);
}

export function getPhaseMinutes({ sessions }: SleepDay): PhaseMinutes | null {
  const measurements = sessions.flatMap((session) => session.phaseMinutes ?? []);
  return aggregatePhaseMinutes(measurements, sum);
}

export function averagePhaseMinutes(nights: SleepDay[]): PhaseMinutes | null {
  const measurements = nights.flatMap((night) => getPhaseMinutes(night) ?? []);
  return aggregatePhaseMinutes(measurements, mean);
}

function aggregatePhaseMinutes(
  measurements: PhaseMinutes[],
  aggregate: (values: number[]) => number,
): PhaseMinutes | null {
  if (measurements.length === 0) return null;
  const result = { awake: 0, rem: 0, light: 0, deep: 0 };
  for (const phase of PHASES) result[phase] = aggregate(measurements.map((item) => item[phase]));
  return result;
}

export function getMidSleepMinute(times: Pick<SleepDay, 'bedtimeMinute' | 'wakeMinute'>): number {
  return times.bedtimeMinute + getMinutesUntil(times.bedtimeMinute, times.wakeMinute) / 2;
}

export function summarizeNights(nights: SleepDay[]): NightSummary | null {
  if (nights.length === 0) return null;
  const bedtimeMinutes = nights.map((night) => night.bedtimeMinute);
  const wakeMinutes = nights.map((night) => night.wakeMinute);
  return {
    nightCount: nights.length,
    asleepMinutes: mean(nights.map((night) => night.asleepMinutes)),
    qualityScore: averageMeasurements(nights.map((night) => night.mainSession.qualityScore)),
    bedtimeMinute: computeCircularMean(bedtimeMinutes),
    bedtimeDeviationMinutes: computeCircularDeviation(bedtimeMinutes),
    midSleepMinute: computeCircularMean(nights.map(getMidSleepMinute)),
    wakeMinute: computeCircularMean(wakeMinutes),
    wakeDeviationMinutes: computeCircularDeviation(wakeMinutes),
  };
}

export function splitByWeekend(nights: SleepDay[]): WeekSplit {
  return {
    weekdays: summarizeNights(nights.filter((night) => !isWeekend(night.date))),
    weekend: summarizeNights(nights.filter((night) => isWeekend(night.date))),
  };
}
