import { createLivePhaseClassifier } from '@/domain/phases/liveClassifier';
import type { PhaseModel } from '@/domain/phases/phaseScores';
import type { EpochSignals, Phase } from '@/types/epoch';

/** Feeds a recorded night to the live classifier; without `model`, the shipped weights apply. */
export function replayLivePhases(
  epochs: readonly EpochSignals[],
  model?: PhaseModel,
): (Phase | null)[] {
  const classifier = createLivePhaseClassifier(model);
  return epochs.map((epoch) => classifier.classifyEpoch(epoch));
}
