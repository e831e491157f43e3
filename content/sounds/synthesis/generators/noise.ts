import { applyBiquad, designHighpass } from '../../../audio/biquad';
import { createSilence, mixInto } from '../../../audio/levels';
import type { StereoAudio } from '../../../pack/types';
import { applyEnvelope, renderStereo, SAMPLE_RATE, TWO_PI } from '../loop';
import { renderMotion } from '../motion';
import { applySweptFilter } from '../sweptFilter';
import type { NoiseSpec, RenderContext, WhistleSpec } from '../types';

/** Pole pairs of three biquads. The poles are two octaves apart; their zeros set the slope. */
const SLOPE_POLES_HZ = [
  [12, 48],
  [192, 768],
  [3072, 12_288],
];
const POLE_RATIO = 4;
const POLE_SLOPE_DB = -6;
const FLUTTER_FLOOR = 0.12;

function createWhiteNoise({ frameCount, random }: RenderContext): Float32Array {
  const samples = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) samples[index] = random() - random();
  return samples;
}

function applySlope(samples: Float32Array, slopeDb: number): void {
  const zeroRatio = POLE_RATIO ** (slopeDb / POLE_SLOPE_DB);
  const getRadius = (frequencyHz: number): number =>
    Math.exp((-TWO_PI * frequencyHz) / SAMPLE_RATE);
  for (const polesHz of SLOPE_POLES_HZ) {
    const [pole1, pole2] = polesHz.map(getRadius);
    const [zero1, zero2] = polesHz.map((poleHz) => getRadius(poleHz * zeroRatio));
    applyBiquad(samples, {
      b0: 1,
      b1: -zero1 - zero2,
      b2: zero1 * zero2,
      a1: -pole1 - pole2,
      a2: pole1 * pole2,
    });
  }
}

export function renderNoise(
  { bandHz, slopeDb, sweepOctaves = 0, flutterHz }: NoiseSpec,
  context: RenderContext,
): StereoAudio {
  const { durationSec, intensity, random } = context;
  const [lowHz, cutoffHz] = bandHz;
  const flutter = flutterHz
    ? renderMotion({ periodSec: 1 / flutterHz, floor: FLUTTER_FLOOR }, durationSec, `${random()}`)
    : null;
  return renderStereo(() => {
    const samples = createWhiteNoise(context);
    if (slopeDb !== 0) applySlope(samples, slopeDb);
    applyBiquad(samples, designHighpass(lowHz, SAMPLE_RATE));
    applySweptFilter(samples, intensity, {
      response: 'lowpass',
      cutoffHz,
      q: Math.SQRT1_2,
      sweepOctaves,
    });
    applyEnvelope(samples, intensity);
    if (flutter) applyEnvelope(samples, flutter);
    return samples;
  });
}

export function renderWhistle(
  { modesHz, q, sweepOctaves = 0 }: WhistleSpec,
  context: RenderContext,
): StereoAudio {
  const audio = createSilence(context.frameCount, SAMPLE_RATE);
  for (const cutoffHz of modesHz) {
    const sweep = { response: 'bandpass', cutoffHz, q, sweepOctaves } as const;
    const mode = renderStereo(() => {
      const samples = createWhiteNoise(context);
      // A second pass removes the hiss that the skirts of a single resonator let through.
      applySweptFilter(samples, context.intensity, sweep);
      applySweptFilter(samples, context.intensity, { ...sweep, q: 1 });
      applyEnvelope(samples, context.intensity);
      return samples;
    });
    mixInto(audio, mode, modesHz[0] / cutoffHz);
  }
  return audio;
}
