import { expect, test } from 'vitest';

import { measurePeak } from './levels';
import { cutPreview } from './preview';
import { buildTone } from './testSignals';

test('cuts 10 s that fade in and out', () => {
  const preview = cutPreview(buildTone({ durationSec: 12, sampleRate: 8000, amplitude: 1 }));
  expect(preview.left).toHaveLength(80_000);
  expect(measurePeak(preview, 0, 10)).toBeLessThan(0.01);
  expect(measurePeak(preview, 40_000, 40_010)).toBeCloseTo(1);
  expect(measurePeak(preview, 79_990)).toBeLessThan(0.01);
});

test('includes the loudest event', () => {
  const audio = buildTone({ durationSec: 60, sampleRate: 8000 });
  audio.left.fill(0.5, 400_000, 416_000);
  expect(measurePeak(cutPreview(audio))).toBe(0.5);
});
