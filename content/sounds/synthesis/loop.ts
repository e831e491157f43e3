import type { StereoAudio } from '../../pack/types';

export const SAMPLE_RATE = 32_000;
export const FRAMES_PER_MS = SAMPLE_RATE / 1000;
export const TWO_PI = 2 * Math.PI;

/** Rounds to a whole number of cycles per loop, which makes a repetition periodic. */
export function countCycles(durationSec: number, periodSec: number): number {
  return Math.max(1, Math.round(durationSec / periodSec));
}

/** Calls `renderChannel` once per channel. */
export function renderStereo(renderChannel: () => Float32Array): StereoAudio {
  return { sampleRate: SAMPLE_RATE, left: renderChannel(), right: renderChannel() };
}

export function applyEnvelope(samples: Float32Array, envelope: Float32Array): void {
  for (let index = 0; index < samples.length; index++) samples[index] *= envelope[index];
}

export interface Placement {
  frame: number;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

/** Adds a mono grain with equal-power panning. A tail past the end wraps to the start. */
export function addGrain(
  { left, right }: StereoAudio,
  grain: Float32Array,
  { frame, gain, pan }: Placement,
): void {
  const leftGain = gain * Math.sqrt((1 - pan) / 2);
  const rightGain = gain * Math.sqrt((1 + pan) / 2);
  let target = wrapFrame(frame, left.length);
  for (let index = 0; index < grain.length; index++) {
    left[target] += grain[index] * leftGain;
    right[target] += grain[index] * rightGain;
    if (++target === left.length) target = 0;
  }
}

export function wrapFrame(frame: number, frameCount: number): number {
  return (((Math.round(frame) % frameCount) + frameCount) % frameCount) | 0;
}
