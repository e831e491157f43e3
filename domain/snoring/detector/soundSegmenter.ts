import { FRAME_SAMPLE_COUNT, FRAMES_PER_SEC } from './levels';

export const LOUD_PROMINENCE_DB = 10;
/** Duration is measured below the +10 dB that the peak needs, or quiet snores would be too short. */
const SUSTAIN_PROMINENCE_DB = 4;
/** Separates a loud snore from the breathing and reverberation around it. */
const DYNAMIC_RANGE_DB = 20;
const MAX_GAP_FRAME_COUNT = 2;
const MIN_SNORE_FRAME_COUNT = 0.5 * FRAMES_PER_SEC;
const MAX_SNORE_FRAME_COUNT = 3 * FRAMES_PER_SEC;
const MAX_SEGMENT_FRAME_COUNT = 5 * FRAMES_PER_SEC;

export interface Frame {
  /** Sample index from the start of the stream. */
  startIndex: number;
  levelDb: number;
  /** Level above the baseline. */
  prominenceDb: number;
}

/** Consecutive frames above the baseline. */
export interface SoundSegment {
  /** Includes the quieter lead-in before `startIndex` and the decay after `endIndex`. */
  frames: Frame[];
  startIndex: number;
  endIndex: number;
  peak: Frame;
  /** True if the sound lasts 0.5-3 s and peaks 10 dB or more above the baseline. */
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

function buildSegment(
  frames: Frame[],
  decayFrames: Frame[],
  isContinuation: boolean,
): SoundSegment {
  const peak = frames.reduce((loudest, frame) =>
    frame.levelDb > loudest.levelDb ? frame : loudest,
  );
  const leadInCount = frames.findIndex((frame) => frame.levelDb > peak.levelDb - DYNAMIC_RANGE_DB);
  const frameCount = frames.length - leadInCount;
  const hasOnset = !isContinuation || leadInCount > 0;
  return {
    frames: [...frames, ...decayFrames],
    startIndex: frames[leadInCount].startIndex,
    endIndex: frames[frames.length - 1].startIndex + FRAME_SAMPLE_COUNT,
    peak,
    isCandidate:
      hasOnset &&
      peak.prominenceDb >= LOUD_PROMINENCE_DB &&
      frameCount >= MIN_SNORE_FRAME_COUNT &&
      frameCount <= MAX_SNORE_FRAME_COUNT,
  };
}

/** Reports every frame once, in a segment or as background. Long sounds are split every 5 s. */
export function createSoundSegmenter(listeners: SegmenterListeners): SoundSegmenter {
  let frames: Frame[] = [];
  let gapFrames: Frame[] = [];
  let peakDb = -Infinity;
  let isContinuation = false;

  function flush(): void {
    if (frames.length > 0) listeners.onSegment(buildSegment(frames, gapFrames, isContinuation));
    isContinuation = frames.length >= MAX_SEGMENT_FRAME_COUNT;
    frames = [];
    gapFrames = [];
    peakDb = -Infinity;
  }

  function addFrame(frame: Frame): void {
    const isSustained =
      frame.prominenceDb >= SUSTAIN_PROMINENCE_DB && frame.levelDb > peakDb - DYNAMIC_RANGE_DB;
    if (isSustained) {
      frames.push(...gapFrames, frame);
      gapFrames = [];
      peakDb = Math.max(peakDb, frame.levelDb);
      if (frames.length >= MAX_SEGMENT_FRAME_COUNT) flush();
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
