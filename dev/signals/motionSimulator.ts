import { MOTION_SAMPLE_RATE_HZ } from '@/types/epoch';
import { probit } from 'simple-statistics';

import { createRandom, type Random } from './audio/random';

type Range = readonly [min: number, max: number];

const GRAVITY_MG: Range = [985, 1015];
const SENSOR_NOISE_MG: Range = [0.6, 1.1];
const POSTURE_GAIN: Range = [1, 1.25];
const BREATHING_INTERVAL_SEC = 20;
const NOISE_TABLE_LENGTH = 4096;

const SETTLING_MIN: Range = [8, 25];
const AWAKENING_MIN: Range = [2.5, 7];
const RESTLESS_NIGHT_PROBABILITY = 0.25;
const RESTLESS_FACTOR: Range = [1.5, 2.2];
const CALM_FACTOR: Range = [0.7, 1.2];
const AWAKENING_PROBABILITY = { afterDeep: 0.12, afterRem: 0.5 };

/** Typical minutes of each part of a cycle; the last row repeats. */
const CYCLES = [
  { descent: 0, deep: 48, ascent: 24, rem: 12 },
  { descent: 24, deep: 25, ascent: 24, rem: 18 },
  { descent: 32, deep: 14, ascent: 27, rem: 22 },
  { descent: 36, deep: 6, ascent: 26, rem: 26 },
  { descent: 38, deep: 0, ascent: 28, rem: 26 },
];
const DURATION_FACTOR: Range = [0.75, 1.25];

const TURN = { amplitudeMg: [30, 140], durationSec: [3, 9] } as const;
const TWITCH = { amplitudeMg: [2, 8], durationSec: [1, 2] } as const;

/** `breathingVariation` is the relative change of the resting level between intervals. */
const ACTIVITY = {
  awake: { turnsPerHour: 200, twitchesPerHour: 240, breathingVariation: 0.3 },
  drowsy: { turnsPerHour: 0, twitchesPerHour: 20, breathingVariation: 0.1 },
  rem: { turnsPerHour: 1.5, twitchesPerHour: 26, breathingVariation: 0.25 },
  light: { turnsPerHour: 3.5, twitchesPerHour: 4, breathingVariation: 0.05 },
  deep: { turnsPerHour: 0, twitchesPerHour: 0.5, breathingVariation: 0.01 },
};

interface Bout {
  phase: keyof typeof ACTIVITY;
  durationSec: number;
}

export interface MotionSimulator {
  /** Acceleration magnitudes of the next second, in mg, gravity included. */
  generateSecond(): number[];
}

function* generateBouts(random: Random, restlessness: number): Generator<Bout, never> {
  const drawSleep = (phase: Bout['phase'], minutes: number): Bout => ({
    phase,
    durationSec: 60 * minutes * random.drawUniform(...DURATION_FACTOR),
  });
  const drawAwakening = (probability: number): Bout => {
    const isAwakened = random.drawBoolean(probability * restlessness);
    const minutes = isAwakened ? restlessness * random.drawUniform(...AWAKENING_MIN) : 0;
    return { phase: 'awake', durationSec: 60 * minutes };
  };

  const settlingSec = 60 * random.drawUniform(...SETTLING_MIN);
  yield { phase: 'awake', durationSec: settlingSec / 2 };
  yield { phase: 'drowsy', durationSec: settlingSec / 2 };
  for (let cycleIndex = 0; ; cycleIndex += 1) {
    const cycle = CYCLES[Math.min(cycleIndex, CYCLES.length - 1)];
    yield drawSleep('light', cycle.descent);
    yield drawSleep('deep', cycle.deep / Math.sqrt(restlessness));
    yield drawAwakening(AWAKENING_PROBABILITY.afterDeep);
    yield drawSleep('light', cycle.ascent);
    yield drawSleep('rem', cycle.rem);
    yield drawAwakening(AWAKENING_PROBABILITY.afterRem);
  }
}

/** Returns a function that gives the signal's standard deviation, in mg, for each next second. */
function createAmplitudeSource(random: Random): () => number {
  const isRestless = random.drawBoolean(RESTLESS_NIGHT_PROBABILITY);
  const restlessness = random.drawUniform(...(isRestless ? RESTLESS_FACTOR : CALM_FACTOR));
  const noiseMg = random.drawUniform(...SENSOR_NOISE_MG);
  const bouts = generateBouts(random, restlessness);
  let activity = ACTIVITY.awake;
  let elapsedSec = 0;
  let boutEndSec = 0;
  let movement = { amplitudeMg: 0, endSec: 0 };
  let postureGain = 1;
  let breathingGain = 1;

  function startMovement(kind: { amplitudeMg: Range; durationSec: Range }): void {
    movement = {
      amplitudeMg: random.drawLogUniform(...kind.amplitudeMg),
      endSec: elapsedSec + random.drawUniform(...kind.durationSec),
    };
    if (kind === TURN) postureGain = random.drawUniform(...POSTURE_GAIN);
  }

  function startNextBout(): void {
    const { phase, durationSec } = bouts.next().value;
    activity = ACTIVITY[phase];
    boutEndSec = elapsedSec + durationSec;
    // An awakening of zero length leaves only this turn, as at the end of most cycles.
    if (phase === 'awake') startMovement(TURN);
  }

  function drawMovement(): void {
    const turnsPerHour = activity.turnsPerHour * restlessness;
    const draw = random.drawUniform(0, 3600);
    if (draw < turnsPerHour) startMovement(TURN);
    else if (draw < turnsPerHour + activity.twitchesPerHour) startMovement(TWITCH);
  }

  return () => {
    if (elapsedSec >= boutEndSec) startNextBout();
    if (elapsedSec >= movement.endSec) drawMovement();
    if (elapsedSec % BREATHING_INTERVAL_SEC === 0) {
      breathingGain = 1 + activity.breathingVariation * random.drawUniform(-1, 1);
    }
    const movementMg = elapsedSec < movement.endSec ? movement.amplitudeMg : 0;
    elapsedSec += 1;
    return noiseMg * postureGain * breathingGain + movementMg;
  };
}

/** Simulates a phone on a mattress from lights out, for a night of any length. */
export function createMotionSimulator(seed: number): MotionSimulator {
  const random = createRandom(seed);
  const getNextAmplitudeMg = createAmplitudeSource(random);
  const gravityMg = random.drawUniform(...GRAVITY_MG);
  // Reading normal values from a table at a random offset costs one draw a second instead of ten.
  const noiseTable = Array.from({ length: NOISE_TABLE_LENGTH }, () =>
    probit(random.drawUniform(0.001, 0.999)),
  );

  return {
    generateSecond() {
      const amplitudeMg = getNextAmplitudeMg();
      const offset = Math.floor(random.drawUniform(0, NOISE_TABLE_LENGTH - MOTION_SAMPLE_RATE_HZ));
      const magnitudesMg: number[] = [];
      for (let index = 0; index < MOTION_SAMPLE_RATE_HZ; index += 1) {
        magnitudesMg.push(gravityMg + amplitudeMg * noiseTable[offset + index]);
      }
      return magnitudesMg;
    },
  };
}
