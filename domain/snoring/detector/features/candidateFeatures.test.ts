import { synthesizePinkNoise } from '@/dev/signals/audio/noise';
import { createRandom } from '@/dev/signals/audio/random';
import { convertToPcm, normalizeRms } from '@/dev/signals/audio/signal';

import model from '../snoreClassifier.weights.json';
import { createFeatureExtractor } from './candidateFeatures';

const noise = convertToPcm(normalizeRms(synthesizePinkNoise(8000, createRandom(1)), -40));
const extractFeatures = (samples) => createFeatureExtractor()({ samples, prominenceDb: 20 });

it('returns as many features as the shipped model expects', () => {
  expect(extractFeatures(noise)).toHaveLength(86);
  expect(model.featureMeans).toHaveLength(86);
});

it('does not depend on gain', () => {
  const expected = extractFeatures(noise).map((value) => expect.closeTo(value, 3));
  expect(extractFeatures(noise.map((sample) => sample * 8))).toEqual(expected);
});

it('returns finite features for a constant signal', () => {
  expect(
    extractFeatures(new Int16Array(8000).fill(500)).filter((value) => !Number.isFinite(value)),
  ).toEqual([]);
});
