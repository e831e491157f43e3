import type { TimeInterval } from '@/types/time';

import type { SourceMeasurements } from './sourceNights';
import { getDurationMinutes, getOverlapMinutes } from '../time/interval';
import { MINUTE_MS } from '../time/units';

const START_TOLERANCE_MS = 5 * MINUTE_MS;

export function isDuplicate(first: TimeInterval, second: TimeInterval): boolean {
  const isSameStart = Math.abs(first.start - second.start) <= START_TOLERANCE_MS;
  return isSameStart || getOverlapMinutes(first, second) > 0;
}

/** The last two criteria make the result independent of the order in which samples arrive. */
function comparePriority(first: SourceMeasurements, second: SourceMeasurements): number {
  return (
    getDurationMinutes(second) - getDurationMinutes(first) ||
    Number(second.phaseMinutes !== null) - Number(first.phaseMinutes !== null) ||
    (first.sourceName ?? '').localeCompare(second.sourceName ?? '')
  );
}

/** Keeps the longest night of each set of duplicates. Returns the oldest first. */
export function removeDuplicates<Night extends SourceMeasurements>(nights: Night[]): Night[] {
  const selectedNights: Night[] = [];
  for (const night of [...nights].sort(comparePriority)) {
    if (!selectedNights.some((other) => isDuplicate(other, night))) selectedNights.push(night);
  }
  return selectedNights.sort((a, b) => a.start - b.start);
}
