import {
  AUDIO_SAMPLE_RATE_HZ,
  EPOCH_MS,
  type Epoch,
  type LivePhaseClassifier,
  type Phase,
} from '@/types/epoch';
import type { MotionBatch } from '@/types/platform/tracking';
import type { Timestamp } from '@/types/time';

import { computeMotionStatistics } from '../phases/motionStatistics';
import {
  createSnoreDetector,
  type DetectedBreathingPause,
  type DetectedSnoreEvent,
} from '../snoring/detector/snoreDetector';
import { MINUTE_MS, SECOND_MS } from '../time/units';

/** Audio buffers arrive up to a second or two late; a longer lag means that audio was lost. */
const MAX_AUDIO_LAG_SEC = 3;
/** The app's sound reaches the microphone until shortly after playback has ended. */
const PLAYBACK_TAIL_SEC = 0.5;
const SUSTAINED_SLEEP_MS = 10 * MINUTE_MS;

export interface NightResults {
  epochs: Epoch[];
  snoreEvents: DetectedSnoreEvent[];
  breathingPauses: DetectedBreathingPause[];
}

export interface LiveSleepState {
  /** The phase of the last complete epoch; null before the first one and during a gap. */
  phase: Phase | null;
  /** When the current sleep began, once it has lasted 10 minutes without a break. */
  asleepSince: Timestamp | null;
}

/** Turns one session's sensor streams into epochs, live phases, snore events and pauses. */
export interface NightAnalyzer {
  /** Motion batches also advance time: an epoch ends with the first batch at or past its end. */
  addMotion(batch: MotionBatch): void;
  addAudio(samples: Int16Array, context: { isAppAudible: boolean }): void;
  /** Completes the snore event in progress. */
  flush(): void;
  /** Returns what was completed since the previous call. */
  takeResults(): NightResults;
  getLiveState(): LiveSleepState;
}

function createEmptyResults(): NightResults {
  return { epochs: [], snoreEvents: [], breathingPauses: [] };
}

export function createNightAnalyzer(
  sessionStart: Timestamp,
  classifier: LivePhaseClassifier,
): NightAnalyzer {
  let results = createEmptyResults();
  let epochStart = sessionStart;
  let magnitudesMg: number[] = [];
  let audioPositionSec = 0;
  let audibleUntilSec = 0;
  let phase: Phase | null = null;
  let sleepStart = sessionStart;

  const detector = createSnoreDetector({
    onSnoreEvent: (event) => results.snoreEvents.push(event),
    onBreathingPause: (pause) => results.breathingPauses.push(pause),
  });

  function completeEpoch(): void {
    const motion = computeMotionStatistics(magnitudesMg);
    const epoch = { start: epochStart, motion, sound: detector.takeEpochSound() };
    results.epochs.push(epoch);
    phase = classifier.classifyEpoch(epoch);
    magnitudesMg = [];
    epochStart += EPOCH_MS;
    if (phase === null || phase === 'awake') sleepStart = epochStart;
  }

  function skipMissingAudio(time: Timestamp): void {
    const lagSec = (time - sessionStart) / SECOND_MS - audioPositionSec;
    if (lagSec <= MAX_AUDIO_LAG_SEC) return;
    detector.skipDuration(lagSec);
    audioPositionSec += lagSec;
  }

  return {
    addMotion(batch) {
      magnitudesMg.push(...batch.magnitudesMg);
      skipMissingAudio(batch.end);
      while (batch.end >= epochStart + EPOCH_MS) completeEpoch();
    },
    addAudio(samples, { isAppAudible }) {
      const endSec = audioPositionSec + samples.length / AUDIO_SAMPLE_RATE_HZ;
      if (isAppAudible) audibleUntilSec = endSec + PLAYBACK_TAIL_SEC;
      detector.processSamples(samples, { isAppAudible: audioPositionSec < audibleUntilSec });
      audioPositionSec = endSec;
    },
    flush: detector.flush,
    takeResults() {
      const completedResults = results;
      results = createEmptyResults();
      return completedResults;
    },
    getLiveState() {
      const isSleepSustained = epochStart - sleepStart >= SUSTAINED_SLEEP_MS;
      return { phase, asleepSince: isSleepSustained ? sleepStart : null };
    },
  };
}
