import type { DateRange, LocalDate } from '@/types/time';

import { DAYS_PER_WEEK } from '../time/calendar';
import { addDays, getTrailingRange } from '../time/localDate';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Periods are trailing windows: a calendar week or month would be nearly empty as it begins. */
const PERIOD_DAY_COUNTS: Record<PeriodUnit, number> = { day: 1, week: DAYS_PER_WEEK, month: 30 };

export function getPeriodRange(unit: PeriodUnit, lastDate: LocalDate): DateRange {
  return getTrailingRange(lastDate, PERIOD_DAY_COUNTS[unit]);
}

export function addPeriods(date: LocalDate, unit: PeriodUnit, periodCount: number): LocalDate {
  return addDays(date, periodCount * PERIOD_DAY_COUNTS[unit]);
}
