import { mean, sampleWithReplacement, standardDeviation } from 'simple-statistics';

import { computeSoftmax, runNetwork, type DenseLayer, type Network } from '@/domain/phases/network';
import { PHASES } from '@/types/epoch';

import { createRandomSource, drawNormalValues, type RandomSource } from './random';

const SEED = 1;
const HIDDEN_UNIT_COUNT = 24;
const DEFAULT_STEP_COUNT = 800;
const BATCH_SIZE = 256;
const INITIAL_LEARNING_RATE = 0.08;
const INITIAL_WEIGHT_GAIN = 0.5;
const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.014;
const SCALING_SAMPLE_SIZE = 4096;
const MIN_FEATURE_SCALE = 0.001;

export interface Example {
  features: number[];
  phaseIndex: number;
}

interface LayerOptimizer {
  /** Adds one example's gradient, given the loss derivative at each output. */
  addGradient(inputs: readonly number[], errors: readonly number[]): void;
  applyStep(learningRate: number): void;
}

function createLayer(inputCount: number, outputCount: number, random: RandomSource): DenseLayer {
  const sigma = INITIAL_WEIGHT_GAIN / Math.sqrt(inputCount);
  const biases = Array.from({ length: outputCount }, () => 0);
  return { weights: biases.map(() => drawNormalValues(random, inputCount, sigma)), biases };
}

/** Gradient descent with momentum and weight decay; updates the layer in place. */
function createOptimizer({ weights, biases }: DenseLayer): LayerOptimizer {
  const weightVelocities = weights.map((row) => new Float64Array(row.length));
  const biasVelocities = new Float64Array(biases.length);
  return {
    addGradient(inputs, errors) {
      errors.forEach((error, unit) => {
        if (error === 0) return;
        const velocities = weightVelocities[unit];
        for (let index = 0; index < inputs.length; index += 1) {
          velocities[index] += error * inputs[index];
        }
        biasVelocities[unit] += error;
      });
    },
    applyStep(learningRate) {
      weights.forEach((row, unit) => {
        const velocities = weightVelocities[unit];
        for (let index = 0; index < row.length; index += 1) {
          velocities[index] += WEIGHT_DECAY * row[index];
          row[index] -= learningRate * velocities[index];
          velocities[index] *= MOMENTUM;
        }
        biases[unit] -= learningRate * biasVelocities[unit];
        biasVelocities[unit] *= MOMENTUM;
      });
    },
  };
}

function initializeNetwork(examples: Example[], random: RandomSource): Network {
  const sample = sampleWithReplacement(examples, SCALING_SAMPLE_SIZE, random);
  const columns = sample[0].features.map((_, index) =>
    sample.map(({ features }) => features[index]),
  );
  return {
    featureMeans: columns.map((column) => mean(column)),
    featureScales: columns.map((column) => Math.max(standardDeviation(column), MIN_FEATURE_SCALE)),
    hidden: createLayer(columns.length, HIDDEN_UNIT_COUNT, random),
    output: createLayer(HIDDEN_UNIT_COUNT, PHASES.length, random),
  };
}

/** Minimizes cross-entropy. The same examples always give the same network. */
export function trainNetwork(examples: Example[], stepCount = DEFAULT_STEP_COUNT): Network {
  const random = createRandomSource(SEED);
  const network = initializeNetwork(examples, random);
  const hiddenOptimizer = createOptimizer(network.hidden);
  const outputOptimizer = createOptimizer(network.output);

  function backpropagateExample({ features, phaseIndex }: Example): void {
    const { inputs, hidden, logits } = runNetwork(network, features);
    const outputErrors = computeSoftmax(logits).map(
      (probability, index) => (probability - Number(index === phaseIndex)) / BATCH_SIZE,
    );
    const hiddenErrors = hidden.map((activation, unit) => {
      if (activation === 0) return 0;
      return network.output.weights.reduce(
        (total, row, index) => total + row[unit] * outputErrors[index],
        0,
      );
    });
    outputOptimizer.addGradient(hidden, outputErrors);
    hiddenOptimizer.addGradient(inputs, hiddenErrors);
  }

  for (let step = 0; step < stepCount; step += 1) {
    sampleWithReplacement(examples, BATCH_SIZE, random).forEach(backpropagateExample);
    const learningRate = INITIAL_LEARNING_RATE * (1 - step / stepCount);
    hiddenOptimizer.applyStep(learningRate);
    outputOptimizer.applyStep(learningRate);
  }
  return network;
}
