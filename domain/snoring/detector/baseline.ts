import { FRAMES_PER_SEC, FULL_SCALE_DB_SPL } from './levels';

const WINDOW_FRAME_COUNT = 20 * FRAMES_PER_SEC;
const QUANTILE = 0.25;
const BINS_PER_DB = 2;

/** The 25th percentile of the last 20 s of frame levels. */
export interface Baseline {
  /** Returns the baseline in dB SPL, with `levelDb` included. */
  addLevel(levelDb: number): number;
  isWindowFull(): boolean;
}

export function createBaseline(): Baseline {
  // A histogram avoids sorting the window 20 times a second.
  const histogram = new Uint16Array(FULL_SCALE_DB_SPL * BINS_PER_DB + 1);
  const windowBins = new Uint8Array(WINDOW_FRAME_COUNT);
  let frameCount = 0;

  function isWindowFull(): boolean {
    return frameCount >= WINDOW_FRAME_COUNT;
  }

  function findQuantileDb(): number {
    let remainingCount = Math.min(frameCount, WINDOW_FRAME_COUNT) * QUANTILE;
    let bin = -1;
    while (remainingCount > 0) remainingCount -= histogram[++bin];
    return bin / BINS_PER_DB;
  }

  function addLevel(levelDb: number): number {
    const index = frameCount % WINDOW_FRAME_COUNT;
    if (isWindowFull()) histogram[windowBins[index]]--;
    windowBins[index] = Math.max(0, Math.round(levelDb * BINS_PER_DB));
    histogram[windowBins[index]]++;
    frameCount++;
    return findQuantileDb();
  }

  return { addLevel, isWindowFull };
}
