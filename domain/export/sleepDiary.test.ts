import { buildSegments, buildSleepSession } from '@/dev/testing/builders';

import { buildSleepDiary } from './sleepDiary';

const WAKE_MINUTE = 420;

const buildEntry = (start: string, end: string, timeZone = 'UTC') => ({
  session: buildSleepSession({ start, end, timeZone }),
  segments: [],
});

test('joins sleep phases and leaves a sensor gap blank', () => {
  const session = buildSleepSession();
  const [awake, light, deep, , rem] = buildSegments(
    [
      ['awake', 30],
      ['light', 60],
      ['deep', 30],
      ['light', 120],
      ['rem', 240],
    ],
    session.start,
  );

  const diary = buildSleepDiary([{ session, segments: [awake, light, deep, rem] }], WAKE_MINUTE);

  expect(diary.rows[0].bars).toEqual([
    { state: 'awake', startMinute: 480, endMinute: 510 },
    { state: 'asleep', startMinute: 510, endMinute: 600 },
    { state: 'asleep', startMinute: 720, endMinute: 960 },
  ]);
});

test('gives a missing date an empty row', () => {
  const entries = [
    buildEntry('2025-03-07T23:00Z', '2025-03-08T07:00Z'),
    buildEntry('2025-03-09T23:00Z', '2025-03-10T07:00Z'),
  ];

  expect(buildSleepDiary(entries, WAKE_MINUTE).rows[1]).toEqual({ date: '2025-03-09', bars: [] });
});

test('continues a nap that crosses the right edge on the next row', () => {
  expect(
    buildSleepDiary([buildEntry('2025-03-10T14:30Z', '2025-03-10T15:45Z')], WAKE_MINUTE).rows,
  ).toMatchObject([
    { date: '2025-03-10', bars: [{ startMinute: 1410, endMinute: 1440 }] },
    { date: '2025-03-11', bars: [{ startMinute: 0, endMinute: 45 }] },
  ]);
});

test('centers the daytime sleep of a shift worker', () => {
  expect(
    buildSleepDiary([buildEntry('2025-03-10T08:00Z', '2025-03-10T16:00Z')], 960),
  ).toMatchObject({
    originMinute: 0,
    rows: [{ date: '2025-03-10', bars: [{ startMinute: 480, endMinute: 960 }] }],
  });
});

test('follows the wall clock across a clock change', () => {
  const entry = buildEntry('2024-10-26T21:00Z', '2024-10-27T06:00Z', 'Europe/Berlin');

  expect(buildSleepDiary([entry], WAKE_MINUTE).rows).toMatchObject([
    { date: '2024-10-27', bars: [{ startMinute: 480, endMinute: 960 }] },
  ]);
});
