import type { Snore } from './snoreConfirmer';
import { type Frame, LOUD_PROMINENCE_DB, type SoundSegment } from './soundSegmenter';

const MIN_PAUSE_SEC = 10;
const MAX_PAUSE_SEC = 120;
const QUIET_PROMINENCE_DB = 6;
/** Steady low-frequency noise exceeds its own baseline by 6 dB for a frame or two. */
const MAX_FLUCTUATION_FRAME_COUNT = 2;
/** The exhalation that belongs to a snore ends within this time of it. */
export const EXHALATION_SEC = 3;

export interface DetectedBreathingPause {
  startSec: number;
  durationSec: number;
}

/** Returns the frames of a segment that interrupt a pause. */
export function selectAudibleFrames({ peak, frames }: SoundSegment): Frame[] {
  const audibleFrames = frames.filter((frame) => frame.prominenceDb > QUIET_PROMINENCE_DB);
  const isFluctuation =
    peak.prominenceDb < LOUD_PROMINENCE_DB && audibleFrames.length <= MAX_FLUCTUATION_FRAME_COUNT;
  return isFluctuation ? [] : audibleFrames;
}

/** Returns the pause between two consecutive confirmed snores, if there is one. */
export function findBreathingPause(previous: Snore, next: Snore): DetectedBreathingPause | null {
  const quiet = next.precedingQuiet;
  if (quiet === null || quiet.startSec - previous.endSec > EXHALATION_SEC) return null;
  return quiet.durationSec >= MIN_PAUSE_SEC && quiet.durationSec <= MAX_PAUSE_SEC ? quiet : null;
}
