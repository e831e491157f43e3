import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

import { mixSignal, type Signal } from './signal';

export interface Resonance {
  frequencyHz: number;
  bandwidthHz: number;
  gain: number;
}

/** One pole, 6 dB per octave. */
export function applyLowPass(signal: Signal, cutoffHz: number): Signal {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / AUDIO_SAMPLE_RATE_HZ);
  const output = new Float32Array(signal.length);
  let state = 0;
  for (let index = 0; index < signal.length; index++) {
    state += smoothing * (signal[index] - state);
    output[index] = state;
  }
  return output;
}

export function applyHighPass(signal: Signal, cutoffHz: number): Signal {
  const output = signal.slice();
  mixSignal(output, applyLowPass(signal, cutoffHz), 0, -1);
  return output;
}

/** A biquad with unit gain at `frequencyHz`. */
export function applyBandPass(signal: Signal, frequencyHz: number, bandwidthHz: number): Signal {
  const omega = (2 * Math.PI * frequencyHz) / AUDIO_SAMPLE_RATE_HZ;
  const alpha = (Math.sin(omega) * bandwidthHz) / (2 * frequencyHz);
  const feedforward = alpha / (1 + alpha);
  const feedback1 = (2 * Math.cos(omega)) / (1 + alpha);
  const feedback2 = (alpha - 1) / (1 + alpha);
  const output = new Float32Array(signal.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < signal.length; index++) {
    const state = signal[index] + feedback1 * state1 + feedback2 * state2;
    output[index] = feedforward * (state - state2);
    state2 = state1;
    state1 = state;
  }
  return output;
}

export function applyResonances(signal: Signal, resonances: Resonance[]): Signal {
  const output = new Float32Array(signal.length);
  for (const { frequencyHz, bandwidthHz, gain } of resonances) {
    mixSignal(output, applyBandPass(signal, frequencyHz, bandwidthHz), 0, gain);
  }
  return output;
}
