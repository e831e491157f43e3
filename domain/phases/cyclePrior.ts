import type { Observation } from './observations';
import { computeRamp } from './ramp';
import { createStillnessTracker } from './stillness';

const SLEEP_CYCLE_EPOCHS = 200;
export const CYCLE_RADIANS_PER_EPOCH = (2 * Math.PI) / SLEEP_CYCLE_EPOCHS;

const MAX_CYCLE_LOGIT = 0.8;
// Sleepers move more than this, so a higher share of rest means that the sensor misses movement.
const WEAK_SIGNAL_REST_SHARE = 0.75;
const NO_SIGNAL_REST_SHARE = 0.9;

/** Gives each observation's change to the REM logit: zero unless the signal so far is weak. */
export function createCycleTermTracker(
  remLatencyEpochs: number,
): (observation: Observation) => number {
  const trackStillness = createStillnessTracker();
  return (observation) => {
    const { epochsSinceOnset, restEpochCount } = trackStillness(observation);
    if (epochsSinceOnset === 0) return 0;

    const restShare = restEpochCount / epochsSinceOnset;
    const weight = computeRamp(restShare, WEAK_SIGNAL_REST_SHARE, NO_SIGNAL_REST_SHARE);
    const angle = (epochsSinceOnset - remLatencyEpochs) * CYCLE_RADIANS_PER_EPOCH;
    return MAX_CYCLE_LOGIT * weight * Math.cos(angle);
  };
}
