import type { StereoAudio } from '../../../pack/types';
import { DECAY_SPAN, fadeEdges } from '../grains';
import { SAMPLE_RATE, TWO_PI } from '../loop';
import { drawLogUniform, type Random } from '../random';
import { countGrains, scatterGrains } from '../scatter';
import type { BubblesSpec, Range, RenderContext } from '../types';

const BURST_GAP_MS: Range = [12, 90];
// Coefficients of f and f^1.5 in the damping, in 1/s, of a bubble that rings at f Hz.
const LINEAR_DAMPING = 0.043;
const SUPERLINEAR_DAMPING = 0.0014;
/** Large, low bubbles are louder than small ones. */
const SIZE_EXPONENT = 0.25;

function createBubble({ bandHz, rise }: BubblesSpec, random: Random): Float32Array {
  // The geometric mean of two draws thins out the edges of the band.
  const startHz = Math.sqrt(drawLogUniform(random, bandHz) * drawLogUniform(random, bandHz));
  const damping = LINEAR_DAMPING * startHz + SUPERLINEAR_DAMPING * startHz ** 1.5;
  const decayFrames = (SAMPLE_RATE / damping) * drawLogUniform(random, [0.6, 1.4]);
  const risePerFrame = (2 * rise * random()) / decayFrames;
  const step = (TWO_PI * startHz) / SAMPLE_RATE;
  const gain = (bandHz[0] / startHz) ** SIZE_EXPONENT;
  const grain = new Float32Array(Math.round(DECAY_SPAN * decayFrames));
  for (let index = 0; index < grain.length; index++) {
    const phase = step * index * (1 + (risePerFrame * index) / 2);
    grain[index] = gain * Math.exp(-index / decayFrames) * Math.sin(phase);
  }
  fadeEdges(grain, SAMPLE_RATE / startHz);
  return grain;
}

export function renderBubbles(spec: BubblesSpec, context: RenderContext): StereoAudio {
  const grains = Array.from({ length: countGrains(spec, context.durationSec) }, () =>
    createBubble(spec, context.random),
  );
  return scatterGrains(grains, { ...spec, burstGapMs: BURST_GAP_MS }, context);
}
