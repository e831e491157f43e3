import { countCycles, SAMPLE_RATE, TWO_PI } from './loop';
import type { Acoustics, Reverb } from './types';
import { applyBiquad, designLowpass } from '../../audio/biquad';
import { measurePower } from '../../audio/levels';
import type { StereoAudio } from '../../pack/types';

// Prime delays in frames, different per channel so that the tails are uncorrelated.
const COMB_DELAYS = {
  left: [1009, 1201, 1427, 1613, 1867, 2111, 2377, 2647],
  right: [1061, 1259, 1381, 1693, 1931, 2053, 2441, 2719],
};
const ALLPASS_DELAYS = [887, 557, 241, 113, 43];
/** A shorter decay implies a smaller room, whose echoes come sooner. */
const FULL_SIZE_DECAY_SEC = 1.5;
const ALLPASS_GAIN = 0.62;
const DAMPING = 0.3;
const PAN_DEPTH = 0.8;
const SUBNORMAL_OFFSET = 1e-20;

function addCombOutput(
  output: Float32Array,
  input: Float32Array,
  delay: number,
  decaySec: number,
): void {
  const { length } = input;
  const feedback = 10 ** ((-3 * delay) / (decaySec * SAMPLE_RATE));
  const line = new Float32Array(delay);
  let cursor = 0;
  let damped = 0;
  // Negative indices fill the delay line from the end of the loop, so the tail wraps around.
  for (let index = -Math.min(length, Math.ceil(decaySec * SAMPLE_RATE)); index < length; index++) {
    const delayed = line[cursor];
    damped = (1 - DAMPING) * delayed + DAMPING * damped;
    line[cursor] = input[index < 0 ? index + length : index] + feedback * damped + SUBNORMAL_OFFSET;
    if (++cursor === delay) cursor = 0;
    if (index >= 0) output[index] += delayed;
  }
}

function applyAllpass(samples: Float32Array, delay: number): void {
  const line = new Float32Array(delay);
  let cursor = 0;
  for (let index = -SAMPLE_RATE; index < samples.length; index++) {
    const delayed = line[cursor];
    const fed = samples[index < 0 ? index + samples.length : index] + ALLPASS_GAIN * delayed;
    line[cursor] = fed;
    if (++cursor === delay) cursor = 0;
    if (index >= 0) samples[index] = delayed - ALLPASS_GAIN * fed;
  }
}

/** A Schroeder reverberator: parallel damped combs, then allpass diffusers. */
function applyReverb(samples: Float32Array, combDelays: number[], { decaySec, wet }: Reverb): void {
  const tail = new Float32Array(samples.length);
  const scaleDelay = (delay: number): number =>
    Math.round(delay * Math.min(1, decaySec / FULL_SIZE_DECAY_SEC));
  for (const delay of combDelays) addCombOutput(tail, samples, scaleDelay(delay), decaySec);
  for (const delay of ALLPASS_DELAYS) applyAllpass(tail, scaleDelay(delay));
  const dryGain = Math.sqrt(1 - wet);
  const wetGain = Math.sqrt((wet * measurePower(samples)) / measurePower(tail));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = dryGain * samples[index] + wetGain * tail[index];
  }
}

export function applyAcoustics(audio: StereoAudio, { lowpassHz, reverb }: Acoustics): void {
  for (const channel of ['left', 'right'] as const) {
    if (lowpassHz) applyBiquad(audio[channel], designLowpass(lowpassHz, SAMPLE_RATE));
    if (reverb) applyReverb(audio[channel], COMB_DELAYS[channel], reverb);
  }
}

export function applyAutoPan({ left, right }: StereoAudio, periodSec: number): void {
  const step = (TWO_PI * countCycles(left.length / SAMPLE_RATE, periodSec)) / left.length;
  for (let index = 0; index < left.length; index++) {
    const pan = PAN_DEPTH * Math.sin(step * index);
    left[index] *= Math.sqrt(1 - pan);
    right[index] *= Math.sqrt(1 + pan);
  }
}
