import type { AudioHistory } from './audioHistory';
import { createBaseline } from './baseline';
import type { DetectedBreathingPause } from './breathingPauses';
import type { EpochSoundMeter } from './epochSoundMeter';
import { convertSamplesToSec, FRAME_SAMPLE_COUNT } from './levels';
import { createSegmentAnalyzer, type SegmentAnalyzer } from './segmentAnalyzer';
import type { SnoreClassifier } from './snoreClassifier';
import { PLAYBACK_RULE, ROOM_RULE, type Snore } from './snoreConfirmer';
import type { SnoreEventRecorder } from './snoreEventRecorder';
import { createSoundSegmenter, MAX_SEGMENT_SEC, type SoundSegment } from './soundSegmenter';

/** Missing or all-zero audio of this length ends a run. */
const MAX_DROPOUT_SEC = 10;

interface FrameAnalyzerDependencies {
  history: AudioHistory;
  meter: EpochSoundMeter;
  recorder: SnoreEventRecorder;
  classifyCandidate: SnoreClassifier;
  onBreathingPause(pause: DetectedBreathingPause): void;
}

/** Applies the room rules or the playback rules to the audio at the end of the history. */
export interface FrameAnalyzer {
  addFrame(levelDb: number, isAppAudible: boolean): void;
  /** Call after missing or all-zero audio. */
  addDropout(): void;
  /** Analyzes the segment in progress. */
  flush(): void;
}

export function createFrameAnalyzer(dependencies: FrameAnalyzerDependencies): FrameAnalyzer {
  const { history, meter, recorder, classifyCandidate, onBreathingPause } = dependencies;
  const roomBaseline = createBaseline();
  let baseline = roomBaseline;
  let isPlayback = false;
  let lastSignalSec = 0;
  let analyzer = createAnalyzer();
  const segmenter = createSoundSegmenter({
    onSegment: (segment) => analyzer.addSegment(segment),
    onBackgroundFrame(frame) {
      if (!isPlayback) meter.addRoomFrame(frame);
    },
  });

  function classifySegment({ startIndex, endIndex, peak }: SoundSegment): number {
    const samples = history.copySamples(startIndex, endIndex);
    return classifyCandidate({ samples, prominenceDb: peak.prominenceDb });
  }

  function onConfirmedSnore(snore: Snore): void {
    meter.addSnoring(recorder.addSnore(snore));
  }

  function createAnalyzer(): SegmentAnalyzer {
    if (isPlayback)
      return createSegmentAnalyzer({ rule: PLAYBACK_RULE, classifySegment, onConfirmedSnore });
    return createSegmentAnalyzer({
      rule: ROOM_RULE,
      classifySegment,
      onConfirmedSnore,
      onBreathingPause,
      onOtherSound: ({ frames }) => frames.forEach(meter.addRoomFrame),
    });
  }

  function resetRun(): void {
    recorder.closeEvent();
    analyzer = createAnalyzer();
  }

  function switchMode(isAppAudible: boolean): void {
    segmenter.flush();
    isPlayback = isAppAudible;
    baseline = isPlayback ? createBaseline() : roomBaseline;
    resetRun();
  }

  function addFrame(levelDb: number, isAppAudible: boolean): void {
    if (isAppAudible !== isPlayback) switchMode(isAppAudible);
    const endIndex = history.getEndIndex();
    lastSignalSec = convertSamplesToSec(endIndex);
    const prominenceDb = levelDb - baseline.addLevel(levelDb);
    // Until the baseline has adapted to the playback, the playback itself would be prominent.
    if (isPlayback && !baseline.isWindowFull()) return;
    if (!isPlayback) meter.addUsableFrame();
    segmenter.addFrame({ startIndex: endIndex - FRAME_SAMPLE_COUNT, levelDb, prominenceDb });
    // A snore that started in time may still be in the segmenter.
    if (!analyzer.isRunActive(lastSignalSec - MAX_SEGMENT_SEC)) recorder.closeEvent();
  }

  function addDropout(): void {
    segmenter.flush();
    analyzer.markDropout();
    if (convertSamplesToSec(history.getEndIndex()) - lastSignalSec >= MAX_DROPOUT_SEC) resetRun();
  }

  return { addFrame, addDropout, flush: segmenter.flush };
}
