import type { EpochSound } from '@/types/epoch';

import { createAudioHistory } from './audioHistory';
import type { DetectedBreathingPause } from './breathingPauses';
import { createEpochSoundMeter } from './epochSoundMeter';
import { createFrameAnalyzer } from './frameAnalyzer';
import { convertSecToSamples, FRAME_SAMPLE_COUNT, measureLevelDb } from './levels';
import { createSnoreClassifier, type SnoreClassifier } from './snoreClassifier';
import shippedModel from './snoreClassifier.weights.json';
import { createSnoreEventRecorder, type DetectedSnoreEvent } from './snoreEventRecorder';

export type { DetectedBreathingPause, DetectedSnoreEvent };

/** One second more than the longest clip. */
const HISTORY_SEC = 16;

export interface SnoreDetector {
  /** 16 kHz mono, any buffer length; results do not depend on how the stream is chunked. */
  processSamples(samples: Int16Array, context: { isAppAudible: boolean }): void;
  /** Advances time over audio that never arrived. */
  skipDuration(durationSec: number): void;
  /** Summarizes the audio since the previous call; null if none arrived. Called every 30 s. */
  takeEpochSound(): EpochSound | null;
  /** Reports the event in progress. */
  flush(): void;
}

/** Times count from the start of the stream, skipped durations included. */
interface SnoreDetectorListeners {
  onSnoreEvent(event: DetectedSnoreEvent): void;
  onBreathingPause(pause: DetectedBreathingPause): void;
}

export function createSnoreDetector(
  { onSnoreEvent, onBreathingPause }: SnoreDetectorListeners,
  classifyCandidate: SnoreClassifier = createSnoreClassifier(shippedModel),
): SnoreDetector {
  const history = createAudioHistory(HISTORY_SEC);
  const meter = createEpochSoundMeter();
  const recorder = createSnoreEventRecorder(history, onSnoreEvent);
  const analyzer = createFrameAnalyzer({
    history,
    meter,
    recorder,
    classifyCandidate,
    onBreathingPause,
  });
  const frame = new Int16Array(FRAME_SAMPLE_COUNT);
  let bufferedCount = 0;
  let hasPlayback = false;

  function resetFrame(): void {
    bufferedCount = 0;
    hasPlayback = false;
  }

  function processFrame(): void {
    const levelDb = measureLevelDb(frame);
    if (levelDb === null) analyzer.addDropout();
    else analyzer.addFrame(levelDb, hasPlayback);
    recorder.captureClip(0);
    resetFrame();
  }

  function processSamples(samples: Int16Array, context: { isAppAudible: boolean }): void {
    meter.addReceivedSamples(samples.length);
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(offset, offset + FRAME_SAMPLE_COUNT - bufferedCount);
      history.appendSamples(chunk);
      frame.set(chunk, bufferedCount);
      offset += chunk.length;
      bufferedCount += chunk.length;
      hasPlayback ||= context.isAppAudible;
      if (bufferedCount === FRAME_SAMPLE_COUNT) processFrame();
    }
  }

  function skipDuration(durationSec: number): void {
    if (!Number.isFinite(durationSec) || durationSec < 0) {
      throw new RangeError(`durationSec must be finite and not negative, received ${durationSec}`);
    }
    const sampleCount = convertSecToSamples(durationSec);
    if (sampleCount === 0) return;
    // Both read audio that the silence may overwrite.
    analyzer.flush();
    recorder.captureClip(sampleCount);
    history.appendSilence(sampleCount);
    analyzer.addDropout();
    resetFrame();
  }

  function flush(): void {
    analyzer.flush();
    recorder.closeEvent();
  }

  return { processSamples, skipDuration, takeEpochSound: meter.takeEpochSound, flush };
}
