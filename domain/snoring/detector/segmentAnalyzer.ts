import {
  type DetectedBreathingPause,
  EXHALATION_SEC,
  findBreathingPause,
  selectAudibleFrames,
} from './breathingPauses';
import { convertSamplesToSec, FRAME_SAMPLE_COUNT } from './levels';
import { type ConfirmationRule, createSnoreConfirmer, type Snore } from './snoreConfirmer';
import type { SoundSegment } from './soundSegmenter';

interface SegmentAnalyzerDependencies {
  rule: ConfirmationRule;
  classifySegment(segment: SoundSegment): number;
  onConfirmedSnore(snore: Snore): void;
  onBreathingPause?(pause: DetectedBreathingPause): void;
  /** Receives each segment that is neither a snore nor its exhalation. */
  onOtherSound?(segment: SoundSegment): void;
}

/** Sorts sound segments into snores and other sounds, and finds the pauses between snores. */
export interface SegmentAnalyzer {
  addSegment(segment: SoundSegment): void;
  /** Prevents a pause from spanning audio that is missing or all zero. */
  markDropout(): void;
  isRunActive(timeSec: number): boolean;
}

function isExhalation(segment: SoundSegment, snore: Snore | null): boolean {
  return (
    snore !== null &&
    segment.peak.levelDb <= snore.peakDb &&
    convertSamplesToSec(segment.endIndex) - snore.endSec <= EXHALATION_SEC
  );
}

export function createSegmentAnalyzer(dependencies: SegmentAnalyzerDependencies): SegmentAnalyzer {
  const confirmer = createSnoreConfirmer(dependencies.rule);
  let candidateCount = 0;
  let quietStartIndex: number | null = null;
  let lastSnore: Snore | null = null;
  let lastConfirmedSnore: Snore | null = null;

  function measurePrecedingQuiet(segment: SoundSegment): Snore['precedingQuiet'] {
    if (quietStartIndex === null) return null;
    return {
      startSec: convertSamplesToSec(quietStartIndex),
      durationSec: convertSamplesToSec(
        selectAudibleFrames(segment)[0].startIndex - quietStartIndex,
      ),
    };
  }

  function detectSnore(segment: SoundSegment): Snore | null {
    if (!segment.isCandidate) return null;
    const candidateIndex = candidateCount++;
    const probability = dependencies.classifySegment(segment);
    if (probability < dependencies.rule.minProbability) return null;
    return {
      startSec: convertSamplesToSec(segment.startIndex),
      endSec: convertSamplesToSec(segment.endIndex),
      peakDb: segment.peak.levelDb,
      probability,
      candidateIndex,
      precedingQuiet: measurePrecedingQuiet(segment),
    };
  }

  function reportSnore(snore: Snore): void {
    const pause = lastConfirmedSnore && findBreathingPause(lastConfirmedSnore, snore);
    lastConfirmedSnore = snore;
    dependencies.onConfirmedSnore(snore);
    if (pause !== null) dependencies.onBreathingPause?.(pause);
  }

  function addSegment(segment: SoundSegment): void {
    const snore = detectSnore(segment);
    if (snore !== null) {
      lastSnore = snore;
      confirmer.addSnore(snore).forEach(reportSnore);
    } else if (!isExhalation(segment, lastSnore)) {
      dependencies.onOtherSound?.(segment);
    }
    const lastAudibleFrame = selectAudibleFrames(segment).pop();
    if (lastAudibleFrame) quietStartIndex = lastAudibleFrame.startIndex + FRAME_SAMPLE_COUNT;
  }

  function markDropout(): void {
    quietStartIndex = null;
  }

  return { addSegment, markDropout, isRunActive: confirmer.isRunActive };
}
