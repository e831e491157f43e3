import { WaveFile } from 'wavefile';

import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

const WAVEFORM_BAR_COUNT = 28;
const PLAYBACK_PEAK_AMPLITUDE = 20_000;

function findPeakAmplitude(samples: Int16Array): number {
  let peakAmplitude = 1;
  for (let index = 0; index < samples.length; index++) {
    peakAmplitude = Math.max(peakAmplitude, Math.abs(samples[index]));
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
  const normalizedSamples = samples.map((sample) => sample * gain);
  const file = new WaveFile();
  file.fromScratch(1, AUDIO_SAMPLE_RATE_HZ, '16', normalizedSamples);
  return file.toBuffer();
}
