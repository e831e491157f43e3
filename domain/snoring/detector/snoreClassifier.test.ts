import { predictProbability } from './snoreClassifier';

const network = {
  hiddenWeights: [[1], [-1]],
  hiddenBiases: [0, 0],
  outputWeights: [1, 5],
  outputBias: 0,
};
const model = {
  featureMeans: [10],
  featureDeviations: [2],
  networks: [network, { ...network, outputBias: -2 }],
};

it('averages the logits of the networks', () => {
  expect(predictProbability(model, [12])).toBe(0.5);
});

it('limits a feature to 4 standard deviations', () => {
  expect(predictProbability(model, [1000])).toBeCloseTo(0.9526, 4);
});
