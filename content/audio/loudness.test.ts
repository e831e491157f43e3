import { expect, test } from 'vitest';

import { measureLoudness } from './loudness';
import { buildTone } from './testSignals';

test.each([32_000, 48_000])('measures a -20 dBFS 1 kHz tone at %i Hz as -20 LUFS', (sampleRate) => {
  expect(measureLoudness(buildTone({ amplitude: 0.1, sampleRate }))).toBeCloseTo(-20, 1);
});

test('ignores silence between sounds', () => {
  const audio = buildTone({ amplitude: 0.1, durationSec: 12 });
  audio.left.fill(0, 128_000);
  audio.right.fill(0, 128_000);
  expect(measureLoudness(audio)).toBeCloseTo(-20, 0);
});
