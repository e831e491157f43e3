import { max, mean, median, min, sampleCorrelation, standardDeviation } from 'simple-statistics';

import {
  averageBands,
  computeDeltas,
  type SpectrumAnalyzer,
  spreadOffsets,
  sumRange,
  sumSpectra,
} from './spectrum';

/** 256 ms at 1 kHz, so a bin is 3.9 Hz. */
export const MODULATION_FRAME_SIZE = 256;
const MODULATION_FRAME_COUNT = 5;
/** From 8 Hz to 400 Hz. The soft palate flutters at about 20-120 Hz. */
const MODULATION_EDGE_BINS = [2, 4, 7, 11, 16, 23, 33, 48, 70, 102];
const MIN_FLUTTER_PERIOD_MS = 6;
const MAX_FLUTTER_PERIOD_MS = 80;
const DYNAMICS_BLOCK_MS = 50;
const COMODULATION_BLOCKS_MS = [4, 10, 50];

function computeModulationSpectra(envelope: Float32Array, analyzer: SpectrumAnalyzer): number[][] {
  const offsets = spreadOffsets(envelope.length - MODULATION_FRAME_SIZE, MODULATION_FRAME_COUNT);
  return offsets.map((offset) => analyzer.computePowerSpectrum(envelope, offset));
}

function describeModulationDepth(spectra: number[][]): number[] {
  const total = sumSpectra(spectra);
  return averageBands(total, MODULATION_EDGE_BINS).map((power) => Math.log(power / total[0]));
}

function describeFlutter(spectra: number[][], analyzer: SpectrumAnalyzer): number[] {
  const periodicities = spectra.map((spectrum) =>
    analyzer.findPeriodicity(spectrum, MIN_FLUTTER_PERIOD_MS, MAX_FLUTTER_PERIOD_MS),
  );
  const strengths = periodicities.map(({ strength }) => strength);
  const logPeriods = periodicities.map(({ logLag }) => logLag);
  return [
    mean(strengths),
    max(strengths),
    logPeriods[strengths.indexOf(max(strengths))],
    Math.sqrt(median(computeDeltas(logPeriods).map(Math.abs))),
  ];
}

function computeLogAmplitudes(envelope: Float32Array, blockMs: number): number[] {
  const logAmplitudes: number[] = [];
  for (let endMs = blockMs; endMs <= envelope.length; endMs += blockMs)
    logAmplitudes.push(Math.log(sumRange(envelope, endMs - blockMs, endMs)));
  return logAmplitudes;
}

function describeDynamics(envelope: Float32Array): number[] {
  const logAmplitudes = computeLogAmplitudes(envelope, DYNAMICS_BLOCK_MS);
  const deltas = computeDeltas(logAmplitudes);
  return [
    max(logAmplitudes) - Math.log(mean(logAmplitudes.map(Math.exp))),
    standardDeviation(logAmplitudes),
    Math.sqrt(mean(deltas.map(Math.abs))),
    median(deltas),
    max(deltas),
    min(deltas),
  ];
}

/** The vibrating airway gates the airflow, so a snore's bands rise and fall together. */
function describeComodulation(fullBand: Float32Array, highBand: Float32Array): number[] {
  return COMODULATION_BLOCKS_MS.map((blockMs) => {
    const correlation = sampleCorrelation(
      computeDeltas(computeLogAmplitudes(fullBand, blockMs)),
      computeDeltas(computeLogAmplitudes(highBand, blockMs)),
    );
    // The correlation is undefined for a constant envelope.
    return Number.isNaN(correlation) ? 0 : correlation;
  });
}

/** Describes the flutter and dynamics of two positive 1 kHz envelopes, independently of gain. */
export function extractEnvelopeFeatures(
  fullBand: Float32Array,
  highBand: Float32Array,
  analyzer: SpectrumAnalyzer,
): number[] {
  const highBandSpectra = computeModulationSpectra(highBand, analyzer);
  return [
    ...describeFlutter(computeModulationSpectra(fullBand, analyzer), analyzer),
    ...describeFlutter(highBandSpectra, analyzer),
    ...describeModulationDepth(highBandSpectra),
    ...describeDynamics(fullBand),
    ...describeDynamics(highBand),
    ...describeComodulation(fullBand, highBand),
  ];
}
