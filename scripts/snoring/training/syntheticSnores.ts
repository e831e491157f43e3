import { applyResonances, type Resonance } from '@/dev/signals/audio/filters';
import { synthesizeWhiteNoise } from '@/dev/signals/audio/noise';
import type { Random } from '@/dev/signals/audio/random';
import { mixSignal, normalizePeak, type Signal } from '@/dev/signals/audio/signal';
import { synthesizeSnore } from '@/dev/signals/audio/snore';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';

import { applyBreathContour } from './augmentation';
import { drawResonances, type Range } from './syntheticSounds';

interface SnoreType {
  flutterHz: Range;
  jitter: Range;
  turbulence: Range;
  /** Level of the unmodulated airflow relative to the vibration. */
  airflowDb: Range;
  /** Multiplies the gain of each formant, from the lowest to the highest. */
  formantGains: number[];
}

const SNORE_TYPES: Record<string, SnoreType> = {
  palatal: {
    flutterHz: [18, 60],
    jitter: [0.03, 0.3],
    turbulence: [0.1, 2],
    airflowDb: [-30, -10],
    formantGains: [1, 0.7, 0.4, 0.2],
  },
  nasal: {
    flutterHz: [70, 170],
    jitter: [0.01, 0.1],
    turbulence: [0.05, 0.8],
    airflowDb: [-28, -8],
    formantGains: [1, 0.4, 0.2, 0.2],
  },
  breathy: {
    flutterHz: [25, 110],
    jitter: [0.1, 0.5],
    turbulence: [2, 8],
    airflowDb: [-14, -3],
    formantGains: [0.7, 1, 1, 0.7],
  },
  highPitched: {
    flutterHz: [130, 320],
    jitter: [0.03, 0.2],
    turbulence: [0.3, 2],
    airflowDb: [-20, -5],
    formantGains: [0.5, 1, 1, 0.5],
  },
};

/** Synthesizes an inhalation during part of which the airway vibrates. */
export function synthesizeRandomSnore(random: Random): Signal {
  const type = random.drawItem(Object.values(SNORE_TYPES));
  const formants = drawResonances(random).map((formant, index): Resonance => ({
    ...formant,
    gain: formant.gain * type.formantGains[index],
  }));
  const timbre = {
    flutterHz: random.drawLogUniform(...type.flutterHz),
    jitter: random.drawLogUniform(...type.jitter),
    turbulence: random.drawLogUniform(...type.turbulence),
    formants,
  };
  const durationSec = random.drawLogUniform(0.8, 2.4);
  const vibration = synthesizeSnore(timbre, durationSec * random.drawUniform(0.55, 1), random);
  const noise = applyResonances(
    synthesizeWhiteNoise(convertSecToSamples(durationSec), random),
    formants,
  );
  const output = normalizePeak(
    applyBreathContour(noise, random),
    random.drawUniform(...type.airflowDb),
  );
  const offset = Math.floor(random.drawUniform(0, output.length - vibration.length));
  mixSignal(output, normalizePeak(vibration, 0), offset);
  return output;
}
