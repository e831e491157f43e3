import { computeMotionStatistics } from './motionStatistics';

it('returns null for 99 samples', () => {
  expect(computeMotionStatistics(Array(99).fill(1000))).toBeNull();
});

it.each([930, 1080])(
  'measures movement regardless of a resting magnitude of %d mg',
  (restingMg) => {
    const magnitudesMg = Array.from({ length: 100 }, (_, index) => restingMg + (index % 2) * 4);

    expect(computeMotionStatistics(magnitudesMg)).toEqual({
      standardDeviationMg: 2,
      meanAbsoluteDeltaMg: 4,
      maxAbsoluteDeltaMg: 4,
    });
  },
);

it('separates a single spike from the mean', () => {
  const magnitudesMg = [...Array(50).fill(1000), 950, ...Array(50).fill(1000)];

  expect(computeMotionStatistics(magnitudesMg)).toMatchObject({
    meanAbsoluteDeltaMg: 1,
    maxAbsoluteDeltaMg: 50,
  });
});
