import { buildEpochs, buildGaps } from '@/dev/testing/phaseBuilders';

import { observeNight } from './observations';
import { createStillnessTracker } from './stillness';

const getLastStillness = (epochs) => observeNight(epochs).map(createStillnessTracker()).at(-1);

it('ends every still interval at a long gap', () => {
  const stillness = getLastStillness([...buildEpochs(60), ...buildGaps(240), ...buildEpochs(1)]);

  expect(stillness.durations).toEqual([0, 0, 0, 0, 0]);
});

it('counts no rest during a short gap', () => {
  const stillness = getLastStillness([...buildEpochs(19), ...buildGaps(10), ...buildEpochs(2)]);

  expect(stillness.restEpochCount).toBe(2);
});

it('starts sleep onset after five minutes without a body movement', () => {
  const stillness = getLastStillness([
    ...buildEpochs(9),
    ...buildEpochs(1, 20),
    ...buildEpochs(14),
  ]);

  expect(stillness.epochsSinceOnset).toBe(4);
});
