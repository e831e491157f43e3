import { createChannelSampler } from './activityChannels';
import { createRateTracker, type ActivityRates } from './activityRates';
import { CYCLE_RADIANS_PER_EPOCH } from './cyclePrior';
import type { Observation } from './observations';
import { computeRamp } from './ramp';
import { createStillnessTracker, type Stillness } from './stillness';

const ELAPSED_RAMPS_EPOCHS = [20, 60];
// Longer spans count from sleep onset, so that an hour awake in bed does not use up the first cycle.
const ONSET_RAMPS_EPOCHS = [10, 40, 100, 220, 460, 940];
// Accumulated rest stands in for the sleep pressure already released, which suppresses Deep.
const REST_RAMPS_EPOCHS = [60, 150, 400];

/** What is known at one epoch from that epoch and those before it. */
interface MotionHistory {
  epochIndex: number;
  activity: number[];
  rates: ActivityRates[];
  stillness: Stillness;
}

function createHistoryTracker(): (observation: Observation) => MotionHistory {
  const sampleChannels = createChannelSampler();
  const trackStillness = createStillnessTracker();
  const rateTrackers: ReturnType<typeof createRateTracker>[] = [];

  return (observation) => {
    const samples = sampleChannels(observation);
    return {
      epochIndex: observation.epochIndex,
      activity: samples.map(({ value, weight }) => value * weight),
      rates: samples.map((sample, channel) => {
        rateTrackers[channel] ??= createRateTracker();
        return rateTrackers[channel](sample);
      }),
      stillness: trackStillness(observation),
    };
  };
}

/** Centering on the averages in `baseline` removes most differences between sleepers. */
function buildContextFeatures(history: MotionHistory, baseline: MotionHistory): number[] {
  const { durations, restShares } = history.stillness;
  const centeredRates = history.rates.flatMap(({ recent }, channel) =>
    recent.map((rate) => rate - baseline.rates[channel].overall),
  );
  const centeredDurations = durations.map(
    (duration, index) => duration - baseline.stillness.meanDurations[index],
  );
  return centeredRates.concat(centeredDurations, durations, restShares);
}

function buildTimeFeatures({ epochIndex, stillness }: MotionHistory): number[] {
  const cycleAngle = stillness.epochsSinceOnset * CYCLE_RADIANS_PER_EPOCH;
  return [
    ...ELAPSED_RAMPS_EPOCHS.map((end) => computeRamp(epochIndex, 0, end)),
    ...ONSET_RAMPS_EPOCHS.map((end) => computeRamp(stillness.epochsSinceOnset, 0, end)),
    ...REST_RAMPS_EPOCHS.map((end) => computeRamp(stillness.restEpochCount, 0, end)),
    Math.sin(cycleAngle),
    Math.cos(cycleAngle),
  ];
}

function buildForwardFeatures(history: MotionHistory, baseline: MotionHistory): number[] {
  return history.activity.concat(
    baseline.rates.map(({ overall }) => overall),
    buildTimeFeatures(history),
    buildContextFeatures(history, baseline),
  );
}

/** Causal features: call once for each observation, in order. */
export function createLiveFeatureExtractor(): (observation: Observation) => number[] {
  const trackHistory = createHistoryTracker();
  return (observation) => {
    const history = trackHistory(observation);
    return buildForwardFeatures(history, history);
  };
}

/** The live features centered on the whole night, plus the context computed backward in time. */
export function extractFinalFeatures(observations: readonly Observation[]): number[][] {
  const forward = observations.map(createHistoryTracker());
  const backward = [...observations].reverse().map(createHistoryTracker());
  const lastIndex = observations.length - 1;
  return forward.map((history, index) =>
    buildForwardFeatures(history, forward[lastIndex]).concat(
      buildContextFeatures(backward[lastIndex - index], backward[lastIndex]),
    ),
  );
}
