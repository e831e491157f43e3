import { median } from 'simple-statistics';

import { PRIOR_BIN_EPOCHS, type SharePrior } from '@/domain/phases/sharePrior';
import type { Phase } from '@/types/epoch';

import type { LabelledNight } from './dataset';
import { computePhaseShares } from './metrics';

// The last bin pools all sleep after 5.5 hours, so that it holds for nights of any length.
const PRIOR_BIN_COUNT = 12;

function isAsleep(label: Phase | null): label is Exclude<Phase, 'awake'> {
  return label !== null && label !== 'awake';
}

export function fitSharePrior(nights: readonly LabelledNight[]): SharePrior {
  const bins: Phase[][] = [];
  for (const { labels } of nights) {
    const sleepLabels = labels.filter(isAsleep);
    sleepLabels.forEach((label, index) => {
      const bin = Math.min(Math.floor(index / PRIOR_BIN_EPOCHS), PRIOR_BIN_COUNT - 1);
      bins[bin] ??= [];
      bins[bin].push(label);
    });
  }
  return bins.map(computePhaseShares);
}

/** The median time from sleep onset to the first REM epoch, over the nights that have one. */
export function fitRemLatency(nights: readonly LabelledNight[]): number {
  const latenciesEpochs = nights
    .filter(({ labels }) => labels.includes('rem'))
    .map(({ labels }) => labels.indexOf('rem') - labels.findIndex(isAsleep));
  return median(latenciesEpochs);
}
