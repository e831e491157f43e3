import { sum } from 'simple-statistics';

import type { LocalDate } from '@/types/time';

import { selectCompleteNights } from '../analytics/nightStatistics';
import type { SleepDay } from '../analytics/sleepDays';
import { getTrailingRange } from '../time/localDate';

export const DEBT_DAY_COUNT = 14;
export const BASELINE_NIGHT_COUNT = 3;

/** The debt over the 14 days ending on `date`; null while the baseline is being built. */
export function computeSleepDebtMinutes(
  days: SleepDay[],
  goalHours: number,
  date: LocalDate,
): number | null {
  const range = getTrailingRange(date, DEBT_DAY_COUNT);
  const nights = selectCompleteNights(days, range);
  if (nights.length < BASELINE_NIGHT_COUNT) return null;
  return Math.max(0, sum(nights.map((night) => goalHours * 60 - night.asleepMinutes)));
}
