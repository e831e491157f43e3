import { mean, quantile } from 'simple-statistics';

import { PHASES } from '@/types/epoch';
import { clamp } from '@/utils/clamp';

import { AWAKE_INDEX, findBestIndex } from './phaseScores';

type EpochScores = readonly (readonly number[])[];

/** Phase shares, in the order of `PHASES`, for each consecutive half hour spent asleep. */
export type SharePrior = number[][];

export const PRIOR_BIN_EPOCHS = 60;
const SHARE_TOLERANCE = 0.2;
// A nap of under 2 hours need not contain Deep or REM.
const MIN_SLEEP_EPOCHS = 240;
// Each offset takes epochs from the other phase too, so both are fitted twice.
const ADJUSTED_PHASES = ['deep', 'rem', 'deep', 'rem'] as const;

function computeExpectedShare(prior: SharePrior, phaseIndex: number, epochCount: number): number {
  const shares = Array.from({ length: epochCount }, (_, index) => {
    const bin = Math.min(Math.floor(index / PRIOR_BIN_EPOCHS), prior.length - 1);
    return prior[bin][phaseIndex];
  });
  return mean(shares);
}

/** The smallest change to a phase's scores that brings its share of sleep within the tolerance. */
function computeOffset(epochScores: EpochScores, prior: SharePrior, phaseIndex: number): number {
  const deficits = epochScores.filter(isAsleep).map((scores) => {
    const otherScores = scores.filter((_, index) => index !== phaseIndex);
    return Math.max(...otherScores) - scores[phaseIndex];
  });
  if (deficits.length < MIN_SLEEP_EPOCHS) return 0;

  const expectedShare = computeExpectedShare(prior, phaseIndex, deficits.length);
  const minOffset = quantile(deficits, expectedShare * (1 - SHARE_TOLERANCE));
  const maxOffset = quantile(deficits, Math.min(expectedShare * (1 + SHARE_TOLERANCE), 1));
  return clamp(0, minOffset, maxOffset);
}

function isAsleep(scores: readonly number[]): boolean {
  return findBestIndex(scores) !== AWAKE_INDEX;
}

/**
 * Motion shows when Deep and REM are likeliest far better than how much of them a night holds.
 * This shifts their scores until their shares are near those expected for that much sleep.
 */
export function applySharePrior(epochScores: EpochScores, prior: SharePrior): EpochScores {
  let adjusted = epochScores;
  for (const phase of ADJUSTED_PHASES) {
    const phaseIndex = PHASES.indexOf(phase);
    const offset = computeOffset(adjusted, prior, phaseIndex);
    const addOffset = (score: number, index: number): number =>
      index === phaseIndex ? score + offset : score;
    adjusted = adjusted.map((scores) => (isAsleep(scores) ? scores.map(addOffset) : scores));
  }
  return adjusted;
}
