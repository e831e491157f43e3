import type { PhaseModel } from '@/domain/phases/phaseScores';
import { PHASES, type EpochSignals, type EpochSound, type Phase } from '@/types/epoch';

/** Test epochs whose motion is `gain` times that of a phone at rest. */
export function buildEpochs(count: number, gain = 1, sound?: Partial<EpochSound>): EpochSignals[] {
  return Array.from({ length: count }, () => ({
    motion: { standardDeviationMg: gain, meanAbsoluteDeltaMg: gain, maxAbsoluteDeltaMg: 4 * gain },
    sound: sound ? { levelDb: 30, snoreSec: 0, noiseSec: 0, usableSec: 30, ...sound } : null,
  }));
}

export function buildGaps(count: number): EpochSignals[] {
  return Array.from({ length: count }, () => ({ motion: null, sound: null }));
}

/** Test epochs of stillness with one movement of `gain` at the end of every half hour. */
export function buildSleep(hours: number, gain: number): EpochSignals[] {
  return Array.from({ length: hours * 2 }, () => [
    ...buildEpochs(59),
    ...buildEpochs(1, gain),
  ]).flat();
}

/** A copy of `model` whose network returns `logits` for any input. */
export function buildFixedModel<Model extends PhaseModel>(
  model: Model,
  logits: Record<Phase, number>,
): Model {
  const weights = model.network.output.weights.map((row) => row.map(() => 0));
  const biases = PHASES.map((phase) => logits[phase]);
  return { ...model, network: { ...model.network, output: { weights, biases } } };
}
