import type { Timestamp } from '@/types/time';

import { WIND_DOWN_MINUTES } from './tonightPlan';
import { toTimeOfDay } from '../time/timeOfDay';
import { findNextOccurrence } from '../time/zonedTime';

/** iOS keeps 64 pending notifications per app, which the alarm also uses. */
const REMINDER_COUNT = 14;

/** The daily instants after `after` at which winding down for `bedtimeMinute` starts. */
export function listReminderTimes(
  bedtimeMinute: number,
  after: Timestamp,
  timeZone: string,
): Timestamp[] {
  const timeOfDay = toTimeOfDay(bedtimeMinute - WIND_DOWN_MINUTES);
  const times: Timestamp[] = [];
  while (times.length < REMINDER_COUNT) {
    times.push(findNextOccurrence(timeOfDay, times.at(-1) ?? after, timeZone));
  }
  return times;
}
