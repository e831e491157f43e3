import type { StereoAudio } from '../pack/types';

/** Keeps the level of digital silence finite. */
const MIN_POWER = 1e-20;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

export function createSilence(frameCount: number, sampleRate: number): StereoAudio {
  return { sampleRate, left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}

export function measurePower(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index] * samples[index];
  return sum / samples.length;
}

export function measurePeak(
  { left, right }: StereoAudio,
  startFrame = 0,
  endFrame = left.length,
): number {
  let peak = 0;
  for (let index = startFrame; index < endFrame; index++) {
    peak = Math.max(peak, Math.abs(left[index]), Math.abs(right[index]));
  }
  return peak;
}

/** Adds `source`, scaled by `gain`, to `target` in place. */
export function mixInto(target: StereoAudio, source: StereoAudio, gain: number): void {
  for (let index = 0; index < target.left.length; index++) {
    target.left[index] += source.left[index] * gain;
    target.right[index] += source.right[index] * gain;
  }
}
