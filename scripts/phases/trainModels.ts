import { createLiveFeatureExtractor, extractFinalFeatures } from '@/domain/phases/features';
import type { FinalPhaseModel } from '@/domain/phases/finalClassifier';
import { createLiveObserver, observeNight, type Observation } from '@/domain/phases/observations';
import type { PhaseModel } from '@/domain/phases/phaseScores';
import { PHASES, type EpochSignals } from '@/types/epoch';

import { augmentNight } from './augmentation';
import type { LabelledNight } from './dataset';
import { computePhaseShares } from './metrics';
import { fitRemLatency, fitSharePrior } from './priors';
import { createRandomSource } from './random';
import { trainNetwork, type Example } from './trainNetwork';

const AUGMENTATION_SEED = 2;

export interface TrainingNight extends LabelledNight {
  liveExamples: Example[];
  finalExamples: Example[];
}

export interface PhaseModels {
  live: PhaseModel;
  final: FinalPhaseModel;
}

type Labels = LabelledNight['labels'];

function attachLabels(
  observations: Observation[],
  features: number[][],
  labels: Labels,
): Example[] {
  return observations.flatMap(({ epochIndex }, index) => {
    const label = labels[epochIndex];
    return label ? [{ features: features[index], phaseIndex: PHASES.indexOf(label) }] : [];
  });
}

function buildLiveExamples(epochs: EpochSignals[], labels: Labels): Example[] {
  const observeEpoch = createLiveObserver();
  const observations = epochs.flatMap(({ motion }, index) =>
    motion ? [observeEpoch(index, motion)] : [],
  );
  return attachLabels(observations, observations.map(createLiveFeatureExtractor()), labels);
}

function buildFinalExamples(epochs: EpochSignals[], labels: Labels): Example[] {
  const observations = observeNight(epochs);
  return attachLabels(observations, extractFinalFeatures(observations), labels);
}

/** Examples use no other night's data, so cross-validation folds can share this work. */
export function prepareNights(nights: readonly LabelledNight[]): TrainingNight[] {
  const random = createRandomSource(AUGMENTATION_SEED);
  return nights.map((night) => {
    const copies = augmentNight(night, random);
    const collectExamples = (buildExamples: typeof buildLiveExamples): Example[] =>
      copies.flatMap(({ epochs, labels, stride }) =>
        buildExamples(epochs, labels).filter((_, index) => index % stride === 0),
      );
    return {
      ...night,
      liveExamples: collectExamples(buildLiveExamples),
      finalExamples: collectExamples(buildFinalExamples),
    };
  });
}

export function trainModels(nights: readonly TrainingNight[]): PhaseModels {
  const phaseShares = computePhaseShares(nights.flatMap(({ labels }) => labels));
  const missingPhases = PHASES.filter((_, index) => phaseShares[index] === 0);
  if (missingPhases.length > 0) {
    throw new Error(`The training nights have no epoch with stage ${missingPhases.join(', ')}`);
  }
  const remLatencyEpochs = fitRemLatency(nights);
  return {
    live: {
      phaseShares,
      remLatencyEpochs,
      network: trainNetwork(nights.flatMap((night) => night.liveExamples)),
    },
    final: {
      phaseShares,
      remLatencyEpochs,
      sharePrior: fitSharePrior(nights),
      network: trainNetwork(nights.flatMap((night) => night.finalExamples)),
    },
  };
}
