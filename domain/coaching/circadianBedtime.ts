import { mean } from 'simple-statistics';

import type { SleepSchedule } from '@/types/profile';
import { clamp } from '@/utils/clamp';

import { getMidSleepMinute } from '../analytics/nightStatistics';
import type { SleepDay } from '../analytics/sleepDays';
import { BASELINE_NIGHT_COUNT } from '../scores/sleepDebt';
import {
  computeCircularMedian,
  getCircularDifference,
  getMinutesUntil,
  toMinuteOfDay,
} from '../time/timeOfDay';

export const MAX_SHIFT_MINUTES = 30;
const RECENT_NIGHT_COUNT = 7;
/** More time in bed than this does not help someone who lies awake. */
const MAX_AWAKE_ALLOWANCE_MINUTES = 30;
const STEP_MINUTES = 5;

interface SleepRhythm {
  usualBedtimeMinute: number;
  midSleepMinute: number;
  /** The bedtime that suits the rhythm, whatever the wake time. */
  naturalBedtimeMinute: number;
  /** The time in bed that reaching the goal takes. */
  inBedMinutes: number;
}

export interface CircadianBedtime {
  bedtimeMinute: number;
  usualBedtimeMinute: number;
  /** The bedtime that successive shifts converge on, once the debt is recovered. */
  idealBedtimeMinute: number;
  /** From the usual bedtime to tonight's; negative is earlier. */
  shiftMinutes: number;
  /** What the 30-minute limit leaves out of reach tonight. */
  unreachedTarget: 'idealBedtime' | 'recovery' | null;
  midSleepMinute: number;
  wakeMinute: number;
}

function roundToStep(minutes: number): number {
  return Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
}

function normalizeMinute(minute: number): number {
  return getMinutesUntil(0, minute);
}

function getScheduledRhythm({ goalHours, targetBedtime, targetWake }: SleepSchedule): SleepRhythm {
  const bedtimeMinute = toMinuteOfDay(targetBedtime);
  return {
    usualBedtimeMinute: bedtimeMinute,
    midSleepMinute: getMidSleepMinute({ bedtimeMinute, wakeMinute: toMinuteOfDay(targetWake) }),
    naturalBedtimeMinute: bedtimeMinute,
    inBedMinutes: goalHours * 60,
  };
}

function measureRhythm(nights: SleepDay[], goalHours: number): SleepRhythm | null {
  if (nights.length < BASELINE_NIGHT_COUNT) return null;
  const bedtimeMinute = computeCircularMedian(nights.map((night) => night.bedtimeMinute));
  const midSleepMinute = computeCircularMedian(nights.map(getMidSleepMinute));
  const awakeMinutes = mean(
    nights.map(({ mainSession }) => mainSession.inBedMinutes - mainSession.asleepMinutes),
  );
  const inBedMinutes =
    goalHours * 60 + roundToStep(clamp(awakeMinutes, 0, MAX_AWAKE_ALLOWANCE_MINUTES));
  return {
    usualBedtimeMinute: roundToStep(bedtimeMinute),
    midSleepMinute: roundToStep(midSleepMinute),
    naturalBedtimeMinute: roundToStep(midSleepMinute - inBedMinutes / 2),
    inBedMinutes,
  };
}

/**
 * The ideal bedtime centers the goal on mid-sleep, or is earlier if the wake time requires it.
 * `nights` are complete nights, oldest first; under three, the schedule stands in for them.
 */
export function planBedtime(
  nights: SleepDay[],
  schedule: SleepSchedule,
  recoveryMinutes: number,
): CircadianBedtime {
  const { usualBedtimeMinute, midSleepMinute, naturalBedtimeMinute, inBedMinutes } =
    measureRhythm(nights.slice(-RECENT_NIGHT_COUNT), schedule.goalHours) ??
    getScheduledRhythm(schedule);
  const wakeMinute = toMinuteOfDay(schedule.targetWake);
  const idealShiftMinutes = Math.min(
    getCircularDifference(usualBedtimeMinute, naturalBedtimeMinute),
    getCircularDifference(usualBedtimeMinute, wakeMinute - inBedMinutes),
  );
  const requiredShiftMinutes = idealShiftMinutes - recoveryMinutes;
  const limitedTarget =
    Math.abs(idealShiftMinutes) > MAX_SHIFT_MINUTES ? 'idealBedtime' : 'recovery';
  const shiftMinutes = clamp(requiredShiftMinutes, -MAX_SHIFT_MINUTES, MAX_SHIFT_MINUTES);
  return {
    bedtimeMinute: normalizeMinute(usualBedtimeMinute + shiftMinutes),
    usualBedtimeMinute: normalizeMinute(usualBedtimeMinute),
    idealBedtimeMinute: normalizeMinute(usualBedtimeMinute + idealShiftMinutes),
    shiftMinutes,
    unreachedTarget: shiftMinutes === requiredShiftMinutes ? null : limitedTarget,
    midSleepMinute: normalizeMinute(midSleepMinute),
    wakeMinute,
  };
}
