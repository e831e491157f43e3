import {
  computeCircularDeviation,
  computeCircularMean,
  toMinuteOfDay,
  toTimeOfDay,
} from './timeOfDay';

it('averages bedtimes on both sides of midnight', () => {
  const bedtimes = ['22:57', '23:29', '23:57', '00:07', '00:14', '00:56', '01:07'];

  expect(toTimeOfDay(computeCircularMean(bedtimes.map(toMinuteOfDay)))).toBe('00:07');
});

it.each([
  ['23:50', '00:10'],
  ['11:50', '12:10'],
])('measures a deviation of 10 minutes for %s and %s', (first, second) => {
  expect(computeCircularDeviation([first, second].map(toMinuteOfDay))).toBeCloseTo(10);
});

it('wraps a negative minute to the evening before', () => {
  expect(toTimeOfDay(-45)).toBe('23:15');
});
