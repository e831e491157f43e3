import { FRAMES_PER_MS, SAMPLE_RATE, TWO_PI } from './loop';
import { drawLogUniform, drawSigned, type Random } from './random';
import type { Surface } from './types';
import { applyBiquad, designHighpass, designLowpass } from '../../audio/biquad';
import { measurePower } from '../../audio/levels';

/** A grain ends after this many time constants, 52 dB below its start. */
export const DECAY_SPAN = 6;

const MODES_PER_RANDOM_BODY = 3;
const MIN_GRAIN_FRAMES = 96;

export interface Sinusoid {
  frequencyHz: number;
  gain: number;
  /** Time constant of the exponential decay. Without it, the amplitude is constant. */
  decayFrames?: number;
  phase?: number;
}

/** Adds a sinusoid by its two-term recurrence, which avoids a `Math.sin` call per frame. */
export function addSinusoid(
  samples: Float32Array,
  { frequencyHz, gain, decayFrames = Infinity, phase = 0 }: Sinusoid,
): void {
  if (frequencyHz >= SAMPLE_RATE / 2) return;
  const step = (TWO_PI * frequencyHz) / SAMPLE_RATE;
  const radius = Math.exp(-1 / decayFrames);
  const feedback = 2 * radius * Math.cos(step);
  let previous = (gain * Math.sin(phase - step)) / radius;
  let current = gain * Math.sin(phase);
  for (let index = 0; index < samples.length; index++) {
    samples[index] += current;
    const next = feedback * current - radius * radius * previous;
    previous = current;
    current = next;
  }
}

/** Fades the start over `attackFrames` and the last quarter to zero. */
export function fadeEdges(grain: Float32Array, attackFrames: number): void {
  const releaseFrames = grain.length / 4;
  for (let index = 0; index < grain.length; index++) {
    grain[index] *= Math.min(1, index / attackFrames, (grain.length - 1 - index) / releaseFrames);
  }
}

function createNoiseBurst(
  frameCount: number,
  decayFrames: number,
  { bandHz }: Surface,
  random: Random,
): Float32Array {
  const burst = new Float32Array(frameCount).map(
    (_, index) => drawSigned(random) * Math.exp(-index / decayFrames),
  );
  // Each impact covers its own part of the band, so that no two have the same timbre.
  const centerHz = drawLogUniform(random, bandHz);
  applyBiquad(burst, designHighpass(Math.sqrt(bandHz[0] * centerHz), SAMPLE_RATE));
  applyBiquad(burst, designLowpass(Math.sqrt(bandHz[1] * centerHz), SAMPLE_RATE));
  return burst;
}

function createImpact(surface: Surface, modesHz: number[], random: Random): Float32Array {
  const { bandHz, decayMs, ring } = surface;
  const decayFrames = decayMs * FRAMES_PER_MS * drawLogUniform(random, [0.7, 1.3]);
  const frameCount = Math.max(MIN_GRAIN_FRAMES, Math.round(DECAY_SPAN * decayFrames));
  const modes = new Float32Array(frameCount);
  for (const frequencyHz of modesHz) {
    // Higher modes are weaker and lose their energy sooner.
    const rolloff = Math.sqrt(bandHz[0] / frequencyHz);
    addSinusoid(modes, {
      frequencyHz,
      gain: rolloff * drawSigned(random),
      decayFrames: decayFrames * rolloff,
    });
  }
  const burstFrames = Math.max(8, decayFrames * (1 - ring) ** 2);
  const burst = createNoiseBurst(frameCount, burstFrames, surface, random);
  const modeGain = ring / Math.sqrt(measurePower(modes));
  const burstGain = (1 - ring) / Math.sqrt(measurePower(burst));
  const grain = modes.map((sample, index) => modeGain * sample + burstGain * burst[index]);
  // The contact lasts about one period of the highest frequency.
  fadeEdges(grain, SAMPLE_RATE / bandHz[1]);
  return grain;
}

/** Draws one mode from each of `modeCount` equal logarithmic divisions of the band. */
function drawBodyModes(
  { bandHz: [lowHz, highHz] }: Surface,
  modeCount: number,
  random: Random,
): number[] {
  return Array.from(
    { length: modeCount },
    (_, index) => lowHz * (highHz / lowHz) ** ((index + random()) / modeCount),
  );
}

/** Returns `grainCount` different impacts on `surface`. */
export function createImpactGrains(
  surface: Surface,
  grainCount: number,
  random: Random,
): Float32Array[] {
  const fixedModesHz = surface.modeCount ? drawBodyModes(surface, surface.modeCount, random) : null;
  const drawModes = (): number[] =>
    Array.from({ length: MODES_PER_RANDOM_BODY }, () => drawLogUniform(random, surface.bandHz));
  return Array.from({ length: grainCount }, () =>
    createImpact(surface, fixedModesHz ?? drawModes(), random),
  );
}
