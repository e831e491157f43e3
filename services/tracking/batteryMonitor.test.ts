import { launchTestApp } from '@/dev/testing/testApp';

async function listNightNotifications(conditions) {
  const app = await launchTestApp();
  await app.startNight();
  app.platform.conditions.setState(conditions);
  await app.advanceTo('23:10');
  return app.platform.notifier.state.getState().notifications.map(({ body }) => body);
}

it('notifies once when the battery is below 20% and not charging', async () => {
  expect(await listNightNotifications({ batteryPercent: 19 })).toEqual([
    'Battery is at 19%. Plug in so that tracking lasts all night.',
  ]);
});

it.each([{ batteryPercent: 20 }, { batteryPercent: 5, isCharging: true }])(
  'stays quiet at %j',
  async (conditions) => {
    expect(await listNightNotifications(conditions)).toEqual([]);
  },
);
