import { createSilence } from '../../../audio/levels';
import type { StereoAudio } from '../../../pack/types';
import { addSinusoid, DECAY_SPAN, fadeEdges } from '../grains';
import { addGrain, countCycles, FRAMES_PER_MS, SAMPLE_RATE, wrapFrame } from '../loop';
import { drawItem, drawLogUniform, drawSigned, type Random } from '../random';
import type { ChimesSpec, Range, RenderContext } from '../types';

/** An imperfectly round body splits each mode in two, which beat against each other. */
const MODE_SPLIT_HZ: Range = [0.4, 2.5];
const SPLIT_MODE_GAIN = 0.4;
const STRIKE_GAIN: Range = [0.5, 1];
const MAX_STRIKE_SHIFT = 0.4;
const STEREO_WIDTH = 0.7;

function createStrike(
  noteHz: number,
  { partialRatios, decaySec, attackMs = 2 }: ChimesSpec,
  random: Random,
): Float32Array {
  const grain = new Float32Array(Math.round(DECAY_SPAN * decaySec * SAMPLE_RATE));
  for (const ratio of partialRatios) {
    const frequencyHz = noteHz * ratio;
    const gain = drawLogUniform(random, STRIKE_GAIN) / ratio;
    const decayFrames = (decaySec * SAMPLE_RATE) / Math.sqrt(ratio);
    const splitHz = frequencyHz + drawLogUniform(random, MODE_SPLIT_HZ);
    addSinusoid(grain, { frequencyHz, gain, decayFrames });
    addSinusoid(grain, { frequencyHz: splitHz, gain: gain * SPLIT_MODE_GAIN, decayFrames });
  }
  fadeEdges(grain, attackMs * FRAMES_PER_MS);
  return grain;
}

export function renderChimes(
  spec: ChimesSpec,
  { durationSec, frameCount, random, intensity }: RenderContext,
): StereoAudio {
  const audio = createSilence(frameCount, SAMPLE_RATE);
  const grains = spec.notesHz.map((noteHz) => createStrike(noteHz, spec, random));
  const strikeCount = countCycles(durationSec, 1 / spec.rateHz);
  for (let index = 0; index < strikeCount; index++) {
    const position = index + 0.5 + MAX_STRIKE_SHIFT * drawSigned(random);
    const frame = wrapFrame((position / strikeCount) * frameCount, frameCount);
    if (random() >= intensity[frame]) continue;
    const gain = intensity[frame] * drawLogUniform(random, STRIKE_GAIN);
    addGrain(audio, drawItem(random, grains), {
      frame,
      gain,
      pan: STEREO_WIDTH * drawSigned(random),
    });
  }
  return audio;
}
