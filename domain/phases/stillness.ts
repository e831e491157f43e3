import { computeUpdateRate } from './activityRates';
import type { Observation } from './observations';

const SMALL_MOVEMENT_PEAK_RATIO = 3.3;
const BODY_MOVEMENT_PEAK_RATIO = 10;
const LARGE_MOVEMENT_PEAK_RATIO = 33;
const SUSTAINED_MOVEMENT_MEAN_RATIO = 15;
const TWITCH_CREST_RATIO = 5.5;
const MOVEMENT_DETECTORS: ((observation: Observation) => boolean)[] = [
  ({ peakRatio }) => peakRatio > BODY_MOVEMENT_PEAK_RATIO,
  ({ peakRatio }) => peakRatio > SMALL_MOVEMENT_PEAK_RATIO,
  ({ peakRatio }) => peakRatio > LARGE_MOVEMENT_PEAK_RATIO,
  ({ meanRatio }) => meanRatio > SUSTAINED_MOVEMENT_MEAN_RATIO,
  ({ peakDeltaMg, meanDeltaMg }) => peakDeltaMg / meanDeltaMg > TWITCH_CREST_RATIO,
];
const MAX_DURATION_EPOCHS = 120;
const MAX_BRIDGED_GAP_EPOCHS = 10;
const ONSET_EPOCHS = 10;
const REST_EPOCHS = 20;
const REST_UPDATE_RATES = [30, 90].map(computeUpdateRate);

export interface Stillness {
  /** Log time since the last movement, for each kind of movement. */
  durations: number[];
  /** The averages of `durations` over every epoch so far. */
  meanDurations: number[];
  /** Recent shares of rest: epochs that follow 10 minutes without a body movement. */
  restShares: number[];
  restEpochCount: number;
  /** Onset is the end of the first 5 minutes without a body movement; 0 until then. */
  epochsSinceOnset: number;
}

/** Only measured epochs count as still, and a gap of over 5 minutes ends a still interval. */
export function createStillnessTracker(): (observation: Observation) => Stillness {
  let stillEpochCounts = MOVEMENT_DETECTORS.map(() => 0);
  let meanDurations = MOVEMENT_DETECTORS.map(() => 0);
  let restShares = REST_UPDATE_RATES.map(() => 0);
  let observationCount = 0;
  let restEpochCount = 0;
  let previousIndex: number | null = null;
  let onsetIndex: number | null = null;

  return (observation) => {
    const { epochIndex } = observation;
    const gapEpochCount = Math.abs(epochIndex - (previousIndex ?? epochIndex)) - 1;
    const isAfterLongGap = gapEpochCount > MAX_BRIDGED_GAP_EPOCHS;
    previousIndex = epochIndex;
    observationCount += 1;

    stillEpochCounts = MOVEMENT_DETECTORS.map((isMovement, index) =>
      isAfterLongGap || isMovement(observation) ? 0 : stillEpochCounts[index] + 1,
    );
    const durations = stillEpochCounts.map((count) =>
      Math.log1p(Math.min(count, MAX_DURATION_EPOCHS)),
    );
    meanDurations = meanDurations.map(
      (mean, index) => mean + (durations[index] - mean) / observationCount,
    );

    const [epochsSinceBodyMovement] = stillEpochCounts;
    if (epochsSinceBodyMovement >= ONSET_EPOCHS) onsetIndex ??= epochIndex;
    const rest = epochsSinceBodyMovement >= REST_EPOCHS ? 1 : 0;
    restEpochCount += rest;
    restShares = restShares.map(
      (share, index) => share + REST_UPDATE_RATES[index] * (rest - share),
    );

    const epochsSinceOnset = Math.abs(epochIndex - (onsetIndex ?? epochIndex));
    return { durations, meanDurations, restShares, restEpochCount, epochsSinceOnset };
  };
}
