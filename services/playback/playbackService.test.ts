import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

describe('Play on the lock screen after expiry', () => {
  let app;
  const reportPlayerState = (state, playerIndex = 0) =>
    app.platform.audioOutput.players[playerIndex].reportStatus({ state });

  async function pauseUntilExpired() {
    await reportPlayerState('paused');
    await app.advanceTo('22:01');
  }

  beforeEach(async () => {
    app = await launchMediaApp();
    app.grantPremium('2025-03-10T22:01Z');
  });

  test.each([
    ['premium-story', []],
    ['premium-sound', []],
    ['premium-kids-story', [100]],
    ['story', [100]],
  ])('leaves %s at volumes %j', async (trackId, expectedVolumes) => {
    await app.playback.playTrack(trackId);
    await pauseUntilExpired();

    await reportPlayerState('playing');

    expect(app.listAudibleVolumes()).toEqual(expectedVolumes);
  });

  test('resumes nothing although no clock tick has run since the expiry', async () => {
    await app.playback.playTrack('premium-story');
    await reportPlayerState('paused');
    jest.spyOn(app.platform.clock, 'getTime').mockReturnValue(Date.parse('2025-03-10T23:00Z'));

    await reportPlayerState('playing');

    expect(app.listAudibleVolumes()).toEqual([]);
  });

  test('resumes no layer when the system starts each of them', async () => {
    await app.playback.playMix(buildMixRequest());
    await app.playback.addLayer('wind');
    await pauseUntilExpired();

    for (const playerIndex of [0, 1, 2, 3]) await reportPlayerState('playing', playerIndex);

    expect(app.listAudibleVolumes()).toEqual([]);
  });

  test('resumes a premium story during a night', async () => {
    await app.playback.playTrack('premium-story');
    await app.startNight();
    await pauseUntilExpired();

    await reportPlayerState('playing');

    expect(app.listAudibleVolumes()).toEqual([100]);
  });

  test('works again after a renewal', async () => {
    await app.playback.playTrack('premium-story');
    await pauseUntilExpired();
    await reportPlayerState('playing');
    app.grantPremium();

    await reportPlayerState('playing');

    expect(app.playback.store.getState().isPlaying).toBe(true);
  });
});
