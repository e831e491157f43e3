import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

export const FRAMES_PER_SEC = 20;
export const FRAME_SAMPLE_COUNT = AUDIO_SAMPLE_RATE_HZ / FRAMES_PER_SEC;
export const FULL_SCALE_AMPLITUDE = 32_768;
/** Typical of phone microphones, which are not calibrated. */
export const FULL_SCALE_DB_SPL = 90;

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertSecToSamples(durationSec: number): number {
  return Math.round(durationSec * AUDIO_SAMPLE_RATE_HZ);
}

export function convertSamplesToSec(sampleCount: number): number {
  return sampleCount / AUDIO_SAMPLE_RATE_HZ;
}

/** Returns approximate dB SPL without the DC offset, or null if all samples are equal. */
export function measureLevelDb(samples: Int16Array): number | null {
  const sampleCount = samples.length;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sum += sample;
    sumOfSquares += sample * sample;
  }
  const variance = sumOfSquares / sampleCount - (sum / sampleCount) ** 2;
  if (variance <= 0) return null;
  return convertPowerToDb(variance / FULL_SCALE_AMPLITUDE ** 2) + FULL_SCALE_DB_SPL;
}
