const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

let previousTap: Tap | null = null;

/**
 * Returns false for the second half of a double tap that lands on another control. The first half
 * put that control under the finger, as with "Delete everything" over "Delete all data".
 */
export function acceptTap(tap: Tap): boolean {
  const isCrossControlDoubleTap =
    previousTap !== null &&
    tap.controlId !== previousTap.controlId &&
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isCrossControlDoubleTap) previousTap = tap;
  return !isCrossControlDoubleTap;
}
