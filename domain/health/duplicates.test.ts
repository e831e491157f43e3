import { buildInterval, buildSample } from '@/dev/testing/healthBuilders';

import { isDuplicate, removeDuplicates } from './duplicates';
import { buildSourceNights } from './sourceNights';

test.each([
  ['23:05', true],
  ['23:06', false],
])('an interval from %s duplicates a disjoint one from 23:00: %s', (start, expected) => {
  expect(isDuplicate(buildInterval('23:00', '23:01'), buildInterval(start, '07:00'))).toBe(
    expected,
  );
});

test('nights that only touch are not duplicates', () => {
  expect(isDuplicate(buildInterval('23:00', '03:00'), buildInterval('03:00', '07:00'))).toBe(false);
});

test('keeps the longest of overlapping nights from two sources', () => {
  const nights = buildSourceNights([
    buildSample('asleep', '05:31', '06:14', 'Ring'),
    buildSample('asleep', '00:31', '06:14', 'Watch'),
  ]);

  expect(removeDuplicates(nights)).toMatchObject([{ sourceName: 'Watch', asleepMinutes: 343 }]);
});

test('prefers the night with phases among equally long ones', () => {
  const nights = buildSourceNights([
    buildSample('asleep', '23:00', '07:00', 'Ring'),
    buildSample('light', '23:00', '07:00', 'Watch'),
  ]);

  expect(removeDuplicates(nights)).toMatchObject([{ sourceName: 'Watch' }]);
});
