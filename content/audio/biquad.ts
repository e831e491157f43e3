/** Coefficients of a second-order section, normalized so that a0 is 1. */
export interface Biquad {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

const WARM_UP_FRAMES = 16_384;
/** Keeps a decaying filter state out of the slow subnormal range. */
const SUBNORMAL_OFFSET = 1e-25;

function designPoles(
  cutoffHz: number,
  sampleRate: number,
  q: number,
): { k: number; a0: number; a1: number; a2: number } {
  const k = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const a0 = 1 + k / q + k * k;
  return { k, a0, a1: (2 * (k * k - 1)) / a0, a2: (1 - k / q + k * k) / a0 };
}

export function designLowpass(cutoffHz: number, sampleRate: number): Biquad {
  const { k, a0, a1, a2 } = designPoles(cutoffHz, sampleRate, Math.SQRT1_2);
  const b0 = (k * k) / a0;
  return { b0, b1: 2 * b0, b2: b0, a1, a2 };
}

export function designHighpass(cutoffHz: number, sampleRate: number, q = Math.SQRT1_2): Biquad {
  const { a0, a1, a2 } = designPoles(cutoffHz, sampleRate, q);
  return { b0: 1 / a0, b1: -2 / a0, b2: 1 / a0, a1, a2 };
}

export function designHighShelf(cutoffHz: number, sampleRate: number, gain: number): Biquad {
  const { k, a0, a1, a2 } = designPoles(cutoffHz, sampleRate, Math.SQRT1_2);
  const band = Math.sqrt(2 * gain) * k;
  return {
    b0: (gain + band + k * k) / a0,
    b1: (2 * (k * k - gain)) / a0,
    b2: (gain - band + k * k) / a0,
    a1,
    a2,
  };
}

/** Filters in place. The state is primed with the end of `samples`, so a loop stays periodic. */
export function applyBiquad(samples: Float32Array, { b0, b1, b2, a1, a2 }: Biquad): void {
  const { length } = samples;
  let state1 = 0;
  let state2 = 0;
  for (let index = -Math.min(WARM_UP_FRAMES, length); index < length; index++) {
    const input = samples[index < 0 ? index + length : index];
    const output = b0 * input + state1;
    state1 = b1 * input + state2 - a1 * output;
    state2 = b2 * input + SUBNORMAL_OFFSET - a2 * output;
    if (index >= 0) samples[index] = output;
  }
}
