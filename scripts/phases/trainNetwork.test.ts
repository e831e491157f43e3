import { runNetwork } from '@/domain/phases/network';
import { findBestIndex } from '@/domain/phases/phaseScores';

import { trainNetwork } from './trainNetwork';

const STEP_COUNT = 100;
const XOR_EXAMPLES = [
  { features: [0, 0], phaseIndex: 1 },
  { features: [0, 1], phaseIndex: 3 },
  { features: [1, 0], phaseIndex: 3 },
  { features: [1, 1], phaseIndex: 1 },
];

it('learns classes that are not linearly separable', () => {
  const network = trainNetwork(XOR_EXAMPLES, STEP_COUNT);

  const predicted = XOR_EXAMPLES.map(({ features }) =>
    findBestIndex(runNetwork(network, features).logits),
  );

  expect(predicted).toEqual([1, 3, 3, 1]);
});

it('returns identical weights for identical examples', () => {
  expect(trainNetwork(XOR_EXAMPLES, STEP_COUNT)).toEqual(trainNetwork(XOR_EXAMPLES, STEP_COUNT));
});
