import { buildInterval, buildSample } from '@/dev/testing/healthBuilders';

import { buildSourceNights } from './sourceNights';

test('joins overlapping samples of one source into one night of 343 minutes', () => {
  const nights = buildSourceNights([
    buildSample('asleep', '00:31', '06:14'),
    buildSample('asleep', '05:31', '06:14'),
  ]);

  expect(nights).toMatchObject([{ asleepMinutes: 343 }]);
});

test('gives overlapping time to the more specific phase', () => {
  const nights = buildSourceNights([
    buildSample('inBed', '23:00', '07:00'),
    buildSample('light', '23:30', '06:30'),
    buildSample('deep', '01:00', '02:00'),
    buildSample('rem', '05:00', '06:00'),
  ]);

  expect(nights).toMatchObject([
    {
      inBedMinutes: 480,
      asleepMinutes: 420,
      efficiency: 87.5,
      sleepLatencyMinutes: 30,
      phaseMinutes: { awake: 0, light: 300, deep: 60, rem: 60 },
    },
  ]);
});

test('leaves null what a source with only sleep times did not measure', () => {
  expect(buildSourceNights([buildSample('asleep', '23:00', '07:00')])).toMatchObject([
    {
      segments: [],
      phaseMinutes: null,
      efficiency: null,
      awakeningCount: null,
      sleepLatencyMinutes: null,
    },
  ]);
});

test('counts awakenings without inventing phases', () => {
  const nights = buildSourceNights([
    buildSample('asleep', '23:00', '07:00'),
    buildSample('awake', '03:00', '03:20'),
  ]);

  expect(nights).toMatchObject([
    { asleepMinutes: 460, awakeningCount: 1, phaseMinutes: null, segments: [] },
  ]);
});

test('counts sleep of unknown phase as sleep but not as a phase', () => {
  const nights = buildSourceNights([
    buildSample('asleep', '23:00', '01:00'),
    buildSample('deep', '01:00', '02:00'),
  ]);

  expect(nights).toMatchObject([
    { asleepMinutes: 180, segments: [{ ...buildInterval('01:00', '02:00'), phase: 'deep' }] },
  ]);
});

test.each([
  ['02:59', [421]],
  ['03:00', [180, 240]],
])(
  'splits sleep that pauses at 02:00 and resumes at %s into %j minutes',
  (resumeTime, expected) => {
    const nights = buildSourceNights([
      buildSample('asleep', '23:00', '02:00'),
      buildSample('asleep', resumeTime, '07:00'),
    ]);

    expect(nights.map((night) => night.asleepMinutes)).toEqual(expected);
  },
);

test.each([
  ['only time in bed', buildSample('inBed', '23:00', '07:00')],
  ['19 minutes of sleep', buildSample('asleep', '23:00', '23:19')],
  ['a reversed sample', buildSample('asleep', '07:00', '23:00')],
  [
    'a sample of several days',
    { ...buildSample('asleep', '23:00', '07:00'), start: Date.parse('2025-03-01') },
  ],
])('builds no night from %s', (_, sample) => {
  expect(buildSourceNights([sample])).toEqual([]);
});
