import { standardDeviation } from 'simple-statistics';

import type { MotionStatistics } from '@/types/epoch';

const MIN_SAMPLE_COUNT = 100;

/** Summarizes two or more consecutive magnitudes. */
export function summarizeMagnitudes(magnitudesMg: readonly number[]): MotionStatistics {
  let deltaSumMg = 0;
  let maxAbsoluteDeltaMg = 0;
  for (let index = 1; index < magnitudesMg.length; index += 1) {
    const deltaMg = Math.abs(magnitudesMg[index] - magnitudesMg[index - 1]);
    deltaSumMg += deltaMg;
    if (deltaMg > maxAbsoluteDeltaMg) maxAbsoluteDeltaMg = deltaMg;
  }
  return {
    standardDeviationMg: standardDeviation(magnitudesMg),
    meanAbsoluteDeltaMg: deltaSumMg / (magnitudesMg.length - 1),
    maxAbsoluteDeltaMg,
  };
}

/** Summarizes one epoch. Returns null, a gap, when fewer than 100 samples arrived. */
export function computeMotionStatistics(magnitudesMg: readonly number[]): MotionStatistics | null {
  return magnitudesMg.length < MIN_SAMPLE_COUNT ? null : summarizeMagnitudes(magnitudesMg);
}
