import { convertSecToSamples } from '@/domain/snoring/detector/levels';
import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

import { applyResonances, type Resonance } from './filters';
import { synthesizeWhiteNoise } from './noise';
import type { Random } from './random';
import { applyFades, type Signal } from './signal';

export interface SnoreTimbre {
  /** How often the soft palate closes the airway. */
  flutterHz: number;
  /** Relative variation of the flutter period. */
  jitter: number;
  /** Amplitude of airflow noise relative to the pulses. */
  turbulence: number;
  formants: Resonance[];
}

const PULSE_DECAY_PER_PERIOD = 6;
const STEADY_AIRFLOW = 0.12;
const FLUTTER_GLIDE = 0.25;

/** Models one inhalation: irregular pulses and pulsed airflow noise, filtered by the airway. */
export function synthesizeSnore(timbre: SnoreTimbre, durationSec: number, random: Random): Signal {
  const sampleCount = convertSecToSamples(durationSec);
  const source = synthesizeWhiteNoise(sampleCount, random);
  let index = 0;
  while (index < sampleCount) {
    const glide = 1 + FLUTTER_GLIDE * (Math.sin((Math.PI * index) / sampleCount) - 1);
    const jitter = 1 + random.drawUniform(-timbre.jitter, timbre.jitter);
    const period = (AUDIO_SAMPLE_RATE_HZ * jitter) / (timbre.flutterHz * glide);
    const decay = Math.exp(-PULSE_DECAY_PER_PERIOD / period);
    const endIndex = Math.min(sampleCount, index + period);
    for (let pulse = random.drawUniform(0.5, 1); index < endIndex; index++, pulse *= decay) {
      source[index] = pulse + source[index] * timbre.turbulence * (pulse + STEADY_AIRFLOW);
    }
  }
  const attackCount = sampleCount * random.drawUniform(0.3, 0.6);
  const releaseCount = sampleCount * random.drawUniform(0.15, 0.4);
  return applyFades(applyResonances(source, timbre.formants), attackCount, releaseCount);
}
