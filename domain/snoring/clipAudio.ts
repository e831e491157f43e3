import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';
import { encodeWav } from '@/utils/wav';

const WAVEFORM_BAR_COUNT = 28;
const PLAYBACK_PEAK_AMPLITUDE = 20_000;

function findPeakAmplitude(samples: Int16Array): number {
  let peakAmplitude = 1;
  for (let index = 0; index < samples.length; index++) {
    const amplitude = Math.abs(samples[index]);
    if (amplitude > peakAmplitude) peakAmplitude = amplitude;
  }
  return peakAmplitude;
}

/** Bar heights from 0 to 1, relative to the clip's peak. */
export function computeWaveform(samples: Int16Array): number[] {
  const barLength = Math.ceil(samples.length / WAVEFORM_BAR_COUNT);
  const barPeaks = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    findPeakAmplitude(samples.subarray(index * barLength, (index + 1) * barLength)),
  );
  const clipPeak = Math.max(...barPeaks);
  return barPeaks.map((barPeak) => Number((barPeak / clipPeak).toFixed(2)));
}

/** Normalizes the level, because a snore across a room is too quiet for a phone's speaker. */
export function encodeClip(samples: Int16Array): Uint8Array {
  const gain = PLAYBACK_PEAK_AMPLITUDE / findPeakAmplitude(samples);
  const normalizedSamples = samples.slice();
  for (let index = 0; index < samples.length; index++) normalizedSamples[index] *= gain;
  return encodeWav(normalizedSamples, AUDIO_SAMPLE_RATE_HZ);
}
