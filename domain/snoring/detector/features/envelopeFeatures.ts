import { max, mean, median, min, standardDeviation } from 'simple-statistics';

import { averageBands, computeDeltas, type SpectrumAnalyzer, spreadOffsets } from './spectrum';

/** 256 ms at 1 kHz, so a bin is 3.9 Hz. */
export const MODULATION_FRAME_SIZE = 256;
const MODULATION_FRAME_COUNT = 5;
/** From 8 Hz to 400 Hz. The soft palate flutters at about 20-120 Hz. */
const MODULATION_EDGE_BINS = [2, 4, 7, 11, 16, 23, 33, 48, 70, 102];
const MIN_FLUTTER_PERIOD_MS = 6;
const MAX_FLUTTER_PERIOD_MS = 80;
const FINE_BLOCK_MS = 10;
const COARSE_BLOCK_MS = 50;
const CONTOUR_POINT_COUNT = 5;

function describeFlutter(envelope: Float32Array, analyzer: SpectrumAnalyzer): number[] {
  const offsets = spreadOffsets(envelope.length - MODULATION_FRAME_SIZE, MODULATION_FRAME_COUNT);
  const spectra = offsets.map((offset) => analyzer.computePowerSpectrum(envelope, offset));
  const dcPower = mean(spectra.map((spectrum) => spectrum[0]));
  const frameBands = spectra.map((spectrum) => averageBands(spectrum, MODULATION_EDGE_BINS));
  const periodicities = spectra.map((spectrum) =>
    analyzer.findPeriodicity(spectrum, MIN_FLUTTER_PERIOD_MS, MAX_FLUTTER_PERIOD_MS),
  );
  const strengths = periodicities.map(({ strength }) => strength);
  const logPeriods = periodicities.map(({ logLag }) => logLag);
  return [
    ...frameBands[0].map((_, band) =>
      Math.log(mean(frameBands.map((bands) => bands[band])) / dcPower),
    ),
    mean(strengths),
    max(strengths),
    logPeriods[strengths.indexOf(max(strengths))],
    Math.sqrt(median(computeDeltas(logPeriods).map(Math.abs))),
  ];
}

/** Returns the log amplitude of `blockCount` equal blocks, relative to the mean amplitude. */
function computeBlockLevels(envelope: Float32Array, blockCount: number): number[] {
  const amplitudes = averageBands(envelope, spreadOffsets(envelope.length, blockCount + 1));
  const meanAmplitude = mean(amplitudes);
  return amplitudes.map((amplitude) => Math.log(amplitude / meanAmplitude));
}

function describeDynamics(envelope: Float32Array, blockMs: number): number[] {
  const levels = computeBlockLevels(envelope, Math.floor(envelope.length / blockMs));
  const deltas = computeDeltas(levels);
  return [
    max(levels),
    standardDeviation(levels),
    Math.sqrt(mean(deltas.map(Math.abs))),
    median(deltas),
    max(deltas),
    min(deltas),
  ];
}

/** Describes the flutter and contour of a positive 1 kHz envelope, independently of its gain. */
export function extractEnvelopeFeatures(
  envelope: Float32Array,
  analyzer: SpectrumAnalyzer,
): number[] {
  return [
    ...describeFlutter(envelope, analyzer),
    ...describeDynamics(envelope, FINE_BLOCK_MS),
    ...describeDynamics(envelope, COARSE_BLOCK_MS),
    ...computeBlockLevels(envelope, CONTOUR_POINT_COUNT),
  ];
}
