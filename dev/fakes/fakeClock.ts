import { SECOND_MS } from '@/domain/time/units';
import type { Clock } from '@/types/platform/system';
import type { Timestamp } from '@/types/time';
import pLimit from 'p-limit';

import { createListeners } from './listeners';

/** Stands still until it is advanced. Its ticks drive the fake sensors. */
export interface FakeClock extends Clock {
  /** Ticks once for every second of `durationMs`, ending early when `shouldStop` returns true. */
  advance(durationMs: number, shouldStop?: () => boolean): Promise<void>;
  /** Moves the time with a single tick, as when a suspended process wakes. */
  jumpTo(time: Timestamp): Promise<void>;
}

export function createFakeClock(initialTime: Timestamp, timeZone: string): FakeClock {
  const ticks = createListeners();
  const enqueue = pLimit(1);
  let time = initialTime;

  async function tickAt(nextTime: Timestamp): Promise<void> {
    time = nextTime;
    await ticks.emit();
  }

  async function advance(durationMs: number, shouldStop?: () => boolean): Promise<void> {
    const targetTime = time + durationMs;
    while (time < targetTime && !shouldStop?.())
      await tickAt(Math.min(time + SECOND_MS, targetTime));
  }

  return {
    getTime: () => time,
    getTimeZone: () => timeZone,
    subscribeToTicks: ticks.subscribe,
    advance: (durationMs, shouldStop) => enqueue(advance, durationMs, shouldStop),
    jumpTo: (nextTime) => enqueue(tickAt, nextTime),
  };
}
