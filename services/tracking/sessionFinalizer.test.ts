import fc from 'fast-check';

import { launchTestApp } from '@/dev/testing/testApp';
import { HOUR_MS, SECOND_MS } from '@/domain/time/units';

async function killAfter(durationMs) {
  const app = await launchTestApp({ time: '2025-03-10T23:00Z' });
  const sessionId = await app.startNight();
  await app.platform.clock.advance(durationMs);
  const relaunchedApp = await app.relaunch(Date.parse('2025-03-11T05:00Z'));
  return { app: relaunchedApp, ...(await relaunchedApp.history.findSessionDetail(sessionId)) };
}

it('ends a session killed at 03:00:10 at its last epoch', async () => {
  const { session, epochs } = await killAfter(4 * HOUR_MS + 10 * SECOND_MS);

  expect(epochs).toHaveLength(480);
  expect(session).toMatchObject({
    state: 'finished',
    isInterrupted: true,
    end: Date.parse('2025-03-11T03:00Z'),
  });
});

it('tells the user about the interruption', async () => {
  const { app } = await killAfter(HOUR_MS);

  expect(await app.notices.listNotices()).toMatchObject([{ type: 'interrupted' }]);
});

it('loses no completed epoch, whenever the process is killed', async () => {
  const property = fc.asyncProperty(fc.integer({ min: 0, max: 3600 }), async (elapsedSec) => {
    const { session, epochs } = await killAfter(elapsedSec * SECOND_MS);

    const completedCount = Math.floor(elapsedSec / 30);
    expect(epochs.filter(({ motion }) => motion !== null)).toHaveLength(completedCount);
    expect(session.end - session.start).toBe(completedCount * 30_000);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
