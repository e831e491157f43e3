import { mean } from 'simple-statistics';

import { applyBiquad, designHighpass, designHighShelf } from './biquad';
import { convertDbToGain, convertPowerToDb, measurePower } from './levels';
import type { StereoAudio } from '../pack/types';

// K-weighting and gating as defined in ITU-R BS.1770.
const SHELF_HZ = 1681.97;
const SHELF_GAIN_DB = 4;
const HIGHPASS_HZ = 38.135;
const HIGHPASS_Q = 0.5;
const OFFSET_LU = -0.691;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const HOPS_PER_BLOCK = 4;

export const LOUDNESS_HOP_SEC = 0.1;

function applyKWeighting(samples: Float32Array, sampleRate: number): Float32Array {
  const weighted = samples.slice();
  applyBiquad(weighted, designHighShelf(SHELF_HZ, sampleRate, convertDbToGain(SHELF_GAIN_DB)));
  applyBiquad(weighted, designHighpass(HIGHPASS_HZ, sampleRate, HIGHPASS_Q));
  return weighted;
}

export function convertPowerToLufs(power: number): number {
  return OFFSET_LU + convertPowerToDb(power);
}

/** Returns the K-weighted power of 400 ms blocks, one per `LOUDNESS_HOP_SEC`. */
export function measureBlockPowers(audio: StereoAudio): number[] {
  const left = applyKWeighting(audio.left, audio.sampleRate);
  const right = applyKWeighting(audio.right, audio.sampleRate);
  const hopFrames = Math.round(LOUDNESS_HOP_SEC * audio.sampleRate);
  const hopPowers: number[] = [];
  for (let end = hopFrames; end <= left.length; end += hopFrames) {
    const start = end - hopFrames;
    hopPowers.push(
      measurePower(left.subarray(start, end)) + measurePower(right.subarray(start, end)),
    );
  }
  return hopPowers
    .slice(HOPS_PER_BLOCK - 1)
    .map((_, index) => mean(hopPowers.slice(index, index + HOPS_PER_BLOCK)));
}

/** Returns gated loudness in LUFS, or -Infinity for silence. */
export function integrateLoudness(blockPowers: number[]): number {
  const audible = blockPowers.filter((power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
  if (audible.length === 0) return -Infinity;
  const gateLufs = convertPowerToLufs(mean(audible)) + RELATIVE_GATE_LU;
  return convertPowerToLufs(mean(audible.filter((power) => convertPowerToLufs(power) > gateLufs)));
}

export function measureLoudness(audio: StereoAudio): number {
  return integrateLoudness(measureBlockPowers(audio));
}

/** Returns the linear gain that brings `audio` to `targetLufs`. */
export function computeNormalizationGain(audio: StereoAudio, targetLufs: number): number {
  const loudnessLufs = measureLoudness(audio);
  if (!Number.isFinite(loudnessLufs)) {
    throw new Error('audio is silent or contains non-finite samples');
  }
  return convertDbToGain(targetLufs - loudnessLufs);
}
