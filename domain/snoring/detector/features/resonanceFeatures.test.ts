import { CEPSTRUM_FRAME_SIZE, describeResonanceStability } from './resonanceFeatures';
import { createSpectrumAnalyzer } from './spectrum';

const buildSpectrum = (resonanceGain) =>
  Array.from({ length: 256 }, (_, bin) => (bin === 60 ? resonanceGain : 1));
const measureStability = (...resonanceGains) =>
  describeResonanceStability(
    resonanceGains.map(buildSpectrum),
    createSpectrumAnalyzer(CEPSTRUM_FRAME_SIZE),
  );

it('is 1 at every width for a constant resonance', () => {
  expect(measureStability(100, 100, 100)).toEqual(Array(8).fill(expect.closeTo(1)));
});

it('is -1 between the outer thirds when a resonance becomes a notch', () => {
  expect(measureStability(100, 100, 0.01)).toEqual(
    [0, 0, 0, 0, -1, -1, -1, -1].map((value) => expect.closeTo(value)),
  );
});
