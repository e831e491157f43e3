import { findBestIndex } from './phaseScores';
import { applySharePrior } from './sharePrior';

const PRIOR = [[0, 0.25, 0.5, 0.25]];

/** Scores in which REM rises and Deep falls through the night. */
function buildScores(epochCount, lightScore) {
  return Array.from({ length: epochCount }, (_, index) => [
    -1,
    index / epochCount,
    lightScore,
    1 - index / epochCount,
  ]);
}

function computePercentages(epochScores) {
  const bestIndexes = epochScores.map(findBestIndex);
  return [0, 1, 2, 3].map((phaseIndex) =>
    Math.round(
      (100 * bestIndexes.filter((index) => index === phaseIndex).length) / bestIndexes.length,
    ),
  );
}

it('raises Deep and REM to their lower bounds in a night that is all Light', () => {
  expect(computePercentages(applySharePrior(buildScores(960, 2), PRIOR))).toEqual([0, 20, 60, 20]);
});

it('lowers Deep and REM to their upper bounds', () => {
  expect(computePercentages(applySharePrior(buildScores(960, 0.55), PRIOR))).toEqual([
    0, 30, 40, 30,
  ]);
});

it('leaves shares within the bounds unchanged', () => {
  expect(computePercentages(applySharePrior(buildScores(960, 0.78), PRIOR))).toEqual([
    0, 22, 56, 22,
  ]);
});

it('leaves a one-hour nap unchanged', () => {
  expect(computePercentages(applySharePrior(buildScores(120, 2), PRIOR))).toEqual([0, 0, 100, 0]);
});
