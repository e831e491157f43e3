import type { Timestamp } from '@/types/time';

import { toTimeOfDay } from './timeOfDay';
import { getLocalDate, getMinuteOfDay, getUtcOffsetMinutes } from './zonedTime';

/** `yyyy-MM-dd HH:mm`, which spreadsheets read as a date and time in every locale. */
export function formatLocalDateTime(time: Timestamp, timeZone: string): string {
  return `${getLocalDate(time, timeZone)} ${toTimeOfDay(getMinuteOfDay(time, timeZone))}`;
}

/** `UTC-08:00`. A spreadsheet would evaluate a bare `-08:00` as a formula. */
export function formatUtcOffset(time: Timestamp, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(time, timeZone);
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${toTimeOfDay(Math.abs(offsetMinutes))}`;
}
