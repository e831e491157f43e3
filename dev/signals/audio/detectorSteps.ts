import {
  convertSecToSamples,
  FULL_SCALE_AMPLITUDE,
  FULL_SCALE_DB_SPL,
} from '@/domain/snoring/detector/levels';
import type { SnoreClassifier } from '@/domain/snoring/detector/snoreClassifier';
import {
  createSnoreDetector,
  type DetectedBreathingPause,
  type DetectedSnoreEvent,
} from '@/domain/snoring/detector/snoreDetector';
import type { EpochSound } from '@/types/epoch';

export const ROOM_DB = 30;
const LEAD_IN_SEC = 20;

interface AudioStep {
  samples: Int16Array;
  isAppAudible: boolean;
}

type Steps = (AudioStep | AudioStep[] | { skippedSec: number })[];

interface DetectorResults {
  events: Omit<DetectedSnoreEvent, 'clipSamples'>[];
  clips: Int16Array[];
  pauses: DetectedBreathingPause[];
}

interface DetectorHarness extends DetectorResults {
  /** Plays the steps as one epoch. */
  playSteps(...steps: Steps): EpochSound | null;
  flush(): void;
}

/** A square wave has an exact level, so the detector's rules can be tested at their boundaries. */
export function buildSound(durationSec: number, levelDb: number, dcOffset = 0): AudioStep {
  const amplitude = Math.round(FULL_SCALE_AMPLITUDE * 10 ** ((levelDb - FULL_SCALE_DB_SPL) / 20));
  const samples = new Int16Array(convertSecToSamples(durationSec)).fill(dcOffset - amplitude);
  for (let index = 1; index < samples.length; index += 2) samples[index] = dcOffset + amplitude;
  return { samples, isAppAudible: false };
}

export function buildQuiet(durationSec: number): AudioStep {
  return buildSound(durationSec, ROOM_DB);
}

export function buildZeros(durationSec: number): AudioStep {
  return buildSound(durationSec, -Infinity);
}

export function buildSnores(
  count: number,
  { durationSec = 1, gapSec = 3, levelDb = 60 } = {},
): AudioStep[] {
  const breath = [buildQuiet(gapSec), buildSound(durationSec, levelDb)];
  return Array.from({ length: count }, () => breath)
    .flat()
    .slice(1);
}

export function markPlayback(...steps: (AudioStep | AudioStep[])[]): AudioStep[] {
  return steps.flat().map((step) => ({ ...step, isAppAudible: true }));
}

/** Starts with 20 s of quiet room, which is left out of the next epoch. */
export function startDetector(classifyCandidate: SnoreClassifier = () => 1): DetectorHarness {
  const results: DetectorResults = { events: [], clips: [], pauses: [] };
  const detector = createSnoreDetector(
    {
      onSnoreEvent({ clipSamples, ...event }) {
        results.events.push(event);
        results.clips.push(clipSamples);
      },
      onBreathingPause: (pause) => results.pauses.push(pause),
    },
    classifyCandidate,
  );
  function playSteps(...steps: Steps): EpochSound | null {
    for (const step of steps.flat()) {
      if ('samples' in step) detector.processSamples(step.samples, step);
      else detector.skipDuration(step.skippedSec);
    }
    return detector.takeEpochSound();
  }
  playSteps(buildQuiet(LEAD_IN_SEC));
  return { ...results, playSteps, flush: detector.flush };
}

export function runDetector(
  steps: Steps,
  classifyCandidate?: SnoreClassifier,
): DetectorResults & { sound: EpochSound | null } {
  const { playSteps, flush, ...results } = startDetector(classifyCandidate);
  const sound = playSteps(...steps);
  flush();
  return { ...results, sound };
}
