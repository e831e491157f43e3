import { expect, test } from 'vitest';

import { synthesizePart } from './synthesizer';
import { measurePeak } from '../audio/levels';

test('a sampled note sounds from its start time and not before', async () => {
  const notes = [{ pitch: 57, velocity: 80, startSec: 0.5, endSec: 1 }];
  const audio = await synthesizePart({ instrument: 'cello', notes }, 1, 32_000);
  expect(measurePeak(audio, 0, 16_000)).toBe(0);
  expect(measurePeak(audio, 16_000, 32_000)).toBeGreaterThan(0.01);
});
