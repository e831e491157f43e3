import type { EpochSignals, Phase } from '@/types/epoch';

import { FORCED_AWAKE_SCORES, isSustainedMovement } from './awakeRule';
import { createCycleTermTracker } from './cyclePrior';
import { decodePhases } from './decoder';
import { extractFinalFeatures } from './features';
import finalModel from './final.weights.json';
import { observeNight } from './observations';
import { scorePhases, type PhaseModel } from './phaseScores';
import { applySharePrior, type SharePrior } from './sharePrior';

const SWITCH_PENALTY = 0.25;

export interface FinalPhaseModel extends PhaseModel {
  sharePrior: SharePrior;
}

/** Assigns each consecutive epoch its phase in view of the whole night; a gap stays null. */
export function classifyNight(
  epochs: readonly EpochSignals[],
  model: FinalPhaseModel = finalModel,
): (Phase | null)[] {
  const observations = observeNight(epochs);
  const features = extractFinalFeatures(observations);
  const cycleTerms = observations.map(createCycleTermTracker(model.remLatencyEpochs));
  const epochScores = observations.map((observation, index) => {
    const isForcedAwake =
      isSustainedMovement(observation, observations[index - 1]) ||
      isSustainedMovement(observation, observations[index + 1]);
    if (isForcedAwake) return FORCED_AWAKE_SCORES;
    return scorePhases(
      model,
      features[index],
      epochs[observation.epochIndex].sound,
      cycleTerms[index],
    );
  });
  const decoded = decodePhases(applySharePrior(epochScores, model.sharePrior), SWITCH_PENALTY);

  const phases = epochs.map((): Phase | null => null);
  observations.forEach(({ epochIndex }, index) => {
    phases[epochIndex] = decoded[index];
  });
  return phases;
}
