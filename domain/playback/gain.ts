import { MAX_VOLUME } from '@/types/mix';
import { clamp } from '@/utils/clamp';

import { MINUTE_MS, SECOND_MS } from '../time/units';

export const FADE_MS = MINUTE_MS;

const DRIFT_DEPTH = 0.4;
/** Primes, so that the layers rarely swell together. */
const DRIFT_PERIODS_SEC = [47, 71, 59, 89, 101, 79, 113];

export function toGain(volume: number): number {
  return clamp(volume / MAX_VOLUME, 0, 1);
}

/** Falls linearly to 0 over the last `FADE_MS`. */
export function getFadeGain(remainingMs: number): number {
  return clamp(remainingMs / FADE_MS, 0, 1);
}

/** Starts at 1 and never exceeds it, so that no layer gets louder than the user set it. */
export function getDriftGain(layerIndex: number, elapsedMs: number): number {
  const periodMs = DRIFT_PERIODS_SEC[layerIndex % DRIFT_PERIODS_SEC.length] * SECOND_MS;
  return 1 - DRIFT_DEPTH * Math.sin((Math.PI * elapsedMs) / periodMs) ** 2;
}
