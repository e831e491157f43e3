import { max, mean, min } from 'simple-statistics';

const REPETITION_WINDOW_SEC = 60;

/** A candidate that the classifier accepted. */
export interface Snore {
  startSec: number;
  endSec: number;
  peakDb: number;
  probability: number;
  /** Position among all candidates, rejected ones included. */
  candidateIndex: number;
  /** The usable audio within 6 dB of the baseline that this snore ended, if any. */
  precedingQuiet: { startSec: number; durationSec: number } | null;
}

export interface ConfirmationRule {
  /** A candidate below this probability is rejected. */
  minProbability: number;
  /** The other fields apply to the snores that start a run. */
  snoreCount: number;
  minMeanProbability: number;
  /** Nobody asleep breathes faster; alarms, barks and syllables repeat faster. */
  minMeanIntervalSec: number;
  /** The longest interval divided by the shortest. */
  maxIntervalRatio: number;
  /** Speech and television yield many candidates, a few of which resemble snores by chance. */
  minAcceptedShare: number;
}

export const ROOM_RULE: ConfirmationRule = {
  minProbability: 0.25,
  snoreCount: 3,
  minMeanProbability: 0.4,
  minMeanIntervalSec: 1.5,
  maxIntervalRatio: Infinity,
  minAcceptedShare: 1 / 3,
};

/** Stricter, because the app's own audio must not start a run in a whole night of playback. */
export const PLAYBACK_RULE: ConfirmationRule = {
  minProbability: 0.6,
  snoreCount: 6,
  minMeanProbability: 0.8,
  minMeanIntervalSec: 2.5,
  maxIntervalRatio: 1.6,
  minAcceptedShare: 0.5,
};

export interface SnoreConfirmer {
  /** Returns the snores that this one confirms, oldest first, itself included. */
  addSnore(snore: Snore): Snore[];
  /** True if a snore that starts at `timeSec` would extend the current run. */
  isRunActive(timeSec: number): boolean;
}

function canStartRun(snores: Snore[], rule: ConfirmationRule): boolean {
  if (snores.length < rule.snoreCount) return false;
  const first = snores[0];
  const last = snores[snores.length - 1];
  const intervalsSec = snores
    .slice(1)
    .map((snore, index) => snore.startSec - snores[index].startSec);
  return (
    mean(snores.map((snore) => snore.probability)) >= rule.minMeanProbability &&
    mean(intervalsSec) >= rule.minMeanIntervalSec &&
    max(intervalsSec) / min(intervalsSec) <= rule.maxIntervalRatio &&
    snores.length / (last.candidateIndex - first.candidateIndex + 1) >= rule.minAcceptedShare
  );
}

/** Applies the repetition rule: a snore counts once it is one of 3 or more within 60 s. */
export function createSnoreConfirmer(rule: ConfirmationRule): SnoreConfirmer {
  let recentSnores: Snore[] = [];
  let confirmedUntilSec = -Infinity;

  function isRunActive(timeSec: number): boolean {
    const count = recentSnores.length;
    return (
      count >= 2 &&
      recentSnores[count - 1].endSec === confirmedUntilSec &&
      timeSec - recentSnores[count - 2].startSec <= REPETITION_WINDOW_SEC
    );
  }

  function addSnore(snore: Snore): Snore[] {
    const extendsRun = isRunActive(snore.startSec);
    recentSnores = [...recentSnores, snore].filter(
      ({ startSec }) => snore.startSec - startSec <= REPETITION_WINDOW_SEC,
    );
    if (!extendsRun && !canStartRun(recentSnores.slice(-rule.snoreCount), rule)) return [];
    const confirmedSnores = recentSnores.filter(({ endSec }) => endSec > confirmedUntilSec);
    confirmedUntilSec = snore.endSec;
    return confirmedSnores;
  }

  return { addSnore, isRunActive };
}
