import { PHASES } from '@/types/epoch';

import type { Observation } from './observations';

const AWAKE_MEAN_RATIO = 15;
// Movement that never stops raises the noise floor itself, so an absolute threshold also applies.
const AWAKE_MEAN_DELTA_MG = 40;

/** Phase scores that no sound term, offset or switch penalty can turn into sleep. */
export const FORCED_AWAKE_SCORES: readonly number[] = PHASES.map((phase) =>
  phase === 'awake' ? 0 : -Infinity,
);

function exceedsThreshold({ meanRatio, meanDeltaMg }: Observation): boolean {
  return meanRatio > AWAKE_MEAN_RATIO || meanDeltaMg > AWAKE_MEAN_DELTA_MG;
}

/** Movement above the threshold in two adjacent epochs is Awake, whatever the model says. */
export function isSustainedMovement(
  observation: Observation,
  neighbor: Observation | undefined,
): boolean {
  return (
    neighbor !== undefined &&
    Math.abs(observation.epochIndex - neighbor.epochIndex) === 1 &&
    exceedsThreshold(observation) &&
    exceedsThreshold(neighbor)
  );
}
