import { buildSegments } from '@/dev/testing/builders';

import { countAwakeningsAfterNoise, findNoisyPeriods } from './roomNoise';

function buildEpochs(noiseSeconds) {
  return noiseSeconds.map((noiseSec, index) => ({
    start: index * 30_000,
    motion: null,
    sound: { levelDb: 35, snoreSec: 0, noiseSec, usableSec: 30 },
  }));
}

it('joins noisy epochs up to 2 minutes apart', () => {
  expect(findNoisyPeriods(buildEpochs([9, 0, 0, 0, 0, 9, 0, 0, 0, 0, 0, 9]))).toEqual([
    { start: 0, end: 180_000 },
    { start: 330_000, end: 360_000 },
  ]);
});

it('ignores a brief sound', () => {
  expect(findNoisyPeriods(buildEpochs([4]))).toEqual([]);
});

it('counts only the awakenings that closely follow noise', () => {
  const segments = buildSegments([
    ['light', 10],
    ['awake', 5],
    ['light', 30],
    ['awake', 5],
    ['light', 10],
  ]);

  expect(countAwakeningsAfterNoise(segments, [{ start: 8 * 60_000, end: 9 * 60_000 }])).toBe(1);
});
