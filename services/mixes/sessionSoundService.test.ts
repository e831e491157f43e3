import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

const buildSound = (type, id) => ({ type, id, title: id, timerMin: null });

test('refuses a story that is not downloaded while offline', async () => {
  const app = await launchMediaApp();

  app.platform.conditions.setState({ isOnline: false });

  expect(app.sessionSound.findRefusal(buildSound('track', 'story'))).toBe('unavailableOffline');
});

test.each([
  [['premium-sound', 'rain-light'], null],
  [['premium-sound'], 'locked'],
  [['wind', 'rain-light', 'fire-campfire', 'ocean-slow-waves'], 'layerLimit'],
])('after expiry, the refusal of a mix of %j is %s', async (trackIds, expectedRefusal) => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:01Z');
  const layers = trackIds.map((trackId) => ({ trackId, volume: 50 }));
  const mix = await app.mixes.createMix('Storm', buildMixRequest({ layers }));

  await app.advanceTo('22:02');

  expect(app.sessionSound.findRefusal(buildSound('mix', mix.id))).toBe(expectedRefusal);
});
