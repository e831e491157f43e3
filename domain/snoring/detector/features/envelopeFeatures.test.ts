import { extractEnvelopeFeatures, MODULATION_FRAME_SIZE } from './envelopeFeatures';
import { createSpectrumAnalyzer } from './spectrum';

const buildEnvelope = (depth) =>
  Float32Array.from({ length: 1000 }, (_, timeMs) => 1 + depth * Math.sin(timeMs / 5));

it.each([
  ['in phase', 0.05, 1],
  ['in antiphase', -0.05, -1],
  ['constant', 0, 0],
])('measures comodulation when the high band is %s', (_, depth, expectedCorrelation) => {
  const analyzer = createSpectrumAnalyzer(MODULATION_FRAME_SIZE);
  const features = extractEnvelopeFeatures(buildEnvelope(0.05), buildEnvelope(depth), analyzer);
  expect(features.slice(-3)).toEqual(Array(3).fill(expect.closeTo(expectedCorrelation, 1)));
});
