import { buildSleepDays, repeatNight } from '@/dev/testing/nightSeries';

import { findAssociations } from './associations';

const CAFFEINE_NIGHT = { tags: ['caffeine'], asleepMinutes: 442, qualityScore: 70 };

const compareGroups = (...groups) => findAssociations(buildSleepDays('2025-03-10', groups.flat()));

it('compares tagged nights with the others and reports both counts', () => {
  expect(
    compareGroups(repeatNight(4, CAFFEINE_NIGHT), repeatNight(5, { qualityScore: 80 })),
  ).toEqual([
    {
      factor: { type: 'tag', tag: 'caffeine' },
      withFactor: { nightCount: 4, asleepMinutes: 442, qualityScore: 70 },
      withoutFactor: { nightCount: 5, asleepMinutes: 480, qualityScore: 80 },
      direction: 'shorter',
      differenceMinutes: 38,
    },
  ]);
});

it.each([
  [0, 0],
  [3, 10],
  [10, 3],
])('finds nothing with %i tagged and %i other nights', (taggedCount, otherCount) => {
  expect(compareGroups(repeatNight(taggedCount, CAFFEINE_NIGHT), repeatNight(otherCount))).toEqual(
    [],
  );
});

it('treats a bedtime after midnight as later than one before it', () => {
  expect(compareGroups(repeatNight(4), repeatNight(4, { bedtime: '00:30' }))).toMatchObject([
    {
      factor: { type: 'lateBedtime', afterMinute: 23.75 * 60 },
      direction: 'shorter',
      differenceMinutes: 90,
    },
  ]);
});

it('classifies a difference under 15 minutes as similar', () => {
  expect(
    compareGroups(repeatNight(4), repeatNight(4, { soundTitle: 'Rain', asleepMinutes: 475 })),
  ).toMatchObject([{ factor: { type: 'sound' }, direction: 'similar' }]);
});

it('does not count manual nights as nights without a sound', () => {
  expect(
    compareGroups(repeatNight(4, { source: 'manual' }), repeatNight(4, { soundTitle: 'Rain' })),
  ).toEqual([]);
});

it('counts an imported night as untagged only after a check-in', () => {
  expect(
    compareGroups(
      repeatNight(9, { source: 'healthStore' }),
      repeatNight(4, { source: 'healthStore', mood: 3 }),
      repeatNight(4, CAFFEINE_NIGHT),
    ),
  ).toMatchObject([{ withoutFactor: { nightCount: 4 } }]);
});
