import { createSilence } from '../../../audio/levels';
import type { StereoAudio } from '../../../pack/types';
import { createImpactGrains } from '../grains';
import { addGrain, countCycles, SAMPLE_RATE, wrapFrame } from '../loop';
import { drawItem, drawSigned } from '../random';
import { countGrains, scatterGrains } from '../scatter';
import type { ImpactsSpec, PulsesSpec, Range, RenderContext, RhythmSpec } from '../types';

const BURST_GAP_MS: Range = [3, 45];
const RHYTHM_GRAIN_COUNT = 24;
const RHYTHM_WIDTH = 0.45;
const MAX_STEP_SHIFT = 0.4;
const MAX_GAIN_LOSS = 0.7;
const PULSE_GRAIN_COUNT = 6;
const PULSE_WIDTH = 0.3;
const PULSE_JITTER = 0.04;
const PULSE_VARIATION_GAIN = 0.4;

export function renderImpacts(spec: ImpactsSpec, context: RenderContext): StereoAudio {
  const grains = createImpactGrains(spec, countGrains(spec, context.durationSec), context.random);
  return scatterGrains(grains, { ...spec, burstGapMs: BURST_GAP_MS }, context);
}

export function renderRhythm(
  spec: RhythmSpec,
  { durationSec, frameCount, random, intensity }: RenderContext,
): StereoAudio {
  const { periodSec, steps, jitter = 0 } = spec;
  const audio = createSilence(frameCount, SAMPLE_RATE);
  const grains = createImpactGrains(spec, RHYTHM_GRAIN_COUNT, random);
  const pans = steps.map(() => RHYTHM_WIDTH * drawSigned(random));
  const stepCount = countCycles(durationSec, periodSec) * steps.length;
  for (let index = 0; index < stepCount; index++) {
    const step = index % steps.length;
    if (steps[step] === 0) continue;
    const position = index + 0.5 + MAX_STEP_SHIFT * jitter * drawSigned(random);
    const frame = wrapFrame((position / stepCount) * frameCount, frameCount);
    const gain = steps[step] * intensity[frame] * (1 - MAX_GAIN_LOSS * jitter * random());
    // A machine strikes the same point on every cycle; a hand does not.
    const grain = random() < jitter ? drawItem(random, grains) : grains[step % grains.length];
    addGrain(audio, grain, { frame, gain, pan: pans[step] });
  }
  return audio;
}

export function renderPulses(
  spec: PulsesSpec,
  { frameCount, random, intensity }: RenderContext,
): StereoAudio {
  const [slowHz, fastHz] = spec.ratesHz;
  const audio = createSilence(frameCount, SAMPLE_RATE);
  const [mainGrain, ...variations] = createImpactGrains(spec, PULSE_GRAIN_COUNT, random);
  const phaseSteps = intensity.map((value) => (slowHz + (fastHz - slowHz) * value) / SAMPLE_RATE);
  const pulseCount = phaseSteps.reduce((sum, step) => sum + step, 0);
  // A whole number of pulses keeps the rhythm across the loop seam.
  const rateScale = Math.round(pulseCount) / pulseCount;
  let phase = 0.5;
  for (let index = 0; index < frameCount; index++) {
    phase += phaseSteps[index] * rateScale;
    if (phase < 1) continue;
    phase -= 1;
    const frame = index + (PULSE_JITTER * drawSigned(random)) / phaseSteps[index];
    const gain = intensity[index];
    addGrain(audio, mainGrain, { frame, gain, pan: -PULSE_WIDTH / 2 });
    addGrain(audio, drawItem(random, variations), {
      frame,
      gain: gain * PULSE_VARIATION_GAIN,
      pan: 2 * PULSE_WIDTH,
    });
  }
  return audio;
}
