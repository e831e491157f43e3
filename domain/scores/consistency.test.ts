import { computeConsistencyScore } from './consistency';
import { toMinuteOfDay } from '../time/timeOfDay';

const scoreBedtimes = (bedtimes) => computeConsistencyScore(bedtimes.map(toMinuteOfDay));

it('is 100 minus the deviation of the bedtimes', () => {
  expect(scoreBedtimes(['22:57', '23:29', '23:57', '00:07', '00:14', '00:56', '01:07'])).toBe(58);
});

it('ignores nights before the last seven', () => {
  expect(scoreBedtimes(['04:00', ...Array(7).fill('23:00')])).toBe(100);
});

it('is floored at 0', () => {
  expect(scoreBedtimes(['20:00', '04:00'])).toBe(0);
});
