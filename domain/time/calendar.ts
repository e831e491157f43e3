import { ChronoUnit, DayOfWeek, LocalDate as CalendarDate, TemporalAdjusters } from '@js-joda/core';

import type { DateRange, LocalDate } from '@/types/time';

import { addDays } from './localDate';

export const DAYS_PER_WEEK = 7;

/** Oldest first. */
export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const start = CalendarDate.parse(firstDate);
  const length = start.until(CalendarDate.parse(lastDate), ChronoUnit.DAYS) + 1;
  return Array.from({ length }, (_, index) => start.plusDays(index).toString());
}

export function getDayOfMonth(date: LocalDate): number {
  return CalendarDate.parse(date).dayOfMonth();
}

export function isWeekend(date: LocalDate): boolean {
  return CalendarDate.parse(date).dayOfWeek().value() >= DayOfWeek.SATURDAY.value();
}

/** `firstWeekday` uses ISO numbering: 1 is Monday and 7 is Sunday. */
export function getCalendarWeek(date: LocalDate, firstWeekday: number): DateRange {
  const adjuster = TemporalAdjusters.previousOrSame(DayOfWeek.of(firstWeekday));
  const firstDate = CalendarDate.parse(date).with(adjuster).toString();
  return { firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
}
