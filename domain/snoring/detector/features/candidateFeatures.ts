import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

import { extractEnvelopeFeatures, MODULATION_FRAME_SIZE } from './envelopeFeatures';
import { extractSpectralFeatures, SPECTRAL_FRAME_SIZE } from './spectralFeatures';
import { createSpectrumAnalyzer, POWER_FLOOR, sumRange } from './spectrum';

const DECIMATED_SAMPLES_PER_MS = 8;
/** A one-pole high-pass filter at about 25 Hz removes DC offset and rumble. */
const DC_SMOOTHING = 0.02;
const DC_ESTIMATE_SAMPLE_COUNT = 400;
/** Above this, the background no longer affects the other features. */
const MAX_PROMINENCE_DB = 35;

/** A sound that passed the level and duration rule. */
export interface Candidate {
  /** 0.5-3 s at 16 kHz. */
  samples: Int16Array;
  /** Peak level above the baseline. */
  prominenceDb: number;
}

/** Halves the sample rate, and with it the cost: snores have little energy above 4 kHz. */
function decimateSamples(samples: Int16Array): Float32Array {
  const length = Math.floor(samples.length / 2);
  const signal = new Float32Array(length);
  let dcOffset = sumRange(samples, 0, DC_ESTIMATE_SAMPLE_COUNT) / DC_ESTIMATE_SAMPLE_COUNT;
  let previous = samples[0];
  for (let index = 0; index < length; index++) {
    const next = samples[2 * index + 1];
    const value = (previous + 2 * samples[2 * index] + next) / 4 - dcOffset;
    dcOffset += DC_SMOOTHING * value;
    signal[index] = value;
    previous = next;
  }
  return signal;
}

/** Returns the amplitude of each millisecond after a first-order pre-emphasis filter. */
function computeEnvelope(signal: Float32Array, preEmphasis: number): Float32Array {
  const envelope = new Float32Array(Math.floor(signal.length / DECIMATED_SAMPLES_PER_MS));
  let previous = signal[0];
  let index = 0;
  for (let block = 0; block < envelope.length; block++) {
    let power = POWER_FLOOR;
    for (const endIndex = index + DECIMATED_SAMPLES_PER_MS; index < endIndex; index++) {
      const sample = signal[index];
      const value = sample - preEmphasis * previous;
      power += value * value;
      previous = sample;
    }
    envelope[block] = Math.sqrt(power);
  }
  return envelope;
}

export function createFeatureExtractor(): (candidate: Candidate) => number[] {
  const spectralAnalyzer = createSpectrumAnalyzer(SPECTRAL_FRAME_SIZE);
  const modulationAnalyzer = createSpectrumAnalyzer(MODULATION_FRAME_SIZE);
  return ({ samples, prominenceDb }) => {
    const signal = decimateSamples(samples);
    return [
      Math.log(samples.length / AUDIO_SAMPLE_RATE_HZ),
      Math.min(prominenceDb, MAX_PROMINENCE_DB),
      ...extractSpectralFeatures(signal, spectralAnalyzer),
      ...extractEnvelopeFeatures(computeEnvelope(signal, 0), modulationAnalyzer),
      ...extractEnvelopeFeatures(computeEnvelope(signal, 1), modulationAnalyzer),
    ];
  };
}
