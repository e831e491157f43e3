// js-joda carries its own time zone rules; Hermes's Intl lacks some zones and offset formats.
import { Instant, LocalDateTime, ZoneId, type ZonedDateTime } from '@js-joda/core';
// The full build unpacks every zone's rules up to the year 2499 at launch: 0.7 s on Hermes.
import '@js-joda/timezone/dist/js-joda-timezone-60-year-range';

import type { LocalDate, TimeOfDay, Timestamp } from '@/types/time';

import { addDays } from './localDate';

function toZonedDateTime(timestamp: Timestamp, timeZone: string): ZonedDateTime {
  return Instant.ofEpochMilli(Math.round(timestamp)).atZone(ZoneId.of(timeZone));
}

export function getLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  return toZonedDateTime(timestamp, timeZone).toLocalDate().toString();
}

export function getMinuteOfDay(timestamp: Timestamp, timeZone: string): number {
  const dateTime = toZonedDateTime(timestamp, timeZone);
  return dateTime.hour() * 60 + dateTime.minute();
}

export function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number {
  return toZonedDateTime(timestamp, timeZone).offset().totalSeconds() / 60;
}

/** A time skipped by a clock change moves forward; a repeated time is its first occurrence. */
export function toTimestamp(date: LocalDate, time: TimeOfDay, timeZone: string): Timestamp {
  const dateTime = LocalDateTime.parse(`${date}T${time}`);
  return dateTime.atZone(ZoneId.of(timeZone)).toInstant().toEpochMilli();
}

export function findNextOccurrence(time: TimeOfDay, after: Timestamp, timeZone: string): Timestamp {
  const date = getLocalDate(after, timeZone);
  const sameDayOccurrence = toTimestamp(date, time, timeZone);
  return sameDayOccurrence > after
    ? sameDayOccurrence
    : toTimestamp(addDays(date, 1), time, timeZone);
}
