import { applyLowPass } from './filters';
import type { Random } from './random';
import { mixSignal, type Signal } from './signal';

const PINK_POLES_HZ = [20, 120, 720, 4320];

export function synthesizeWhiteNoise(sampleCount: number, random: Random): Signal {
  return new Float32Array(sampleCount).map(() => random.drawUniform(-1, 1));
}

/** Approximates a slope of 3 dB per octave with parallel low-pass filters. */
export function synthesizePinkNoise(sampleCount: number, random: Random): Signal {
  const whiteNoise = synthesizeWhiteNoise(sampleCount, random);
  const pinkNoise = new Float32Array(sampleCount);
  for (const poleHz of PINK_POLES_HZ)
    mixSignal(pinkNoise, applyLowPass(whiteNoise, poleHz), 0, poleHz ** -0.5);
  return pinkNoise;
}
