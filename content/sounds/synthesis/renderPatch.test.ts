import { sampleKurtosis, sum } from 'simple-statistics';
import { expect, test } from 'vitest';

import { renderPatch } from './renderPatch';
import { convertPowerToDb, measurePower } from '../../audio/levels';
import { measureLoudness } from '../../audio/loudness';
import { checkLoopSeam } from '../../checks/loopSeam';
import { createSpectrumAnalyzer } from '../../checks/spectrum';

const SURFACE = { bandHz: [800, 1200], decayMs: 20, ring: 1 };
const LAYERS = [
  { type: 'noise', bandHz: [700, 1300], slopeDb: -3 },
  { type: 'whistle', modesHz: [1000], q: 30 },
  { type: 'impacts', rateHz: 200, ...SURFACE },
  { type: 'rhythm', periodSec: 0.13, steps: [1], ...SURFACE },
  { type: 'pulses', ratesHz: [20, 33.3], ...SURFACE },
  { type: 'bubbles', rateHz: 300, bandHz: [800, 1200], rise: 0.05 },
  { type: 'chimes', notesHz: [1000], partialRatios: [1], decaySec: 1, rateHz: 1 },
  {
    type: 'calls',
    phrase: [{ pitchHz: [900, 1100], durationMs: 900 }],
    periodSec: 1,
    voiceCount: 2,
  },
  { type: 'tones', notesHz: [1000.1], harmonics: [1] },
  { type: 'beat', mode: 'binaural', carrierHz: 1000.1, beatHz: 3 },
];

const renderLayer = (layer, overrides = {}) =>
  renderPatch({ seed: 'test', durationSec: 3, layers: [layer], ...overrides });

function measureBandDb({ left }, lowHz, highHz) {
  const powers = createSpectrumAnalyzer(65_536)(left);
  const binHz = 32_000 / 65_536;
  return convertPowerToDb(sum([...powers.subarray(lowHz / binHz, highHz / binHz)]));
}

test.each(LAYERS)('$type loops without a seam through motion, panning and reverb', (layer) => {
  const moving = { ...layer, motion: { periodSec: 1.3, floor: 0.6 }, panPeriodSec: 1.7 };
  expect(
    checkLoopSeam(renderLayer(moving, { lowpassHz: 2000, reverb: { decaySec: 1, wet: 0.5 } })),
  ).toEqual([]);
});

test.each(LAYERS)('$type puts most of its power at the requested frequencies', (layer) => {
  const audio = renderLayer(layer);
  expect(measureBandDb(audio, 500, 2000) - measureBandDb(audio, 0, 16_000)).toBeGreaterThan(-1.5);
});

test.each([
  [0, 6],
  [-3, 0],
  [-6, -6],
])('noise with a slope of %i dB changes by %i dB over two octave bands', (slopeDb, expectedDb) => {
  const audio = renderLayer({ type: 'noise', bandHz: [25, 15_000], slopeDb });
  const changeDb = measureBandDb(audio, 2000, 4000) - measureBandDb(audio, 500, 1000);
  expect(Math.abs(changeDb - expectedDb)).toBeLessThan(1);
});

test('drops are impulsive, unlike filtered noise', () => {
  const drops = renderLayer({
    type: 'impacts',
    rateHz: 300,
    bandHz: [700, 9000],
    decayMs: 2,
    ring: 0.3,
  });
  expect(sampleKurtosis([...drops.left])).toBeGreaterThan(10);
});

test('a motion shape sets the level over time', () => {
  const { left } = renderLayer({ ...LAYERS[0], motion: { periodSec: 3, shape: [0, 1] } });
  expect(
    measurePower(left.subarray(44_000, 52_000)) / measurePower(left.subarray(0, 8000)),
  ).toBeGreaterThan(100);
});

test('levelDb sets the loudness of a layer', () => {
  expect(measureLoudness(renderLayer({ ...LAYERS[2], levelDb: -6 }))).toBeCloseTo(-30, 1);
});

test('the seed determines the samples', () => {
  const renderStart = (seed) => renderLayer(LAYERS[0], { seed }).left.slice(0, 100);
  expect(renderStart('a')).toEqual(renderStart('a'));
  expect(renderStart('a')).not.toEqual(renderStart('b'));
});
