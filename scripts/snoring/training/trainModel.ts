import { mean, standardDeviation } from 'simple-statistics';

import { createRandom, type Random } from '@/dev/signals/audio/random';
import {
  computeActivations,
  computeLogit,
  computeSigmoid,
  type FeatureScaling,
  type Network,
  type SnoreModel,
  standardizeFeatures,
} from '@/domain/snoring/detector/snoreClassifier';

import type { Example } from './examples';

const SEED = 0;
const HIDDEN_UNIT_COUNT = 16;
const STEP_COUNT = 400_000;
const INITIAL_LEARNING_RATE = 0.005;
const WEIGHT_DECAY = 0.005;
const INITIAL_WEIGHT_RANGE = 0.15;

function computeScaling(examples: Example[]): FeatureScaling {
  const columns = examples[0].features.map((_, index) =>
    examples.map(({ features }) => features[index]),
  );
  return {
    featureMeans: columns.map((column) => mean(column)),
    featureDeviations: columns.map((column) => standardDeviation(column)),
  };
}

function initializeNetwork(inputCount: number, random: Random): Network {
  const drawWeights = (length: number): number[] =>
    Array.from({ length }, () => random.drawUniform(-INITIAL_WEIGHT_RANGE, INITIAL_WEIGHT_RANGE));
  return {
    hiddenWeights: Array.from({ length: HIDDEN_UNIT_COUNT }, () => drawWeights(inputCount)),
    hiddenBiases: drawWeights(HIDDEN_UNIT_COUNT),
    outputWeights: drawWeights(HIDDEN_UNIT_COUNT),
    outputBias: 0,
  };
}

function updateWeights(
  weights: number[],
  inputs: number[],
  error: number,
  learningRate: number,
): void {
  for (let index = 0; index < weights.length; index++) {
    weights[index] -= learningRate * (error * inputs[index] + WEIGHT_DECAY * weights[index]);
  }
}

/** One step of stochastic gradient descent on the cross-entropy loss. */
function updateNetwork(
  network: Network,
  inputs: number[],
  isSnore: boolean,
  learningRate: number,
): void {
  const activations = computeActivations(network, inputs);
  const error = computeSigmoid(computeLogit(network, activations)) - Number(isSnore);
  activations.forEach((activation, unit) => {
    if (activation === 0) return;
    const unitError = error * network.outputWeights[unit];
    updateWeights(network.hiddenWeights[unit], inputs, unitError, learningRate);
    network.hiddenBiases[unit] -= learningRate * unitError;
  });
  updateWeights(network.outputWeights, activations, error, learningRate);
  network.outputBias -= learningRate * error;
}

function trainNetwork(examples: Example[], random: Random): Network {
  const network = initializeNetwork(examples[0].features.length, random);
  for (let step = 0; step < STEP_COUNT; step++) {
    const { features, isSnore } = random.drawItem(examples);
    updateNetwork(network, features, isSnore, INITIAL_LEARNING_RATE * (1 - step / STEP_COUNT));
  }
  return network;
}

/** Deterministic: the same examples give the same model. */
export function trainModel(examples: Example[]): SnoreModel {
  const scaling = computeScaling(examples);
  const standardized = examples.map((example) => ({
    ...example,
    features: standardizeFeatures(example.features, scaling),
  }));
  return { ...scaling, ...trainNetwork(standardized, createRandom(SEED)) };
}
