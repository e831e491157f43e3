import { getManualNightInterval } from '@/domain/analytics/manualNight';
import { groupSleepDays, type SleepDay } from '@/domain/analytics/sleepDays';
import { addDays } from '@/domain/time/localDate';
import type { EndedSession } from '@/types/sleep';
import type { LocalDate, TimeOfDay } from '@/types/time';

import { buildSleepSession, SCHEDULE } from './builders';

interface NightOverrides extends Partial<Omit<EndedSession, 'start' | 'end'>> {
  bedtime?: TimeOfDay;
  wakeTime?: TimeOfDay;
}

/** Consecutive nights up to `lastDate`, 23:00–07:00 UTC by default. Null skips a date. */
export function buildNightSeries(
  lastDate: LocalDate,
  nights: (NightOverrides | null)[],
): EndedSession[] {
  return nights.flatMap((overrides, index) => {
    if (overrides === null) return [];
    const { bedtime = '23:00', wakeTime = '07:00', timeZone = 'UTC', ...fields } = overrides;
    const wakeDate = addDays(lastDate, index + 1 - nights.length);
    const { start, end } = getManualNightInterval({ wakeDate, bedtime, wakeTime }, timeZone);
    return buildSleepSession({
      ...fields,
      timeZone,
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
    });
  });
}

export function buildSleepDays(lastDate: LocalDate, nights: (NightOverrides | null)[]): SleepDay[] {
  return groupSleepDays(buildNightSeries(lastDate, nights), SCHEDULE);
}

export function repeatNight(nightCount: number, overrides: NightOverrides = {}): NightOverrides[] {
  return new Array(nightCount).fill(overrides);
}
