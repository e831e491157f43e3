import { synthesizePinkNoise } from '@/dev/signals/audio/noise';
import { createRandom } from '@/dev/signals/audio/random';
import {
  applyFades,
  convertToPcm,
  mixSignal,
  normalizePeak,
  normalizeRms,
  type Signal,
} from '@/dev/signals/audio/signal';
import { convertSamplesToSec, convertSecToSamples } from '@/domain/snoring/detector/levels';

import type { Recording } from '../dataset';
import { findLoudestExcerpt, loopSignal } from '../excerpts';

const SEED = 2;
const SCENE_SAMPLE_COUNT = convertSecToSamples(80);
const ONSET_INDEX = convertSecToSamples(20);
const ROOM_DBFS = -55;
const EXCERPT_SEC = 4;
const FADE_SAMPLE_COUNT = convertSecToSamples(0.02);
const MIN_PERIOD_SEC = 4;
const MIN_GAP_SEC = 0.5;
const PERIOD_OFFSETS_SEC = [0, 0.4, 0.1, 0.3];

export interface Interference {
  signal: Signal;
  rmsDbfs: number;
}

/** Returns 80 s of pink noise, with `interference` looped over it. */
export function renderBackground(interference?: Interference): Signal {
  const background = normalizeRms(
    synthesizePinkNoise(SCENE_SAMPLE_COUNT, createRandom(SEED)),
    ROOM_DBFS,
  );
  if (interference) {
    mixSignal(
      background,
      normalizeRms(loopSignal(interference.signal, SCENE_SAMPLE_COUNT), interference.rmsDbfs),
    );
  }
  return background;
}

function mixRepetitions(scene: Signal, clip: Signal, peakDbfs: number): void {
  const excerpt = applyFades(
    findLoudestExcerpt(clip, EXCERPT_SEC),
    FADE_SAMPLE_COUNT,
    FADE_SAMPLE_COUNT,
  );
  const sound = normalizePeak(excerpt, peakDbfs);
  const periodSec = Math.max(MIN_PERIOD_SEC, convertSamplesToSec(sound.length) + MIN_GAP_SEC);
  for (let offset = ONSET_INDEX, count = 0; offset < scene.length; count++) {
    mixSignal(scene, sound, offset);
    offset += convertSecToSamples(
      periodSec + PERIOD_OFFSETS_SEC[count % PERIOD_OFFSETS_SEC.length],
    );
  }
}

/** From 20 s on, a clip repeats at a breathing rate and a continuous recording loops. */
export function renderScene(
  recording: Recording,
  background: Signal,
  peakDbfs: number,
): Int16Array {
  const scene = background.slice();
  if (recording.kind === 'clip') {
    mixRepetitions(scene, recording.signal, peakDbfs);
  } else {
    mixSignal(
      scene,
      loopSignal(normalizePeak(recording.signal, peakDbfs), scene.length),
      ONSET_INDEX,
    );
  }
  return convertToPcm(scene);
}
