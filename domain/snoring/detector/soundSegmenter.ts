import { FRAME_SAMPLE_COUNT, FRAMES_PER_SEC } from './levels';

export const LOUD_PROMINENCE_DB = 10;
export const MAX_SEGMENT_SEC = 5;
/** Lower than the +10 dB that the peak needs, or quiet snores would measure too short. */
const SUSTAIN_PROMINENCE_DB = 4;
/** Separates a loud snore from the breathing and reverberation around it. */
const DYNAMIC_RANGE_DB = 18;
/** The dynamic range starts at the fourth-loudest frame, so that a click does not move it. */
const REFERENCE_RANK = 4;
const MAX_GAP_FRAME_COUNT = 2;
const MIN_SNORE_FRAME_COUNT = 0.5 * FRAMES_PER_SEC;
const MAX_SNORE_FRAME_COUNT = 3 * FRAMES_PER_SEC;
const MAX_SEGMENT_FRAME_COUNT = MAX_SEGMENT_SEC * FRAMES_PER_SEC;

export interface Frame {
  /** Sample index from the start of the stream. */
  startIndex: number;
  levelDb: number;
  /** Level above the baseline. */
  prominenceDb: number;
}

/** Consecutive frames above the baseline. */
export interface SoundSegment {
  frames: Frame[];
  peak: Frame;
  /** Sample range of the sound around the peak, without a much quieter lead-in or decay. */
  startIndex: number;
  endIndex: number;
  /** True if that sound lasts 0.5-3 s and peaks 10 dB or more above the baseline. */
  isCandidate: boolean;
}

export interface SoundSegmenter {
  addFrame(frame: Frame): void;
  /** Reports the segment in progress. */
  flush(): void;
}

interface SegmenterListeners {
  onSegment(segment: SoundSegment): void;
  onBackgroundFrame(frame: Frame): void;
}

/** Returns the frames around `peak` that exceed `floorDb`, with short gaps bridged. */
function selectAroundPeak(frames: Frame[], peak: Frame, floorDb: number): Frame[] {
  function findEdgeIndex(step: number): number {
    let edgeIndex = frames.indexOf(peak);
    for (let index = edgeIndex; index >= 0 && index < frames.length; index += step) {
      if (frames[index].levelDb > floorDb) edgeIndex = index;
      else if (Math.abs(index - edgeIndex) > MAX_GAP_FRAME_COUNT) break;
    }
    return edgeIndex;
  }
  return frames.slice(findEdgeIndex(-1), findEdgeIndex(1) + 1);
}

function describeSound(
  frames: Frame[],
  floorDb: number,
  isContinuation: boolean,
): Omit<SoundSegment, 'frames'> {
  const peak = frames.reduce((loudest, frame) =>
    frame.levelDb > loudest.levelDb ? frame : loudest,
  );
  let sound = selectAroundPeak(frames, peak, floorDb);
  if (sound.length > MAX_SNORE_FRAME_COUNT) {
    // Audible breathing may have joined the snore: measure it at +10 dB instead.
    const loudLevelDb = peak.levelDb - peak.prominenceDb + LOUD_PROMINENCE_DB;
    sound = selectAroundPeak(sound, peak, loudLevelDb);
  }
  const lastFrame = sound[sound.length - 1];
  const isTruncated =
    (isContinuation && sound[0] === frames[0]) ||
    (frames.length >= MAX_SEGMENT_FRAME_COUNT && lastFrame === frames[frames.length - 1]);
  return {
    peak,
    startIndex: sound[0].startIndex,
    endIndex: lastFrame.startIndex + FRAME_SAMPLE_COUNT,
    isCandidate:
      !isTruncated &&
      peak.prominenceDb >= LOUD_PROMINENCE_DB &&
      sound.length >= MIN_SNORE_FRAME_COUNT &&
      sound.length <= MAX_SNORE_FRAME_COUNT,
  };
}

/** Reports every frame once, in a segment or as background. Long sounds are split every 5 s. */
export function createSoundSegmenter(listeners: SegmenterListeners): SoundSegmenter {
  let frames: Frame[] = [];
  let gapFrames: Frame[] = [];
  let loudestLevelsDb: number[] = [];
  let isContinuation = false;

  function getFloorDb(): number {
    return (loudestLevelsDb[REFERENCE_RANK - 1] ?? -Infinity) - DYNAMIC_RANGE_DB;
  }

  function flush(): void {
    if (frames.length > 0) {
      const sound = describeSound(frames, getFloorDb(), isContinuation);
      listeners.onSegment({ ...sound, frames: [...frames, ...gapFrames] });
    }
    isContinuation = frames.length >= MAX_SEGMENT_FRAME_COUNT;
    frames = [];
    gapFrames = [];
    loudestLevelsDb = [];
  }

  function extendSegment(frame: Frame): void {
    frames.push(...gapFrames, frame);
    gapFrames = [];
    loudestLevelsDb = [...loudestLevelsDb, frame.levelDb]
      .sort((left, right) => right - left)
      .slice(0, REFERENCE_RANK);
    if (frames.length >= MAX_SEGMENT_FRAME_COUNT) flush();
  }

  function addFrame(frame: Frame): void {
    if (frame.prominenceDb >= SUSTAIN_PROMINENCE_DB && frame.levelDb > getFloorDb()) {
      extendSegment(frame);
    } else if (frames.length === 0) {
      isContinuation = false;
      listeners.onBackgroundFrame(frame);
    } else {
      gapFrames.push(frame);
      if (gapFrames.length > MAX_GAP_FRAME_COUNT) flush();
    }
  }

  return { addFrame, flush };
}
