import { addDays } from '@/domain/time/localDate';
import { MINUTE_MS } from '@/domain/time/units';
import { getLocalDate, toTimestamp } from '@/domain/time/zonedTime';
import type { Phase } from '@/types/epoch';
import type { HealthSample } from '@/types/platform/health';
import type { Clock } from '@/types/platform/system';

import { buildSegments } from '../testing/builders';

const SOURCE_NAME = 'Apple Watch';
const WAKE_TIME = '06:45';
const CYCLE_COUNT = 5;
const CYCLE_MS = 90 * MINUTE_MS;

/** Deep sleep shortens and REM sleep lengthens from one cycle to the next. */
function buildCycle(index: number): [Phase, number][] {
  return [
    ['awake', 4],
    ['light', 26],
    ['deep', 35 - 8 * index],
    ['light', 15],
    ['rem', 10 + 8 * index],
  ];
}

/** A watch's samples of the last `nightCount` nights, each 7.5 hours long and ending at 06:45. */
export function generateWatchSamples(clock: Clock, nightCount: number): HealthSample[] {
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getTime(), timeZone);
  const hasTodaysNightEnded = toTimestamp(today, WAKE_TIME, timeZone) <= clock.getTime();
  const lastDate = hasTodaysNightEnded ? today : addDays(today, -1);
  const phases = Array.from({ length: CYCLE_COUNT }, (_, index) => buildCycle(index)).flat();

  return Array.from({ length: nightCount }, (_, age) => addDays(lastDate, -age))
    .map((date) => toTimestamp(date, WAKE_TIME, timeZone) - CYCLE_COUNT * CYCLE_MS)
    .flatMap((start) => buildSegments(phases, start))
    .map(({ start, end, phase }) => ({ start, end, stage: phase, sourceName: SOURCE_NAME }));
}
