import { expect, test } from 'vitest';

import { measurePeak } from './levels';
import { measureLoudness } from './loudness';
import { masterAudio } from './mastering';
import { buildTone } from './testSignals';

test('normalizes to the target loudness', () => {
  expect(measureLoudness(masterAudio(buildTone({ amplitude: 0.9 }), -24))).toBeCloseTo(-24, 1);
});

test.each([0, 30_001, 63_999])('limits a peak at frame %i to -3 dBFS', (frame) => {
  const audio = buildTone();
  audio.left[frame] = 3;
  expect(measurePeak(masterAudio(audio, -24))).toBeCloseTo(0.708, 3);
});
