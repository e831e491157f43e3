import { type Candidate, createFeatureExtractor } from './features/candidateFeatures';

/** A perceptron with one hidden layer of rectified linear units. */
export interface Network {
  hiddenWeights: number[][];
  hiddenBiases: number[];
  outputWeights: number[];
  outputBias: number;
}

export interface FeatureScaling {
  featureMeans: number[];
  featureDeviations: number[];
}

export type SnoreModel = FeatureScaling & Network;

/** Returns the probability that a candidate is a snore. */
export type SnoreClassifier = (candidate: Candidate) => number;

/** Keeps one feature far outside the training range from deciding the result. */
const MAX_Z_SCORE = 4;

export function standardizeFeatures(features: number[], scaling: FeatureScaling): number[] {
  return features.map((value, index) => {
    const zScore = (value - scaling.featureMeans[index]) / scaling.featureDeviations[index];
    return Math.max(-MAX_Z_SCORE, Math.min(MAX_Z_SCORE, zScore));
  });
}

function computeDotProduct(left: number[], right: number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

export function computeActivations(network: Network, inputs: number[]): number[] {
  return network.hiddenWeights.map((weights, unit) =>
    Math.max(0, computeDotProduct(weights, inputs) + network.hiddenBiases[unit]),
  );
}

export function computeLogit(network: Network, activations: number[]): number {
  return computeDotProduct(network.outputWeights, activations) + network.outputBias;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function predictProbability(model: SnoreModel, features: number[]): number {
  const inputs = standardizeFeatures(features, model);
  return computeSigmoid(computeLogit(model, computeActivations(model, inputs)));
}

export function createSnoreClassifier(model: SnoreModel): SnoreClassifier {
  const extractFeatures = createFeatureExtractor();
  return (candidate) => predictProbability(model, extractFeatures(candidate));
}
