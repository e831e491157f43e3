import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';
import { launchTestApp } from '@/dev/testing/testApp';
import { FREE_LIMITS, PREMIUM_LIMITS } from '@/domain/entitlement/limits';

const TODAY = '2025-03-10';

async function listTipIds(app, today) {
  const { tips } = await app.coach.loadReport({ today, limits: FREE_LIMITS });
  return tips.map(({ id }) => id);
}

it('hides a dismissed tip for seven days, across a relaunch', async () => {
  const app = await launchTestApp();
  await app.coach.dismissTip('windDown', 'Wind down first', TODAY);

  const relaunchedApp = await app.relaunch();

  expect(await listTipIds(relaunchedApp, '2025-03-16')).toEqual(['caffeineCutoff', 'morningLight']);
  expect(await listTipIds(relaunchedApp, '2025-03-17')).toContain('windDown');
});

it('restores dismissed tips', async () => {
  const app = await launchTestApp();
  await app.coach.dismissTip('windDown', 'Wind down first', TODAY);

  await app.coach.restoreTips();

  expect(await listTipIds(app, TODAY)).toContain('windDown');
});

it('returns associations only with premium', async () => {
  const { coach, history } = await launchTestApp();
  const sessions = buildNightSeries(TODAY, [
    ...repeatNight(4, { tags: ['stress'] }),
    ...repeatNight(14),
  ]);
  for (const session of sessions) await history.addSession(session, []);

  expect(await coach.loadReport({ today: TODAY, limits: FREE_LIMITS })).toMatchObject({
    associations: null,
    environment: { tags: [] },
  });
  expect(await coach.loadReport({ today: TODAY, limits: PREMIUM_LIMITS })).toMatchObject({
    associations: [{ factor: { tag: 'stress' } }],
  });
});
