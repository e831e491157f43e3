import { PHASES, type EpochSound } from '@/types/epoch';

import { computeSoftmax, runNetwork, type Network } from './network';
import { computeRamp } from './ramp';

export const AWAKE_INDEX = PHASES.indexOf('awake');
const REM_INDEX = PHASES.indexOf('rem');

// Sound has no training data, so it can only tip an epoch that motion leaves uncertain.
const MAX_SOUND_LOGIT = 1;
const BRIEF_NOISE_SEC = 3;
const SUSTAINED_NOISE_SEC = 15;
const SUSTAINED_SNORE_SEC = 10;

// Cohen's kappa is maximized by the phase with the highest probability minus (1 - kappa) times its
// overall share. The most probable phase alone would be Light for most of the night.
const CHANCE_CORRECTION = 0.6;
// That correction also favors Awake, which would shorten the time asleep.
const AWAKE_LOGIT_BIAS = -0.2;

export interface PhaseModel {
  network: Network;
  /** Each phase's share of the training labels, in the order of `PHASES`. */
  phaseShares: number[];
  /** Typical time from sleep onset to the first REM. */
  remLatencyEpochs: number;
}

/** The change to the Awake logit, from -1 (snoring) to 1 (sustained other sound). */
export function computeSoundTerm(sound: EpochSound | null): number {
  if (!sound) return 0;
  const noise = computeRamp(sound.noiseSec, BRIEF_NOISE_SEC, SUSTAINED_NOISE_SEC);
  const snoring = computeRamp(sound.snoreSec, 0, SUSTAINED_SNORE_SEC);
  return MAX_SOUND_LOGIT * (noise - snoring);
}

/** Returns each phase's expected agreement beyond chance, in the order of `PHASES`. */
export function scorePhases(
  model: PhaseModel,
  features: readonly number[],
  sound: EpochSound | null,
  cycleTerm: number,
): number[] {
  const { logits } = runNetwork(model.network, features);
  logits[AWAKE_INDEX] += AWAKE_LOGIT_BIAS + computeSoundTerm(sound);
  logits[REM_INDEX] += cycleTerm;
  return computeSoftmax(logits).map(
    (probability, index) => probability - CHANCE_CORRECTION * model.phaseShares[index],
  );
}

export function findBestIndex(scores: readonly number[]): number {
  return scores.indexOf(Math.max(...scores));
}
