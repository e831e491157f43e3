import { LocalDate as CalendarDate } from '@js-joda/core';

import type { DateRange, LocalDate } from '@/types/time';

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return CalendarDate.parse(date).plusDays(dayCount).toString();
}

/** The `dayCount` dates that end with `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.firstDate && date <= range.lastDate;
}
