import { summarizeMagnitudes } from '@/domain/phases/motionStatistics';
import type { EpochSignals } from '@/types/epoch';

import { drawNormalValues, type RandomSource } from './random';

export interface SensorNoise {
  sigmaMg: number;
  samplesPerEpoch: number;
}

/** Approximates weak coupling to the mattress: adds the statistics of white noise in quadrature. */
export function addSensorNoise(
  epochs: readonly EpochSignals[],
  { sigmaMg, samplesPerEpoch }: SensorNoise,
  random: RandomSource,
): EpochSignals[] {
  return epochs.map(({ motion, sound }) => {
    if (!motion || sigmaMg === 0) return { motion, sound };
    const noise = summarizeMagnitudes(drawNormalValues(random, samplesPerEpoch, sigmaMg));
    return {
      motion: {
        standardDeviationMg: Math.hypot(motion.standardDeviationMg, noise.standardDeviationMg),
        meanAbsoluteDeltaMg: Math.hypot(motion.meanAbsoluteDeltaMg, noise.meanAbsoluteDeltaMg),
        maxAbsoluteDeltaMg: Math.hypot(motion.maxAbsoluteDeltaMg, noise.maxAbsoluteDeltaMg),
      },
      sound,
    };
  });
}
