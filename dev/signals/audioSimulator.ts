import { convertSecToSamples } from '@/domain/snoring/detector/levels';
import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

import { applyLowPass } from './audio/filters';
import { synthesizePinkNoise } from './audio/noise';
import { createRandom, type Random } from './audio/random';
import {
  applyFades,
  convertToPcm,
  mixSignal,
  normalizePeak,
  normalizeRms,
  type Signal,
} from './audio/signal';
import { type SnoreTimbre, synthesizeSnore } from './audio/snore';

export type AudioScene = 'quiet' | 'snoring' | 'snoringWithPauses' | 'noise';

export interface AudioSimulator {
  /** Returns the next second of 16 kHz audio. Buffers are reused: do not modify them. */
  generateSecond(scene: AudioScene): Int16Array;
}

const ROOM_DBFS = -58;
const BREATH_SEC = 4;
const SNORE_PEAKS_DBFS = [-38, -35, -32, -30, -27, -24, -21];
/** Loudness drifts from one group of breaths to the next, so that events differ in peak level. */
const BREATHS_PER_GROUP = 11;
const LOUDNESS_STEPS_PER_GROUP = 3;
const PAUSE_BREATH_COUNT = 4;
const ENGINE_PEAKS_DBFS = [-36, -30];

function synthesizeInhalation(random: Random): Signal {
  const timbre: SnoreTimbre = {
    flutterHz: random.drawUniform(36, 52),
    jitter: 0.08,
    turbulence: 1,
    formants: [
      { frequencyHz: random.drawUniform(130, 170), bandwidthHz: 90, gain: 1 },
      { frequencyHz: random.drawUniform(480, 600), bandwidthHz: 140, gain: 1 },
      { frequencyHz: random.drawUniform(1050, 1250), bandwidthHz: 200, gain: 0.7 },
      { frequencyHz: random.drawUniform(2400, 2700), bandwidthHz: 400, gain: 0.25 },
    ],
  };
  return synthesizeSnore(timbre, random.drawUniform(1.2, 1.7), random);
}

/** A passing vehicle: a steady engine tone over road noise. */
function synthesizeEngine(roadNoise: Signal, random: Random): Signal {
  const period = AUDIO_SAMPLE_RATE_HZ / random.drawUniform(70, 110);
  const source = normalizeRms(roadNoise, -12).map(
    (noise, index) => noise + (index % period) / period - 0.5,
  );
  const fadeCount = convertSecToSamples(0.6);
  return applyFades(applyLowPass(source, 600), fadeCount, fadeCount);
}

/** Returns one breath's length of `sound` over the room noise, in one-second buffers. */
function renderSeconds(room: Signal, sound: Signal): Int16Array[] {
  const mix = room.slice();
  mixSignal(mix, sound);
  const samples = convertToPcm(mix);
  return Array.from({ length: BREATH_SEC }, (_, second) =>
    samples.slice(second * AUDIO_SAMPLE_RATE_HZ, (second + 1) * AUDIO_SAMPLE_RATE_HZ),
  );
}

function concatenateRepeats(count: number, getSeconds: () => Int16Array[]): Int16Array[] {
  return Array.from({ length: count }, getSeconds).flat();
}

export function createAudioSimulator(seed: number): AudioSimulator {
  const random = createRandom(seed);
  const room = normalizeRms(
    synthesizePinkNoise(convertSecToSamples(BREATH_SEC), random),
    ROOM_DBFS,
  );
  const quiet = renderSeconds(room, new Float32Array());
  const snores = SNORE_PEAKS_DBFS.map((peakDbfs) =>
    renderSeconds(room, normalizePeak(synthesizeInhalation(random), peakDbfs)),
  );
  const engines = ENGINE_PEAKS_DBFS.map((peakDbfs) =>
    renderSeconds(room, normalizePeak(synthesizeEngine(room, random), peakDbfs)),
  );

  function sequenceSnores(): Int16Array[] {
    const firstIndex = Math.floor(random.drawUniform(0, snores.length - 1));
    const variants = snores.slice(firstIndex, firstIndex + LOUDNESS_STEPS_PER_GROUP);
    return concatenateRepeats(BREATHS_PER_GROUP, () => random.drawItem(variants));
  }

  const sequencers: Record<AudioScene, () => Int16Array[]> = {
    quiet: () => quiet,
    snoring: sequenceSnores,
    snoringWithPauses: () => [
      ...sequenceSnores(),
      ...concatenateRepeats(PAUSE_BREATH_COUNT, () => quiet),
    ],
    noise: () => [
      ...random.drawItem(engines),
      ...concatenateRepeats(random.drawItem([1, 2]), () => quiet),
    ],
  };
  let currentScene: AudioScene = 'quiet';
  let sequence = quiet;
  let nextIndex = 0;

  function generateSecond(scene: AudioScene): Int16Array {
    if (scene !== currentScene || nextIndex === sequence.length) {
      currentScene = scene;
      sequence = sequencers[scene]();
      nextIndex = 0;
    }
    return sequence[nextIndex++];
  }

  return { generateSecond };
}
