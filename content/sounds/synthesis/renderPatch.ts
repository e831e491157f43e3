import { applyAcoustics, applyAutoPan } from './acoustics';
import { renderBubbles } from './generators/bubbles';
import { renderCalls } from './generators/calls';
import { renderChimes } from './generators/chimes';
import { renderImpacts, renderPulses, renderRhythm } from './generators/impacts';
import { renderNoise, renderWhistle } from './generators/noise';
import { renderBeat, renderTones } from './generators/tones';
import { SAMPLE_RATE } from './loop';
import { renderMotion } from './motion';
import { createRandom } from './random';
import type { GeneratorSpec, Patch, RenderContext } from './types';
import { applyBiquad, designHighpass } from '../../audio/biquad';
import { createSilence, mixInto } from '../../audio/levels';
import { computeNormalizationGain } from '../../audio/loudness';
import type { StereoAudio } from '../../pack/types';

/** The loudness of a layer whose `levelDb` is 0. */
const REFERENCE_LUFS = -24;
const SUBSONIC_CUTOFF_HZ = 24;

function runGenerator(spec: GeneratorSpec, context: RenderContext): StereoAudio {
  switch (spec.type) {
    case 'noise':
      return renderNoise(spec, context);
    case 'whistle':
      return renderWhistle(spec, context);
    case 'impacts':
      return renderImpacts(spec, context);
    case 'rhythm':
      return renderRhythm(spec, context);
    case 'pulses':
      return renderPulses(spec, context);
    case 'bubbles':
      return renderBubbles(spec, context);
    case 'chimes':
      return renderChimes(spec, context);
    case 'calls':
      return renderCalls(spec, context);
    case 'tones':
      return renderTones(spec, context);
    case 'beat':
      return renderBeat(spec, context);
  }
}

function renderLayer({ seed, durationSec, layers }: Patch, layerIndex: number): StereoAudio {
  const layer = layers[layerIndex];
  const frameCount = durationSec * SAMPLE_RATE;
  const intensity = layer.motion
    ? renderMotion(layer.motion, durationSec, seed)
    : new Float32Array(frameCount).fill(1);
  const random = createRandom(`${seed}/layer/${layerIndex}`);
  const audio = runGenerator(layer, { durationSec, frameCount, random, intensity });
  if (layer.panPeriodSec) applyAutoPan(audio, layer.panPeriodSec);
  applyAcoustics(audio, layer);
  return audio;
}

/** Renders one period of a loop. The same patch always gives the same samples. */
export function renderPatch(patch: Patch): StereoAudio {
  const mix = createSilence(patch.durationSec * SAMPLE_RATE, SAMPLE_RATE);
  patch.layers.forEach(({ levelDb = 0 }, index) => {
    const audio = renderLayer(patch, index);
    mixInto(mix, audio, computeNormalizationGain(audio, REFERENCE_LUFS + levelDb));
  });
  applyAcoustics(mix, patch);
  for (const samples of [mix.left, mix.right]) {
    applyBiquad(samples, designHighpass(SUBSONIC_CUTOFF_HZ, SAMPLE_RATE));
  }
  return mix;
}
