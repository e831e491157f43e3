import type { TimeInterval, Timestamp } from '@/types/time';

import { MINUTE_MS } from './units';

export function getDurationMinutes({ start, end }: TimeInterval): number {
  return (end - start) / MINUTE_MS;
}

export function getOverlapMinutes(first: TimeInterval, second: TimeInterval): number {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return Math.max(0, getDurationMinutes({ start, end }));
}

export function getTimeAtFraction({ start, end }: TimeInterval, fraction: number): Timestamp {
  return start + fraction * (end - start);
}
