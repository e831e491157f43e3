import { SECOND_MS } from '@/domain/time/units';

import { createFakeClock, type FakeClock } from '../fakes/fakeClock';

const OFFSET_KEY = 'phone.clockOffsetMs';

/** A fake clock that also follows real time, and keeps its lead over it across reloads. */
export function createBrowserClock(): FakeClock {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  let lastRealTime = Date.now();
  const clock = createFakeClock(lastRealTime + Number(localStorage.getItem(OFFSET_KEY)), timeZone);

  setInterval(() => {
    const elapsedMs = Math.round((Date.now() - lastRealTime) / SECOND_MS) * SECOND_MS;
    lastRealTime += elapsedMs;
    void clock.advance(elapsedMs);
  }, SECOND_MS);
  addEventListener('pagehide', () =>
    localStorage.setItem(OFFSET_KEY, String(clock.getTime() - lastRealTime)),
  );
  return clock;
}
