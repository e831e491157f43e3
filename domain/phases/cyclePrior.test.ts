import { buildEpochs, buildSleep } from '@/dev/testing/phaseBuilders';

import { createCycleTermTracker } from './cyclePrior';
import { observeNight } from './observations';

const computeTerms = (epochs) => observeNight(epochs).map(createCycleTermTracker(0));

it('follows the REM cycle from sleep onset when no movement is sensed', () => {
  const terms = computeTerms(buildEpochs(480));

  expect([terms[9], terms[209], terms[309], terms[409]]).toEqual([0, 0.8, -0.8, 0.8]);
});

it('has no effect after the first hour when movement is sensed every half hour', () => {
  expect(Math.max(...computeTerms(buildSleep(4, 20)).slice(120).map(Math.abs))).toBe(0);
});
