import { PHASES, type Phase } from '@/types/epoch';

import { findBestIndex } from './phaseScores';

/** Viterbi search for the phases with the highest total score, less a penalty for each change. */
export function decodePhases(
  epochScores: readonly (readonly number[])[],
  switchPenalty: number,
): Phase[] {
  let totals = PHASES.map(() => 0);
  const backPointers = epochScores.map((scores) => {
    const bestIndex = findBestIndex(totals);
    const switchedTotal = totals[bestIndex] - switchPenalty;
    const pointers = totals.map((total, index) => (total >= switchedTotal ? index : bestIndex));
    totals = totals.map((total, index) => Math.max(total, switchedTotal) + scores[index]);
    return pointers;
  });

  const phases: Phase[] = [];
  let phaseIndex = findBestIndex(totals);
  for (const pointers of backPointers.reverse()) {
    phases.push(PHASES[phaseIndex]);
    phaseIndex = pointers[phaseIndex];
  }
  return phases.reverse();
}
