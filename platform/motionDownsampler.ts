import { mean } from 'simple-statistics';

import type { AccelerationSample } from '@/modules/sleep-tracking';
import { MOTION_SAMPLE_RATE_HZ } from '@/types/epoch';

const MG_PER_G = 1000;

interface MotionDownsampler {
  addSample(sample: AccelerationSample): void;
  /** Returns the bins completed since the previous call. An empty bin yields no value. */
  takeMagnitudesMg(): number[];
}

/**
 * Averages acceleration into 100 ms bins, as in the phase classifier's training data. The rate at
 * which a sensor delivers differs between phones.
 */
export function createMotionDownsampler(): MotionDownsampler {
  const completedMagnitudesMg: number[] = [];
  let binIndex = 0;
  let binMagnitudesMg: number[] = [];

  return {
    addSample({ x, y, z, timestamp }) {
      const sampleBinIndex = Math.floor(timestamp * MOTION_SAMPLE_RATE_HZ);
      if (sampleBinIndex !== binIndex && binMagnitudesMg.length > 0) {
        completedMagnitudesMg.push(mean(binMagnitudesMg));
        binMagnitudesMg = [];
      }
      binIndex = sampleBinIndex;
      binMagnitudesMg.push(Math.hypot(x, y, z) * MG_PER_G);
    },
    takeMagnitudesMg: () => completedMagnitudesMg.splice(0),
  };
}
