import { MINUTES_PER_DAY } from '@/domain/time/units';

export const DIAL_SIZE = 260;
export const DIAL_CENTER = DIAL_SIZE / 2;
export const TRACK_WIDTH = 32;
export const TRACK_RADIUS = DIAL_CENTER - TRACK_WIDTH / 2;

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

export interface DialPoint {
  x: number;
  y: number;
}

/** Midnight is at the top, and time runs clockwise. */
export function getDialPoint(minute: number, radius = TRACK_RADIUS): DialPoint {
  const angle = minute * RADIANS_PER_MINUTE;
  return { x: DIAL_CENTER + radius * Math.sin(angle), y: DIAL_CENTER - radius * Math.cos(angle) };
}

/** Negative between noon and midnight. */
export function getDialMinute({ x, y }: DialPoint): number {
  return Math.atan2(x - DIAL_CENTER, DIAL_CENTER - y) / RADIANS_PER_MINUTE;
}
