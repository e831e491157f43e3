import { median } from 'simple-statistics';

import type { Observation } from './observations';
import { computeRamp } from './ramp';

type RatioRange = readonly [start: number, end: number];

// The resting level changes with posture, so fine movement is measured against a local median.
const LOCAL_WINDOW_EPOCHS = 11;

// Ratios to the noise floor.
const SMALL_PEAK: RatioRange = [2, 4.5];
const MEDIUM_PEAK: RatioRange = [7.5, 20];
const LARGE_PEAK: RatioRange = [33, 150];
const MASKING_PEAK: RatioRange = [20, 55];
const SUSTAINED_MEAN: RatioRange = [2, 55];
// Ratio of an epoch's peak to its own mean; about 3.7 for white noise.
const TWITCH_CREST: RatioRange = [4.25, 7.4];
// Ratios to the local median.
const LOCAL_VARIATION: RatioRange = [1, 1.22];
const LOCAL_MEAN_BURST: RatioRange = [1.22, 2.2];
const LOCAL_PEAK_BURST: RatioRange = [1.5, 3.3];

/** How much of one kind of movement an epoch holds, and how well it was measurable; both 0 to 1. */
export interface ChannelSample {
  value: number;
  weight: number;
}

function scoreRatio(ratio: number, range: RatioRange): number {
  // Most epochs are still, and the logarithms are slow on Hermes.
  if (ratio <= range[0]) return 0;
  return computeRamp(Math.log(ratio), Math.log(range[0]), Math.log(range[1]));
}

/** Splits consecutive observations into four channels of gross and five of fine movement. */
export function createChannelSampler(): (observation: Observation) => ChannelSample[] {
  const recent: Observation[] = [];

  return (observation) => {
    recent.push(observation);
    if (recent.length > LOCAL_WINDOW_EPOCHS) recent.shift();

    const { meanDeltaMg, peakDeltaMg, meanRatio, peakRatio } = observation;
    const localMeanRatio = meanDeltaMg / median(recent.map((other) => other.meanDeltaMg));
    const localPeakRatio = peakDeltaMg / median(recent.map((other) => other.peakDeltaMg));
    // A turn masks the twitches and uneven breathing that separate REM from Deep.
    const fineWeight = 1 - scoreRatio(peakRatio, MASKING_PEAK);

    return [
      { value: scoreRatio(peakRatio, SMALL_PEAK), weight: 1 },
      { value: scoreRatio(peakRatio, MEDIUM_PEAK), weight: 1 },
      { value: scoreRatio(peakRatio, LARGE_PEAK), weight: 1 },
      { value: scoreRatio(meanRatio, SUSTAINED_MEAN), weight: 1 },
      { value: scoreRatio(peakDeltaMg / meanDeltaMg, TWITCH_CREST), weight: fineWeight },
      { value: scoreRatio(localMeanRatio, LOCAL_VARIATION), weight: fineWeight },
      { value: scoreRatio(1 / localMeanRatio, LOCAL_VARIATION), weight: fineWeight },
      { value: scoreRatio(localMeanRatio, LOCAL_MEAN_BURST), weight: fineWeight },
      { value: scoreRatio(localPeakRatio, LOCAL_PEAK_BURST), weight: fineWeight },
    ];
  };
}
