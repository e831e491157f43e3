import type { SnoreEvent } from '@/types/sleep';

import { getSnoreMinutes, summarizeNights } from './nightStatistics';
import type { SleepDay } from './sleepDays';
import { getSnoreInterval } from '../snoring/snoreEvents';
import { getDurationMinutes } from '../time/interval';
import { MINUTE_MS } from '../time/units';
import { getMinuteOfDay } from '../time/zonedTime';

const HOURS_PER_DAY = 24;

export interface HourlySnoring {
  /** The local hour, from 0 to 23. */
  hour: number;
  /** The average over the nights on which snoring was measured. */
  minutes: number;
}

function toHour(minuteOfDay: number): number {
  return Math.floor(Math.round(minuteOfDay) / 60) % HOURS_PER_DAY;
}

function splitEventByHour(event: SnoreEvent, timeZone: string): HourlySnoring[] {
  const parts: HourlySnoring[] = [];
  const interval = getSnoreInterval(event);
  let { start } = interval;
  while (start < interval.end) {
    const minuteOfDay = getMinuteOfDay(start, timeZone);
    const nextHourStart = (Math.floor(start / MINUTE_MS) + 60 - (minuteOfDay % 60)) * MINUTE_MS;
    const end = Math.min(interval.end, nextHourStart);
    parts.push({ hour: toHour(minuteOfDay), minutes: getDurationMinutes({ start, end }) });
    start = end;
  }
  return parts;
}

/** Consecutive hours that cover the usual night and all snoring; empty without any snoring. */
export function computeSnoringByHour(nights: SleepDay[], events: SnoreEvent[]): HourlySnoring[] {
  const measuredNights = nights.filter((night) => getSnoreMinutes(night) !== null);
  const sessions = measuredNights.flatMap((night) => night.sessions);
  const timeZones = new Map(sessions.map(({ id, timeZone }) => [id, timeZone]));
  const parts = events.flatMap((event) => {
    const timeZone = timeZones.get(event.sessionId);
    return timeZone === undefined ? [] : splitEventByHour(event, timeZone);
  });
  const summary = summarizeNights(measuredNights);
  if (summary === null || parts.length === 0) return [];

  const totalMinutes = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { hour, minutes } of parts) totalMinutes[hour] += minutes;

  // Starting opposite mid-sleep keeps the night contiguous for any schedule.
  const firstHour = toHour(summary.midSleepMinute) + HOURS_PER_DAY / 2;
  const hours = totalMinutes.map((_, index) => {
    const hour = (firstHour + index) % HOURS_PER_DAY;
    return { hour, minutes: totalMinutes[hour] / summary.nightCount };
  });
  const boundaryHours = [summary.bedtimeMinute, summary.wakeMinute].map(toHour);
  const isRequired = ({ hour, minutes }: HourlySnoring): boolean =>
    minutes > 0 || boundaryHours.includes(hour);
  return hours.slice(hours.findIndex(isRequired), hours.findLastIndex(isRequired) + 1);
}
