import type { SleepSchedule } from '@/types/profile';
import type { LocalDate, Timestamp } from '@/types/time';

import { planBedtime, type CircadianBedtime } from './circadianBedtime';
import { planRecovery } from './recoveryPlan';
import { selectCompleteNights } from '../analytics/nightStatistics';
import type { SleepDay } from '../analytics/sleepDays';
import { computeSleepDebtMinutes, DEBT_DAY_COUNT } from '../scores/sleepDebt';
import { getTrailingRange } from '../time/localDate';
import { toTimeOfDay } from '../time/timeOfDay';
import { DAY_MS } from '../time/units';
import { findNextOccurrence, getLocalDate } from '../time/zonedTime';

export const WIND_DOWN_MINUTES = 30;

export interface TonightPlan extends CircadianBedtime {
  /** Complete nights in the debt period. */
  nightCount: number;
  /** Null while the baseline is being built. */
  debtMinutes: number | null;
  /** Tonight's extra sleep. */
  recoveryMinutes: number;
  /** Extra sleep for each night, starting with tonight. */
  nightlyRecoveryMinutes: number[];
}

export function planTonight(
  days: SleepDay[],
  schedule: SleepSchedule,
  today: LocalDate,
): TonightPlan {
  const nights = selectCompleteNights(days, getTrailingRange(today, DEBT_DAY_COUNT));
  const debtMinutes = computeSleepDebtMinutes(nights, schedule.goalHours, today);
  const nightlyRecoveryMinutes = planRecovery(debtMinutes ?? 0);
  const [recoveryMinutes = 0] = nightlyRecoveryMinutes;
  return {
    ...planBedtime(nights, schedule, recoveryMinutes),
    nightCount: nights.length,
    debtMinutes,
    recoveryMinutes,
    nightlyRecoveryMinutes,
  };
}

/** The date that "tonight" refers to: Friday night lasts until mid-sleep on Saturday. */
export function getTonightDate(
  midSleepMinute: number,
  now: Timestamp,
  timeZone: string,
): LocalDate {
  const nextMidSleep = findNextOccurrence(toTimeOfDay(midSleepMinute), now, timeZone);
  return getLocalDate(nextMidSleep - DAY_MS / 2, timeZone);
}
