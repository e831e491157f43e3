import { applyLowPass } from '@/dev/signals/audio/filters';
import { synthesizePinkNoise, synthesizeWhiteNoise } from '@/dev/signals/audio/noise';
import { createRandom, type Random } from '@/dev/signals/audio/random';
import {
  convertToPcm,
  mixSignal,
  normalizePeak,
  normalizeRms,
  type Signal,
} from '@/dev/signals/audio/signal';
import {
  type Candidate,
  createFeatureExtractor,
} from '@/domain/snoring/detector/features/candidateFeatures';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';

import { type Recording, selectBackgrounds } from '../dataset';
import { detectSnoring } from '../detectSnoring';
import { findLoudestExcerpt, loopSignal } from '../excerpts';
import {
  addReverb,
  applyBreathContour,
  drawExcerpt,
  varyFrequencyResponse,
  varySpeed,
} from './augmentation';
import { synthesizeRandomSnore } from './syntheticSnores';
import { synthesizeNonSnore } from './syntheticSounds';

const SEED = 1;
const VARIANTS_PER_SNORE_GROUP = 250;
const VARIANTS_PER_NON_SNORE = 40;
const SYNTHETIC_SNORE_COUNT = 800;
const SYNTHETIC_NON_SNORE_COUNT = 2500;
const SYNTHETIC_GROUP = 'synthetic';
/** Background before the sound, from which the detector takes its baseline. */
const LEAD_IN_SAMPLE_COUNT = convertSecToSamples(2.5);
const SOUND_PEAK_DBFS = -22;
/** Quieter candidates in a snore recording are mostly exhalations, and are not used. */
const SNORE_RANGE_DB = 5;

export interface Example {
  features: number[];
  isSnore: boolean;
  sourceGroup: string;
}

interface SoundSource {
  isSnore: boolean;
  sourceGroup: string;
  variantCount: number;
  drawSound(random: Random): Signal;
}

function drawSnore(signal: Signal, random: Random): Signal {
  const excerpt = varySpeed(drawExcerpt(signal, 5, random), random);
  if (random.drawBoolean(0.6)) return excerpt;
  const durationSec = random.drawUniform(0.7, 1.5);
  return drawExcerpt(findLoudestExcerpt(excerpt, durationSec * 1.4), durationSec, random);
}

function drawNonSnore(signal: Signal, random: Random): Signal {
  if (random.drawBoolean(0.3)) return varySpeed(drawExcerpt(signal, 5, random), random);
  const excerpt = varySpeed(drawExcerpt(signal, random.drawLogUniform(0.7, 2.5), random), random);
  return random.drawBoolean(0.4) ? applyBreathContour(excerpt, random) : excerpt;
}

function listSources(recordings: Recording[]): SoundSource[] {
  const recordedSources = recordings.map(
    ({ label, signal, source_group: sourceGroup }): SoundSource => {
      const isSnore = label === 'snore';
      const groupSize = recordings.filter(
        (other) => other.source_group === sourceGroup && other.label === label,
      ).length;
      return {
        isSnore,
        sourceGroup,
        variantCount: isSnore ? VARIANTS_PER_SNORE_GROUP / groupSize : VARIANTS_PER_NON_SNORE,
        drawSound: (random) => (isSnore ? drawSnore : drawNonSnore)(signal, random),
      };
    },
  );
  return [
    ...recordedSources,
    {
      isSnore: true,
      sourceGroup: SYNTHETIC_GROUP,
      variantCount: SYNTHETIC_SNORE_COUNT,
      drawSound: synthesizeRandomSnore,
    },
    {
      isSnore: false,
      sourceGroup: SYNTHETIC_GROUP,
      variantCount: SYNTHETIC_NON_SNORE_COUNT,
      drawSound: synthesizeNonSnore,
    },
  ];
}

function listBackgrounds(recordings: Recording[], random: Random): Signal[] {
  const sampleCount = convertSecToSamples(60);
  const pinkNoise = synthesizePinkNoise(sampleCount, random);
  const noises = [
    pinkNoise,
    pinkNoise,
    applyLowPass(pinkNoise, 400),
    synthesizeWhiteNoise(sampleCount, random),
  ];
  const rain = selectBackgrounds(recordings, 'rain');
  return [...noises, ...rain.map((signal) => loopSignal(signal, sampleCount))];
}

function renderScene(sound: Signal, background: Signal, random: Random): Int16Array {
  const filtered = varyFrequencyResponse(sound, random);
  const foreground = random.drawBoolean(0.5) ? addReverb(filtered, random) : filtered;
  const sampleCount = LEAD_IN_SAMPLE_COUNT + foreground.length;
  const offset = Math.floor(random.drawUniform(0, background.length - sampleCount));
  const backgroundDbfs = SOUND_PEAK_DBFS - random.drawLogUniform(11, 42);
  const scene = normalizeRms(background.subarray(offset, offset + sampleCount), backgroundDbfs);
  const onsetIndex = LEAD_IN_SAMPLE_COUNT - convertSecToSamples(random.drawUniform(0.05, 0.1));
  mixSignal(scene, normalizePeak(foreground, SOUND_PEAK_DBFS), onsetIndex);
  return convertToPcm(scene);
}

/** Runs the detector, so that examples are segmented exactly as they are in the app. */
function collectCandidates(scene: Int16Array, isSnore: boolean): Candidate[] {
  const candidates: Candidate[] = [];
  detectSnoring(scene, {
    classifyCandidate(candidate) {
      candidates.push(candidate);
      return 0;
    },
  });
  const maxProminenceDb = Math.max(...candidates.map(({ prominenceDb }) => prominenceDb));
  return candidates.filter(
    ({ prominenceDb }) => !isSnore || prominenceDb >= maxProminenceDb - SNORE_RANGE_DB,
  );
}

/** Builds labelled feature vectors from augmented recordings and synthetic sounds. */
export function buildExamples(recordings: Recording[]): Example[] {
  const random = createRandom(SEED);
  const extractFeatures = createFeatureExtractor();
  const backgrounds = listBackgrounds(recordings, random);
  return listSources(recordings).flatMap(({ isSnore, sourceGroup, variantCount, drawSound }) =>
    Array.from({ length: variantCount }).flatMap(() => {
      const scene = renderScene(drawSound(random), random.drawItem(backgrounds), random);
      return collectCandidates(scene, isSnore).map((candidate) => ({
        features: extractFeatures(candidate),
        isSnore,
        sourceGroup,
      }));
    }),
  );
}
