import { launchTestApp } from '@/dev/testing/testApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/units';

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
  const { app } = await killAfter(20 * MINUTE_MS);

  expect(await app.notices.listNotices()).toMatchObject([{ type: 'interrupted' }]);
});

it('withdraws the interruption’s notice after a later session', async () => {
  const { app } = await killAfter(MINUTE_MS);

  await app.startNight();
  await app.tracking.stopSession();

  expect(await app.notices.listNotices()).toEqual([]);
});

it('a night is not marked interrupted if the process is killed while its alarm rings', async () => {
  const app = await launchTestApp({ time: '2025-03-11T06:35Z' });
  const sessionId = await app.startNight({ smartWindowMin: 0 });
  await app.advanceTo('07:01');

  const { history } = await app.relaunch();

  expect(await history.findSession(sessionId)).toMatchObject({
    state: 'finished',
    isInterrupted: false,
  });
});

it.each([
  [0, 0],
  [29, 0],
  [30, 1],
  [31, 1],
  [59, 1],
  [60, 2],
  [1199, 39],
  [1200, 40],
])('a process killed after %d s leaves its %d completed epochs', async (elapsedSec, epochCount) => {
  const { session, epochs } = await killAfter(elapsedSec * SECOND_MS);

  expect(epochs.filter(({ motion }) => motion !== null)).toHaveLength(epochCount);
  expect(session.end - session.start).toBe(epochCount * 30_000);
});
