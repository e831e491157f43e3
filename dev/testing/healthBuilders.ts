import type { HealthSample, HealthStage } from '@/types/platform/health';
import type { TimeInterval, TimeOfDay, Timestamp } from '@/types/time';

function toNightTimestamp(time: TimeOfDay): Timestamp {
  return Date.parse(`${time >= '18:00' ? '2025-03-09' : '2025-03-10'}T${time}Z`);
}

/** UTC times in the night that ends on 2025-03-10, like the default of `buildSleepSession`. */
export function buildInterval(start: TimeOfDay, end: TimeOfDay): TimeInterval {
  return { start: toNightTimestamp(start), end: toNightTimestamp(end) };
}

export function buildSample(
  stage: HealthStage,
  start: TimeOfDay,
  end: TimeOfDay,
  sourceName = 'Watch',
): HealthSample {
  return { ...buildInterval(start, end), stage, sourceName };
}
