import { applyLowPass, applyResonances, type Resonance } from '@/dev/signals/audio/filters';
import { synthesizePinkNoise, synthesizeWhiteNoise } from '@/dev/signals/audio/noise';
import type { Random } from '@/dev/signals/audio/random';
import { applyFades, mixSignal, type Signal } from '@/dev/signals/audio/signal';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';
import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

import { applyBreathContour } from './augmentation';

export type Range = [min: number, max: number];

const RIGID_BODY_MODE_COUNT = 10;
const RESONANCE_RANGES_HZ = [
  [90, 300],
  [300, 800],
  [800, 1700],
  [1700, 3800],
];

export function drawResonances(random: Random): Resonance[] {
  return RESONANCE_RANGES_HZ.map(([minHz, maxHz]) => {
    const frequencyHz = random.drawLogUniform(minHz, maxHz);
    const bandwidthHz = 50 + frequencyHz * random.drawUniform(0.05, 0.3);
    return { frequencyHz, bandwidthHz, gain: random.drawLogUniform(0.1, 1) };
  });
}

function drawSampleCount(random: Random): number {
  return convertSecToSamples(random.drawLogUniform(0.6, 3));
}

/** Returns the phase, from 0 to 1, of an oscillator whose frequency varies with time. */
function integratePhase(sampleCount: number, getFrequencyHz: (timeSec: number) => number): Signal {
  let phase = 0;
  return new Float32Array(sampleCount).map((_, index) => {
    phase = (phase + getFrequencyHz(index / AUDIO_SAMPLE_RATE_HZ) / AUDIO_SAMPLE_RATE_HZ) % 1;
    return phase;
  });
}

/** A phone's vibration motor: it spins up to a steady tone and rattles once per revolution. */
function synthesizeVibration(random: Random): Signal {
  const frequencyHz = random.drawUniform(100, 260);
  const spinUpSec = random.drawLogUniform(0.005, 0.15);
  const rattleGain = random.drawLogUniform(0.05, 10);
  const roughness = random.drawLogUniform(0.02, 2);
  const phases = integratePhase(
    drawSampleCount(random),
    (timeSec) => frequencyHz * (1 - Math.exp(-timeSec / spinUpSec) / 2),
  );
  const noise = synthesizeWhiteNoise(phases.length, random);
  const impacts = phases.map(
    (phase, index) => Math.exp(-12 * phase) * (1 + roughness * noise[index]),
  );
  const output = phases.map((phase) => Math.sin(2 * Math.PI * phase) / 10);
  mixSignal(output, applyResonances(impacts, drawResonances(random)), 0, rattleGain);
  return applyFades(output, convertSecToSamples(spinUpSec), convertSecToSamples(spinUpSec));
}

/** A bowed, sung or synthesizer note with vibrato. */
function synthesizeNote(random: Random): Signal {
  const frequencyHz = random.drawLogUniform(55, 700);
  const vibratoDepth = random.drawLogUniform(0.0005, 0.02);
  const vibratoHz = random.drawUniform(4, 7);
  const phases = integratePhase(
    drawSampleCount(random),
    (timeSec) => frequencyHz * (1 + vibratoDepth * Math.sin(2 * Math.PI * vibratoHz * timeSec)),
  );
  const tone = random.drawBoolean(0.25)
    ? phases.map((phase) => Math.sin(2 * Math.PI * phase))
    : applyResonances(phases, drawResonances(random));
  return applyBreathContour(tone, random);
}

/** A wave, a gust or rustling bedding. */
function synthesizeNoiseSwell(random: Random): Signal {
  const synthesizeNoise = random.drawItem([synthesizePinkNoise, synthesizeWhiteNoise]);
  const noise = synthesizeNoise(drawSampleCount(random), random);
  return applyBreathContour(applyLowPass(noise, random.drawLogUniform(100, 8000)), random);
}

/** Impulses of random strength, whose rate sweeps around `rateHz`. */
function synthesizeImpulses(rateHz: number, random: Random): Signal {
  const sweepOctaves = random.drawLogUniform(0.005, 1);
  const sweepHz = random.drawLogUniform(0.2, 3);
  const phases = integratePhase(
    drawSampleCount(random),
    (timeSec) => rateHz * 2 ** (sweepOctaves * Math.sin(2 * Math.PI * sweepHz * timeSec)),
  );
  return phases.map((phase, index) =>
    index > 0 && phase < phases[index - 1] ? random.drawUniform(0.4, 1) : 0,
  );
}

function drawModes(frequencyHz: Range, bandwidthHz: Range, random: Random): Resonance[] {
  return Array.from({ length: RIGID_BODY_MODE_COUNT }, () => ({
    frequencyHz: random.drawLogUniform(...frequencyHz),
    bandwidthHz: random.drawLogUniform(...bandwidthHz),
    gain: random.drawLogUniform(0.2, 1),
  }));
}

/** A creak, ticking or a ringing bell: impacts on a hard body, which rings longer than tissue. */
function synthesizeImpacts(random: Random): Signal {
  const impulses = synthesizeImpulses(random.drawLogUniform(7, 200), random);
  const ringing = applyResonances(impulses, drawModes([200, 6000], [4, 40], random));
  return random.drawBoolean(0.5) ? applyBreathContour(ringing, random) : ringing;
}

/** A comb or a zipper: it flutters like a snore, but is too small to resonate below 1 kHz. */
function synthesizeScraping(random: Random): Signal {
  const impulses = synthesizeImpulses(random.drawLogUniform(10, 100), random);
  const modes = drawModes([1000, 6000], [40, 400], random);
  return applyBreathContour(applyResonances(impulses, modes), random);
}

export function synthesizeNonSnore(random: Random): Signal {
  return random.drawItem([
    synthesizeVibration,
    synthesizeNote,
    synthesizeNoiseSwell,
    synthesizeImpacts,
    synthesizeScraping,
  ])(random);
}
