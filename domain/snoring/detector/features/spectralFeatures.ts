import { max, mean, median, standardDeviation } from 'simple-statistics';

import { describeResonanceDepth, describeResonanceStability } from './resonanceFeatures';
import {
  averageBands,
  computeDeltas,
  POWER_FLOOR,
  type SpectrumAnalyzer,
  spreadOffsets,
  sumRange,
} from './spectrum';

/** 64 ms at 8 kHz, so a bin is 15.6 Hz. */
export const SPECTRAL_FRAME_SIZE = 512;
/** Fixed, so that a long candidate costs no more than a short one. Divisible by 2 and 3. */
const FRAME_COUNT = 12;
/** Approximately mel-spaced, from 47 Hz to 3.9 kHz. */
const BAND_EDGE_BINS = [3, 11, 22, 38, 60, 90, 130, 182, 250];
/** The ranges in which harmonic structure is measured: 62 Hz, 500 Hz, 1.25 kHz and 2.5 kHz. */
const REGION_EDGE_BINS = [4, 32, 80, 160];
const SMOOTHING_RADIUS_BINS = 4;
/** Pitch from 800 Hz down to 35 Hz. */
const MIN_PITCH_LAG = 10;
const MAX_PITCH_LAG = 228;

interface SpectralFrame {
  power: number;
  /** Log band powers minus their mean. */
  shape: number[];
  logCentroid: number;
  harmonicity: number;
  /** Each bin's relative deviation from its neighbors: harmonics without the spectral envelope. */
  fineStructure: number[];
}

function computeFineStructure(magnitudes: number[]): number[] {
  const width = 2 * SMOOTHING_RADIUS_BINS + 1;
  const fineStructure = new Array<number>(max(REGION_EDGE_BINS)).fill(0);
  let windowSum = sumRange(magnitudes, 0, width);
  for (let bin = SMOOTHING_RADIUS_BINS; bin < fineStructure.length; bin++) {
    fineStructure[bin] = (magnitudes[bin] * width) / windowSum - 1;
    windowSum +=
      magnitudes[bin + SMOOTHING_RADIUS_BINS + 1] - magnitudes[bin - SMOOTHING_RADIUS_BINS];
  }
  return fineStructure;
}

function analyzeFrame(spectrum: number[], analyzer: SpectrumAnalyzer): SpectralFrame {
  const magnitudes = new Array<number>(spectrum.length);
  let power = 0;
  let weightedPower = 0;
  for (let bin = 0; bin < spectrum.length; bin++) {
    const binPower = spectrum[bin];
    magnitudes[bin] = Math.sqrt(binPower);
    power += binPower;
    weightedPower += binPower * bin;
  }
  const logBands = averageBands(spectrum, BAND_EDGE_BINS).map(Math.log);
  const meanLogBand = mean(logBands);
  // Magnitudes instead of powers keep one strong resonance from passing as pitch.
  const periodicity = analyzer.findPeriodicity(magnitudes, MIN_PITCH_LAG, MAX_PITCH_LAG);
  return {
    power,
    shape: logBands.map((value) => value - meanLogBand),
    logCentroid: Math.log(weightedPower / power),
    harmonicity: periodicity.strength,
    fineStructure: computeFineStructure(magnitudes),
  };
}

/** Weights by amplitude, since the quiet frames are mostly background. */
function computeWeightedMean(values: number[], frames: SpectralFrame[]): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (let index = 0; index < values.length; index++) {
    const weight = Math.sqrt(frames[index].power);
    weightedSum += values[index] * weight;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

function computeTrend(values: number[]): number {
  return mean(values.slice(values.length / 2)) - mean(values.slice(0, values.length / 2));
}

function describeShape(frames: SpectralFrame[]): number[] {
  return frames[0].shape.flatMap((_, band) => {
    const logPowers = frames.map((frame) => frame.shape[band]);
    return [mean(logPowers), Math.sqrt(standardDeviation(logPowers))];
  });
}

function describeSeries(values: number[], frames: SpectralFrame[]): number[] {
  return [
    computeWeightedMean(values, frames),
    max(values),
    standardDeviation(values),
    Math.sqrt(median(computeDeltas(values).map(Math.abs))),
    computeTrend(values),
  ];
}

function computeCovariance(left: number[], right: number[], region: number): number {
  const startBin = REGION_EDGE_BINS[region];
  const endBin = REGION_EDGE_BINS[region + 1];
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) sum += left[bin] * right[bin];
  return sum / (endBin - startBin);
}

/** Motors and instruments hold their harmonics, voices move them, and snores barely have any. */
function describeHarmonics(frames: SpectralFrame[], region: number): number[] {
  const structures = frames.map(({ fineStructure }) => fineStructure);
  const variances = structures.map(
    (structure) => computeCovariance(structure, structure, region) + POWER_FLOOR,
  );
  const correlations = [1, FRAME_COUNT / 3].map((lag) => {
    const covariances = structures
      .slice(lag)
      .map((structure, index) => computeCovariance(structure, structures[index], region));
    return mean(covariances) / mean(variances);
  });
  const logVariances = variances.map(Math.log);
  return [
    computeWeightedMean(logVariances, frames),
    standardDeviation(logVariances),
    ...correlations,
  ];
}

/** Describes the timbre of an 8 kHz signal, independently of its gain. */
export function extractSpectralFeatures(
  signal: Float32Array,
  analyzer: SpectrumAnalyzer,
  cepstrumAnalyzer: SpectrumAnalyzer,
): number[] {
  const offsets = spreadOffsets(signal.length - SPECTRAL_FRAME_SIZE, FRAME_COUNT);
  const spectra = offsets.map((offset) => analyzer.computePowerSpectrum(signal, offset));
  const frames = spectra.map((spectrum) => analyzeFrame(spectrum, analyzer));
  const seriesKeys = ['logCentroid', 'harmonicity'] as const;
  return [
    ...describeShape(frames),
    ...describeResonanceDepth(spectra, cepstrumAnalyzer),
    ...describeResonanceStability(spectra, cepstrumAnalyzer),
    ...seriesKeys.flatMap((key) =>
      describeSeries(
        frames.map((frame) => frame[key]),
        frames,
      ),
    ),
    ...REGION_EDGE_BINS.slice(1).flatMap((_, region) => describeHarmonics(frames, region)),
  ];
}
