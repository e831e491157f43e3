import { max, sumSimple } from 'simple-statistics';

export interface DenseLayer {
  /** One row for each output. */
  weights: number[][];
  biases: number[];
}

/** A perceptron with one hidden ReLU layer. Its outputs are in the order of `PHASES`. */
export interface Network {
  featureMeans: number[];
  featureScales: number[];
  hidden: DenseLayer;
  output: DenseLayer;
}

export interface Activations {
  inputs: number[];
  hidden: number[];
  logits: number[];
}

function applyLayer({ weights, biases }: DenseLayer, inputs: readonly number[]): number[] {
  const inputCount = inputs.length;
  return weights.map((row, unit) => {
    let total = biases[unit];
    for (let index = 0; index < inputCount; index += 1) total += row[index] * inputs[index];
    return total;
  });
}

export function runNetwork(network: Network, features: readonly number[]): Activations {
  const { featureMeans, featureScales } = network;
  if (features.length !== featureMeans.length) {
    throw new Error(
      `The weights expect ${featureMeans.length} features but received ${features.length}; run train:phases`,
    );
  }
  const inputs = features.map(
    (value, index) => (value - featureMeans[index]) / featureScales[index],
  );
  const hidden = applyLayer(network.hidden, inputs).map((value) => Math.max(value, 0));
  return { inputs, hidden, logits: applyLayer(network.output, hidden) };
}

export function computeSoftmax(logits: readonly number[]): number[] {
  const maxLogit = max(logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = sumSimple(exponentials);
  return exponentials.map((value) => value / total);
}
