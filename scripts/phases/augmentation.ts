import { sampleWithReplacement } from 'simple-statistics';

import type { LabelledNight } from './dataset';
import type { RandomSource } from './random';
import { addSensorNoise } from './sensorNoise';

const AUGMENTATIONS = [
  { sigmaMg: 0, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 1 },
  { sigmaMg: 0, samplesPerEpoch: 300, maxDelayEpochs: 240, stride: 8 },
  { sigmaMg: 2, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 4 },
  { sigmaMg: 5, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 6 },
  { sigmaMg: 10, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 5 },
  { sigmaMg: 15, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 6 },
  { sigmaMg: 30, samplesPerEpoch: 300, maxDelayEpochs: 0, stride: 8 },
  // Hides nearly all movement, so that the networks learn not to read a missing signal as Deep.
  { sigmaMg: 60, samplesPerEpoch: 50, maxDelayEpochs: 0, stride: 8 },
];

export interface AugmentedNight extends LabelledNight {
  /** Every `stride`-th epoch becomes a training example. */
  stride: number;
}

/** Laboratory nights start at lights out, but a user may lie awake for hours after starting. */
function delaySleep(night: LabelledNight, epochCount: number, random: RandomSource): LabelledNight {
  const awakeEpochs = night.epochs.filter((_, index) => night.labels[index] === 'awake');
  const prefix = sampleWithReplacement(awakeEpochs, epochCount, random);
  return {
    ...night,
    epochs: [...prefix, ...night.epochs],
    // The prefix is unlabelled to keep the dataset's share of Awake.
    labels: [...prefix.map(() => null), ...night.labels],
  };
}

/** Returns the night itself and copies with a weaker signal or a later sleep onset. */
export function augmentNight(night: LabelledNight, random: RandomSource): AugmentedNight[] {
  return AUGMENTATIONS.map(({ maxDelayEpochs, stride, ...noise }) => {
    const delayed = delaySleep(night, Math.round(random() * maxDelayEpochs), random);
    return { ...delayed, epochs: addSensorNoise(delayed.epochs, noise, random), stride };
  });
}
