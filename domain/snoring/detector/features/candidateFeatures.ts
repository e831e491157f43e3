import { extractEnvelopeFeatures, MODULATION_FRAME_SIZE } from './envelopeFeatures';
import { CEPSTRUM_FRAME_SIZE } from './resonanceFeatures';
import { extractSpectralFeatures, SPECTRAL_FRAME_SIZE } from './spectralFeatures';
import { createSpectrumAnalyzer, POWER_FLOOR, sumRange } from './spectrum';

const DECIMATED_SAMPLES_PER_MS = 8;
/** A one-pole high-pass filter at about 25 Hz removes DC offset and rumble. */
const DC_SMOOTHING = 0.02;
const DC_ESTIMATE_SAMPLE_COUNT = 400;
/** Sets the bandwidth of the high-band filter: two passes are 3 dB down at 1.7 and 2.3 kHz. */
const HIGH_BAND_FEEDBACK = 0.42;

/** A sound that passed the level and duration rule. */
export interface Candidate {
  /** 0.5-3 s at 16 kHz. */
  samples: Int16Array;
  /** Peak level above the baseline, by which training separates snores from exhalations. */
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

/** Applies a band-pass filter centered on 2 kHz twice, in one loop for speed on Hermes. */
function filterHighBand(signal: Float32Array): Float32Array {
  const sampleCount = signal.length;
  const output = new Float32Array(sampleCount);
  // At a quarter of the sample rate, even and odd samples are filtered independently.
  for (const startIndex of [0, 1]) {
    let firstState = 0;
    let secondState = 0;
    for (let index = startIndex; index < sampleCount; index += 2) {
      const first = signal[index] - HIGH_BAND_FEEDBACK * firstState;
      const second = first - firstState - HIGH_BAND_FEEDBACK * secondState;
      output[index] = second - secondState;
      firstState = first;
      secondState = second;
    }
  }
  return output;
}

/** Returns the amplitude of each millisecond. */
function computeEnvelope(signal: Float32Array): Float32Array {
  const envelope = new Float32Array(Math.floor(signal.length / DECIMATED_SAMPLES_PER_MS));
  let index = 0;
  for (let block = 0; block < envelope.length; block++) {
    let power = POWER_FLOOR;
    for (const endIndex = index + DECIMATED_SAMPLES_PER_MS; index < endIndex; index++) {
      const sample = signal[index];
      power += sample * sample;
    }
    envelope[block] = Math.sqrt(power);
  }
  return envelope;
}

export function createFeatureExtractor(): (candidate: Candidate) => number[] {
  const spectralAnalyzer = createSpectrumAnalyzer(SPECTRAL_FRAME_SIZE);
  const cepstrumAnalyzer = createSpectrumAnalyzer(CEPSTRUM_FRAME_SIZE);
  const modulationAnalyzer = createSpectrumAnalyzer(MODULATION_FRAME_SIZE);
  return ({ samples }) => {
    const signal = decimateSamples(samples);
    const highBandEnvelope = computeEnvelope(filterHighBand(signal));
    return [
      ...extractSpectralFeatures(signal, spectralAnalyzer, cepstrumAnalyzer),
      ...extractEnvelopeFeatures(computeEnvelope(signal), highBandEnvelope, modulationAnalyzer),
    ];
  };
}
