import { EPOCH_MS, type Epoch } from '@/types/epoch';
import type { PhaseSegment } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import { findAwakenings } from '../scores/hypnogram';
import { MINUTE_MS } from '../time/units';

const MODERATE_LEVEL_DB = 40;
const LOUD_LEVEL_DB = 50;
const MIN_NOISE_SEC_PER_EPOCH = 5;
const MAX_QUIET_WITHIN_PERIOD_MS = 2 * MINUTE_MS;
const MAX_AWAKENING_DELAY_MS = 2 * MINUTE_MS;

export type NoiseRating = 'quiet' | 'moderate' | 'loud';

export function rateNoiseLevel(levelDb: number): NoiseRating {
  if (levelDb >= LOUD_LEVEL_DB) return 'loud';
  return levelDb >= MODERATE_LEVEL_DB ? 'moderate' : 'quiet';
}

export function findNoisyPeriods(epochs: Epoch[]): TimeInterval[] {
  const periods: TimeInterval[] = [];
  for (const { start, sound } of epochs) {
    if (sound === null || sound.noiseSec < MIN_NOISE_SEC_PER_EPOCH) continue;
    const lastPeriod = periods.at(-1);
    const end = start + EPOCH_MS;
    if (lastPeriod && start - lastPeriod.end <= MAX_QUIET_WITHIN_PERIOD_MS) lastPeriod.end = end;
    else periods.push({ start, end });
  }
  return periods;
}

/** Counts the awakenings that began during a noisy period or within 2 minutes of its end. */
export function countAwakeningsAfterNoise(
  segments: PhaseSegment[],
  noisyPeriods: TimeInterval[],
): number {
  return findAwakenings(segments).filter(({ start }) =>
    noisyPeriods.some(
      (noise) => noise.start <= start && start <= noise.end + MAX_AWAKENING_DELAY_MS,
    ),
  ).length;
}
