import { buildSleepSession } from '@/dev/testing/builders';

import { assessApneaRisk, explainInsufficientRisk } from './apneaRisk';

it.each([
  [15, 'low'],
  [16, 'moderate'],
  [39, 'moderate'],
  [40, 'elevated'],
])('rates %d pauses in 8 hours as %s', (breathingPauseCount, expectedRisk) => {
  expect(assessApneaRisk({ breathingPauseCount, usableAudioMinutes: 480 })).toBe(expectedRisk);
});

it('is insufficient under 3 hours of usable audio', () => {
  expect(assessApneaRisk({ breathingPauseCount: 40, usableAudioMinutes: 179 })).toBe(
    'insufficient',
  );
});

it.each([
  ['microphoneOff', { isSnoreDetectionOn: false }],
  ['shortNight', { isSnoreDetectionOn: true, end: '2025-03-10T01:00Z' }],
  ['unusableAudio', { isSnoreDetectionOn: true }],
])('gives the reason %s for %j', (expectedReason, overrides) => {
  expect(explainInsufficientRisk(buildSleepSession(overrides))).toBe(expectedReason);
});
