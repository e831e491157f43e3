import { applyHighPass, applyLowPass } from '@/dev/signals/audio/filters';
import type { Random } from '@/dev/signals/audio/random';
import { mixSignal, normalizePeak, type Signal } from '@/dev/signals/audio/signal';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';

import type { Recording } from '../dataset';
import { findLoudestExcerpt } from '../excerpts';

const FILTER_ORDER = 4;
const REFLECTION_COUNT = 40;
const SHORT_EXCERPT_SEC = 1;

function limitBandwidth(signal: Signal, random: Random): Signal {
  const highPassHz = random.drawLogUniform(30, 250);
  const lowPassHz = random.drawLogUniform(1500, 8000);
  let output = signal;
  for (let stage = 0; stage < FILTER_ORDER; stage++)
    output = applyLowPass(applyHighPass(output, highPassHz), lowPassHz);
  return output;
}

function addReflections(signal: Signal, random: Random): Signal {
  const decaySampleCount = convertSecToSamples(random.drawUniform(0.2, 0.6));
  const wetGain = random.drawLogUniform(0.1, 0.8);
  const output = new Float32Array(signal.length + decaySampleCount);
  output.set(signal);
  for (let reflection = 0; reflection < REFLECTION_COUNT; reflection++) {
    const decayFraction = random.drawUniform(0.005, 0.5);
    const gain = wetGain * 10 ** (-3 * decayFraction) * random.drawItem([-1, 1]);
    mixSignal(output, signal, Math.floor(decayFraction * decaySampleCount), gain);
  }
  return output;
}

function applySaturation(signal: Signal, random: Random): Signal {
  return normalizePeak(signal, random.drawUniform(-12, 0)).map(Math.tanh);
}

/**
 * Simulates another room and microphone. The filters differ from those of training, so that
 * cross-validation does not reward a model for memorizing the augmentation.
 */
export function perturbRecording(recording: Recording, random: Random): Recording {
  let { signal } = recording;
  if (random.drawBoolean(0.6)) signal = addReflections(signal, random);
  if (random.drawBoolean(0.25)) signal = applySaturation(signal, random);
  signal = limitBandwidth(signal, random);
  if (random.drawBoolean(0.7)) return { ...recording, signal };
  return { ...recording, kind: 'clip', signal: findLoudestExcerpt(signal, SHORT_EXCERPT_SEC) };
}
