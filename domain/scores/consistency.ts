import { computeCircularDeviation } from '../time/timeOfDay';

const CONSISTENCY_NIGHT_COUNT = 7;

/** `bedtimeMinutes` holds minutes of the day, oldest night first. */
export function computeConsistencyScore(bedtimeMinutes: number[]): number {
  const deviationMinutes = computeCircularDeviation(bedtimeMinutes.slice(-CONSISTENCY_NIGHT_COUNT));
  return Math.max(0, Math.round(100 - deviationMinutes));
}
