import { computeSoundTerm } from './phaseScores';

it.each([
  { noiseSec: 2, snoreSec: 0, expected: 0 },
  { noiseSec: 9, snoreSec: 0, expected: 0.5 },
  { noiseSec: 30, snoreSec: 0, expected: 1 },
  { noiseSec: 0, snoreSec: 30, expected: -1 },
])(
  'adds $expected to the Awake logit for $noiseSec s of noise and $snoreSec s of snoring',
  ({ expected, ...sound }) => {
    expect(computeSoundTerm({ levelDb: 30, usableSec: 30, ...sound })).toBe(expected);
  },
);
