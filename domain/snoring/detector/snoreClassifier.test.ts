import { predictProbability } from './snoreClassifier';

const model = {
  featureMeans: [10],
  featureDeviations: [2],
  hiddenWeights: [[1], [-1]],
  hiddenBiases: [0, 0],
  outputWeights: [1, 5],
  outputBias: -1,
};

it('ignores hidden units with a negative input', () => {
  expect(predictProbability(model, [12])).toBe(0.5);
});

it('limits a feature to 4 standard deviations', () => {
  expect(predictProbability(model, [1000])).toBeCloseTo(0.9526, 4);
});
