import { SAMPLE_RATE } from './loop';

export interface Sweep {
  response: 'lowpass' | 'bandpass';
  /** The cutoff at intensity 1. */
  cutoffHz: number;
  q: number;
  sweepOctaves: number;
}

const UPDATE_MASK = 31;
const WARM_UP_FRAMES = SAMPLE_RATE;

/** A trapezoidal state-variable filter, which stays stable while `intensity` moves its cutoff. */
export function applySweptFilter(
  samples: Float32Array,
  intensity: Float32Array,
  { response, cutoffHz, q, sweepOctaves }: Sweep,
): void {
  const isLowpass = response === 'lowpass';
  let bandState = 0;
  let lowState = 0;
  let tangent = 0;
  let scale = 0;
  // Negative steps prime the state with the end of the loop.
  for (let step = -WARM_UP_FRAMES; step < samples.length; step++) {
    const index = step < 0 ? step + samples.length : step;
    if ((step & UPDATE_MASK) === 0) {
      const frequencyHz = cutoffHz * 2 ** (sweepOctaves * (intensity[index] - 1));
      tangent = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE);
      scale = 1 / (1 + tangent * (tangent + 1 / q));
    }
    const band = scale * (bandState + tangent * (samples[index] - lowState));
    const low = lowState + tangent * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    if (step >= 0) samples[index] = isLowpass ? low : band;
  }
}
