import type { LocalDate } from '@/types/time';

import { averageMeasurements, getSnoreMinutes } from './nightStatistics';
import type { SleepDay } from './sleepDays';
import { computeSleepDebtMinutes } from '../scores/sleepDebt';

export const SCORE_NAMES = ['quality', 'efficiency', 'consistency'] as const;
export type MetricName = (typeof SCORE_NAMES)[number] | 'asleep' | 'debt' | 'snoring';

/** One date on a chart's horizontal axis. */
export interface DateEntry {
  date: LocalDate;
  day: SleepDay | null;
}

export interface Metric {
  name: MetricName;
  /** One value per date; null where the date has no complete night or no measurement. */
  series: (number | null)[];
  /** The period's average, or for debt its latest value. An integer. */
  value: number | null;
  /** `value` minus the previous period's; null unless both exist. */
  change: number | null;
}

export type Metrics = Record<MetricName, Metric>;

interface MetricInput {
  entries: DateEntry[];
  previousEntries: DateEntry[];
  /** Also covers the 13 dates before the entries, which the first entry's debt depends on. */
  debtDays: SleepDay[];
  goalHours: number;
}

export function buildDateEntries(dates: LocalDate[], days: SleepDay[]): DateEntry[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return dates.map((date) => ({ date, day: daysByDate.get(date) ?? null }));
}

function findLatestMeasurement(series: Metric['series']): number | null {
  return series.findLast((value) => value !== null) ?? null;
}

export function computeMetrics(input: MetricInput): Metrics {
  const { entries, previousEntries, debtDays, goalHours } = input;

  function buildMetric(
    name: MetricName,
    measureDay: (day: SleepDay) => number | null,
    aggregate = averageMeasurements,
  ): Metric {
    const measureEntry = ({ day }: DateEntry): number | null =>
      day?.isComplete ? measureDay(day) : null;
    const series = entries.map(measureEntry);
    const exactValue = aggregate(series);
    if (exactValue === null) return { name, series, value: null, change: null };

    const value = Math.round(exactValue);
    const previousValue = aggregate(previousEntries.map(measureEntry));
    const change = previousValue === null ? null : value - Math.round(previousValue);
    return { name, series, value, change };
  }

  const measureDebt = (day: SleepDay): number | null =>
    computeSleepDebtMinutes(debtDays, goalHours, day.date);
  return {
    asleep: buildMetric('asleep', (day) => day.asleepMinutes),
    quality: buildMetric('quality', (day) => day.mainSession.qualityScore),
    efficiency: buildMetric('efficiency', (day) => day.mainSession.efficiency),
    consistency: buildMetric('consistency', (day) => day.mainSession.consistencyScore),
    debt: buildMetric('debt', measureDebt, findLatestMeasurement),
    snoring: buildMetric('snoring', getSnoreMinutes),
  };
}

export function isImprovement(name: MetricName, change: number): boolean {
  return name === 'debt' || name === 'snoring' ? change < 0 : change > 0;
}
