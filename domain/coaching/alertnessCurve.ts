/** Typical turning points as `[position, alertness]`: 0 is waking, 1 bedtime, 2 the next waking. */
const TURNING_POINTS = [
  [-0.2, 0],
  [0.2, 0.95],
  [0.47, 0.62],
  [0.72, 1],
  [1.5, 0],
  [2.6, 0.95],
];

/**
 * An illustrative daily alertness rhythm from 0 to 1, not a measurement. Both parameters are
 * fractions of the 24 hours since waking, and `bedtimeFraction` is under 1.
 */
export function estimateAlertness(dayFraction: number, bedtimeFraction: number): number {
  const points = TURNING_POINTS.map(([position, alertness]) => ({
    fraction:
      Math.min(position, 1) * bedtimeFraction + Math.max(position - 1, 0) * (1 - bedtimeFraction),
    alertness,
  }));
  const nextIndex = points.findIndex(({ fraction }) => fraction > dayFraction);
  const [previous, next] = points.slice(nextIndex - 1);
  const progress = (dayFraction - previous.fraction) / (next.fraction - previous.fraction);
  const easedProgress = (1 - Math.cos(progress * Math.PI)) / 2;
  return previous.alertness + (next.alertness - previous.alertness) * easedProgress;
}
