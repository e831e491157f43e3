import { LocalTime } from '@js-joda/core';
import { median, rootMeanSquare, sum } from 'simple-statistics';

import type { TimeOfDay } from '@/types/time';

import { MINUTES_PER_DAY } from './units';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

export function toMinuteOfDay(time: TimeOfDay): number {
  return LocalTime.parse(time).toSecondOfDay() / 60;
}

/** `minute` may be fractional, negative or past midnight. */
export function toTimeOfDay(minute: number): TimeOfDay {
  return LocalTime.MIDNIGHT.plusMinutes(Math.round(minute)).toString();
}

/** Minutes from `fromMinute` forward around the clock to `toMinute`. */
export function getMinutesUntil(fromMinute: number, toMinute: number): number {
  return (((toMinute - fromMinute) % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The shorter way around the clock: negative when `toMinute` is earlier. */
export function getCircularDifference(fromMinute: number, toMinute: number): number {
  const forwardMinutes = getMinutesUntil(fromMinute, toMinute);
  return forwardMinutes > MINUTES_PER_DAY / 2 ? forwardMinutes - MINUTES_PER_DAY : forwardMinutes;
}

export function computeCircularMean(minutes: number[]): number {
  const angles = minutes.map((minute) => minute * RADIANS_PER_MINUTE);
  const meanAngle = Math.atan2(sum(angles.map(Math.sin)), sum(angles.map(Math.cos)));
  return getMinutesUntil(0, meanAngle / RADIANS_PER_MINUTE);
}

/** The population standard deviation around the circular mean, in minutes. */
export function computeCircularDeviation(minutes: number[]): number {
  const meanMinute = computeCircularMean(minutes);
  return rootMeanSquare(minutes.map((minute) => getCircularDifference(meanMinute, minute)));
}

/** Unlike the mean, it is not moved by one unusual time. */
export function computeCircularMedian(minutes: number[]): number {
  const meanMinute = computeCircularMean(minutes);
  const offsets = minutes.map((minute) => getCircularDifference(meanMinute, minute));
  return getMinutesUntil(0, meanMinute + median(offsets));
}
