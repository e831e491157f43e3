import { mean, sum } from 'simple-statistics';

import { EPOCH_SEC, PHASES, type Phase } from '@/types/epoch';

type Hypnogram = readonly (Phase | null)[];

export interface ScoredNight {
  expected: Hypnogram;
  predicted: Hypnogram;
}

export interface Metrics {
  kappa: number;
  sleepWakeKappa: number;
  /** Mean absolute error of each night's time asleep. */
  sleepTimeErrorMin: number;
  transitionsPerNight: number;
}

interface LabelPair<Label> {
  expected: Label;
  predicted: Label;
}

function computeShare<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / items.length;
}

/** Each phase's share of the epochs that have one, in the order of `PHASES`. */
export function computePhaseShares(hypnogram: Hypnogram): number[] {
  const phases = hypnogram.filter((phase) => phase !== null);
  return PHASES.map((phase) => computeShare(phases, (other) => other === phase));
}

function computeKappa<Label>(pairs: readonly LabelPair<Label>[]): number {
  const labels = [...new Set(pairs.map(({ expected }) => expected))];
  const agreement = computeShare(pairs, ({ expected, predicted }) => expected === predicted);
  const chanceAgreement = sum(
    labels.map(
      (label) =>
        computeShare(pairs, ({ expected }) => expected === label) *
        computeShare(pairs, ({ predicted }) => predicted === label),
    ),
  );
  return (agreement - chanceAgreement) / (1 - chanceAgreement);
}

function pairLabels(night: ScoredNight): LabelPair<Phase>[] {
  return night.expected.flatMap((expected, index) => {
    const predicted = night.predicted[index];
    return expected && predicted ? [{ expected, predicted }] : [];
  });
}

function convertToAsleep({ expected, predicted }: LabelPair<Phase>): LabelPair<boolean> {
  return { expected: expected !== 'awake', predicted: predicted !== 'awake' };
}

function computeSleepTimeErrorMin(pairs: readonly LabelPair<Phase>[]): number {
  const errors = pairs
    .map(convertToAsleep)
    .map(({ expected, predicted }) => Number(predicted) - Number(expected));
  return (Math.abs(sum(errors)) * EPOCH_SEC) / 60;
}

function countTransitions(hypnogram: Hypnogram): number {
  const phases = hypnogram.filter((phase) => phase !== null);
  return phases.filter((phase, index) => index > 0 && phase !== phases[index - 1]).length;
}

/** Kappa pools the epochs of all nights that have both a label and a prediction. */
export function computeMetrics(nights: readonly ScoredNight[]): Metrics {
  const pairsByNight = nights.map(pairLabels);
  const pairs = pairsByNight.flat();
  return {
    kappa: computeKappa(pairs),
    sleepWakeKappa: computeKappa(pairs.map(convertToAsleep)),
    sleepTimeErrorMin: mean(pairsByNight.map(computeSleepTimeErrorMin)),
    transitionsPerNight: mean(nights.map(({ predicted }) => countTransitions(predicted))),
  };
}
