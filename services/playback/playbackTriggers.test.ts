import { buildMixRequest, launchMediaApp, waitForState } from '@/dev/testing/mediaApp';

const getProgress = (app) => app.library.store.getState().progressByTrackId.get('story');

/** Starts a night at 22:00 with a 20-minute track, and falls asleep at `sleepTime`. */
async function fallAsleepTo(trackId, sleepTime) {
  const app = await launchMediaApp();
  const sound = { type: 'track', id: trackId, title: trackId, timerMin: null };
  app.sessionSetupStore.setState({ sound });
  app.platform.conditions.setState({ forcedPhase: 'awake' });
  await app.startNight();
  await waitForState(app.playback.store, ({ activeTrack }) => activeTrack?.status === 'ready');
  await app.advanceTo(sleepTime);
  app.platform.conditions.setState({ forcedPhase: 'light' });
  return app;
}

test('a story fades once sleep has lasted 10 minutes', async () => {
  const app = await fallAsleepTo('story', '22:04');

  await app.advanceTo('22:14');
  expect(app.listAudibleVolumes()).toEqual([100]);
  await app.advanceSec(30);
  expect(app.listAudibleVolumes()).toEqual([50]);
  await app.advanceSec(30);
  expect(app.listAudibleVolumes()).toEqual([]);
});

test('the story resumes from the sentence heard at sleep onset', async () => {
  const app = await fallAsleepTo('story', '22:04');

  await app.advanceTo('22:30');

  expect(getProgress(app)).toMatchObject({ positionSec: 200, didFallAsleep: true });
  expect(app.playback.progressStore.getState().positionSec).toBe(200);
});

test('a story that ends before sleep is confirmed still resumes at sleep onset', async () => {
  const app = await fallAsleepTo('story', '22:16');

  await app.advanceTo('22:30');

  expect(getProgress(app)).toMatchObject({ positionSec: 950, didFallAsleep: true });
});

test('a story that ends during the fade still resumes at sleep onset', async () => {
  const app = await fallAsleepTo('story', '22:04');
  await app.advanceTo('22:14');

  await app.platform.audioOutput.players[0].reportStatus({ state: 'finished' });

  expect(getProgress(app)).toMatchObject({ positionSec: 200, didFallAsleep: true });
});

test('a story heard to its end while awake is complete', async () => {
  const app = await fallAsleepTo('story', '22:25');

  await app.advanceTo('22:40');

  expect(getProgress(app)).toMatchObject({ positionSec: 0, isCompleted: true });
});

test('music plays on during sleep', async () => {
  const app = await fallAsleepTo('piece-1', '22:01');

  await app.advanceTo('22:15');

  expect(app.listAudibleVolumes()).toEqual([100]);
});

test('the alarm pauses a mix, which the user can resume', async () => {
  const app = await launchMediaApp();
  await app.playback.playMix(buildMixRequest());
  await app.startNight({ wakeTime: '22:30', smartWindowMin: 0 });

  await app.advanceTo('22:30');
  expect(app.listAudibleVolumes()).toEqual([]);

  await app.playback.resume();
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('a night in progress keeps its premium sound at expiry', async () => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:05Z');
  await app.playback.addLayer('premium-sound');
  await app.startNight();
  await app.advanceTo('22:10');
  app.playback.pause();

  await app.playback.resume();

  expect(app.listAudibleVolumes()).toEqual([70]);
});

test.each(['story', 'wind'])(
  '%s stays silent if headphones disconnect while it loads',
  async (trackId) => {
    const app = await launchMediaApp();
    const outcome = app.playback.playTrack(trackId);

    await app.platform.audioOutput.disconnectHeadphones();
    await outcome;

    expect(app.listAudibleVolumes()).toEqual([]);
  },
);
