import { chunk, mean } from 'simple-statistics';

import { averageBands, type SpectrumAnalyzer, sumRange, sumSpectra } from './spectrum';

/** The cepstrum covers the 128 bins from 62 Hz to 2.06 kHz. */
export const CEPSTRUM_FRAME_SIZE = 128;
const CEPSTRUM_START_BIN = 4;
/** Spectral ripple with periods from 2 kHz down to 31 Hz. */
const DEPTH_EDGE_BINS = [1, 2, 4, 6, 10, 16, 28, 45, 64];
/** Spectral ripple with periods from 2 kHz down to 91 Hz. */
const STABILITY_EDGE_BINS = [1, 3, 6, 11, 22];
/** Below the ripple of white noise; keeps a chance null from becoming an outlier. */
const RIPPLE_POWER_FLOOR = 1;

/** Returns the logarithm of the summed spectra, minus its mean. */
function computeRipple(spectra: number[][]): Float32Array {
  const logSpectrum = sumSpectra(spectra)
    .subarray(CEPSTRUM_START_BIN, CEPSTRUM_START_BIN + CEPSTRUM_FRAME_SIZE)
    .map(Math.log);
  const meanLogPower = sumRange(logSpectrum, 0, CEPSTRUM_FRAME_SIZE) / CEPSTRUM_FRAME_SIZE;
  return logSpectrum.map((logPower) => logPower - meanLogPower);
}

/** Measures the depth of resonances by their width, whatever their frequencies. */
export function describeResonanceDepth(spectra: number[][], analyzer: SpectrumAnalyzer): number[] {
  const cepstrum = analyzer.computePowerSpectrum(computeRipple(spectra), 0);
  return averageBands(cepstrum, DEPTH_EDGE_BINS).map((power) =>
    Math.log(power + RIPPLE_POWER_FLOOR),
  );
}

/**
 * Returns, for each resonance width, the correlation between adjacent thirds of the sound and
 * between its outer thirds. A sleeper's airway keeps its shape, while speech and coughs change it.
 */
export function describeResonanceStability(
  spectra: number[][],
  analyzer: SpectrumAnalyzer,
): number[] {
  const measurePowers = (ripple: Float32Array): number[] =>
    averageBands(analyzer.computePowerSpectrum(ripple, 0), STABILITY_EDGE_BINS);
  const ripples = chunk(spectra, spectra.length / 3).map(computeRipple);
  const powers = ripples.map(measurePowers);

  function computeCorrelations(left: number, right: number): number[] {
    const difference = ripples[left].map((value, bin) => value - ripples[right][bin]);
    return measurePowers(difference).map((differencePower, band) => {
      const covariance = (powers[left][band] + powers[right][band] - differencePower) / 2;
      return covariance / mean(powers.map((bandPowers) => bandPowers[band]));
    });
  }

  const early = computeCorrelations(0, 1);
  const late = computeCorrelations(1, 2);
  return [...early.map((value, band) => (value + late[band]) / 2), ...computeCorrelations(0, 2)];
}
