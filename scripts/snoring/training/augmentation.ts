import { applyBandPass, applyHighPass, applyLowPass } from '@/dev/signals/audio/filters';
import type { Random } from '@/dev/signals/audio/random';
import { applyFades, mixSignal, type Signal } from '@/dev/signals/audio/signal';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';

const EQUALIZER_BAND_COUNT = 2;
const REVERB_COMB_COUNT = 5;
const CUT_FADE_SAMPLE_COUNT = convertSecToSamples(0.02);

/** Shifts pitch, formants and tempo together, as a larger or smaller body would. */
export function varySpeed(signal: Signal, random: Random): Signal {
  const speed = random.drawLogUniform(0.72, 1.4);
  const output = new Float32Array(Math.floor((signal.length - 1) / speed));
  for (let index = 0; index < output.length; index++) {
    const sourceIndex = Math.floor(index * speed);
    const fraction = index * speed - sourceIndex;
    output[index] = signal[sourceIndex] * (1 - fraction) + signal[sourceIndex + 1] * fraction;
  }
  return output;
}

export function drawExcerpt(signal: Signal, maxDurationSec: number, random: Random): Signal {
  const sampleCount = Math.min(signal.length, convertSecToSamples(maxDurationSec));
  const offset = Math.floor(random.drawUniform(0, signal.length - sampleCount));
  return applyFades(
    signal.subarray(offset, offset + sampleCount),
    CUT_FADE_SAMPLE_COUNT,
    CUT_FADE_SAMPLE_COUNT,
  );
}

/** Gives any sound the contour of a breath, so that contour alone does not identify a snore. */
export function applyBreathContour(signal: Signal, random: Random): Signal {
  return applyFades(
    signal,
    signal.length * random.drawUniform(0.1, 0.6),
    signal.length * random.drawUniform(0.1, 0.5),
  );
}

/** Imitates microphones, bedding and walls. */
export function varyFrequencyResponse(signal: Signal, random: Random): Signal {
  let output: Signal = signal.slice();
  for (let band = 0; band < EQUALIZER_BAND_COUNT; band++) {
    const frequencyHz = random.drawLogUniform(80, 4000);
    const filtered = applyBandPass(output, frequencyHz, frequencyHz * random.drawUniform(0.4, 1.5));
    mixSignal(output, filtered, 0, random.drawLogUniform(0.3, 3) - 1);
  }
  if (random.drawBoolean(0.4)) {
    const cutoffHz = random.drawLogUniform(50, 300);
    output = applyHighPass(applyHighPass(output, cutoffHz), cutoffHz);
  }
  return random.drawBoolean(0.35) ? applyLowPass(output, random.drawLogUniform(150, 3000)) : output;
}

export function addReverb(signal: Signal, random: Random): Signal {
  const decaySampleCount = convertSecToSamples(random.drawUniform(0.15, 0.6));
  const wetGain = random.drawUniform(0.1, 0.6);
  const output = new Float32Array(signal.length + decaySampleCount);
  output.set(signal);
  for (let comb = 0; comb < REVERB_COMB_COUNT; comb++) {
    const delay = convertSecToSamples(random.drawUniform(0.007, 0.05));
    const feedback = 10 ** ((-3 * delay) / decaySampleCount);
    const echoes = new Float32Array(output.length);
    echoes.set(signal);
    for (let index = delay; index < echoes.length; index++)
      echoes[index] += feedback * echoes[index - delay];
    mixSignal(
      output,
      echoes,
      delay,
      wetGain * Math.sqrt(1 - feedback ** 2) * random.drawItem([-1, 1]),
    );
  }
  return output;
}
