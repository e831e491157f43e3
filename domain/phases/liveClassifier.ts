import { PHASES, type LivePhaseClassifier } from '@/types/epoch';

import { FORCED_AWAKE_SCORES, isSustainedMovement } from './awakeRule';
import { createCycleTermTracker } from './cyclePrior';
import { createLiveFeatureExtractor } from './features';
import liveModel from './live.weights.json';
import { createLiveObserver, type Observation } from './observations';
import { AWAKE_INDEX, findBestIndex, scorePhases, type PhaseModel } from './phaseScores';

// Keeps the displayed phase from alternating while two scores are nearly tied.
const HYSTERESIS_SCORE = 0.05;

export function createLivePhaseClassifier(model: PhaseModel = liveModel): LivePhaseClassifier {
  const observeEpoch = createLiveObserver();
  const extractFeatures = createLiveFeatureExtractor();
  const trackCycleTerm = createCycleTermTracker(model.remLatencyEpochs);
  let epochIndex = -1;
  let phaseIndex = AWAKE_INDEX;
  let previous: Observation | undefined;

  return {
    classifyEpoch({ motion, sound }) {
      epochIndex += 1;
      if (!motion) return null;

      const observation = observeEpoch(epochIndex, motion);
      const features = extractFeatures(observation);
      const cycleTerm = trackCycleTerm(observation);
      const scores = isSustainedMovement(observation, previous)
        ? FORCED_AWAKE_SCORES
        : scorePhases(model, features, sound, cycleTerm);
      previous = observation;

      const bestIndex = findBestIndex(scores);
      if (scores[bestIndex] > scores[phaseIndex] + HYSTERESIS_SCORE) phaseIndex = bestIndex;
      return PHASES[phaseIndex];
    },
  };
}
