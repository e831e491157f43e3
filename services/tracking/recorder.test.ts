import { launchTestApp } from '@/dev/testing/testApp';

let app;
let sessionId;
beforeEach(async () => {
  app = await launchTestApp({ time: '2025-03-10T23:00Z' });
  sessionId = await app.startNight({ isSnoreRecordingOn: true });
});

async function stopAt(time) {
  await app.advanceTo(time);
  await app.tracking.stopSession();
  return app.history.findSession(sessionId);
}

it('stores a minute of snoring as one event with a clip of 15 s', async () => {
  app.platform.conditions.setState({ roomSound: 'snoring' });

  await stopAt('23:01');

  expect(await app.history.findSessionDetail(sessionId)).toMatchObject({
    session: { snoreMinutes: expect.closeTo(1, 0) },
    snoreEvents: [{ clip: { durationSec: 15 } }],
  });
});

it('rates zero samples from 23:01 as insufficient, with no pauses', async () => {
  app.platform.conditions.setState({ roomSound: 'snoring' });
  await app.advanceTo('23:01');

  app.platform.conditions.setState({ roomSound: 'zeros' });

  expect(await stopAt('02:30')).toMatchObject({
    apneaRisk: 'insufficient',
    breathingPauseCount: 0,
  });
});

it("counts no usable audio and no room noise during the app's playback", async () => {
  app.platform.conditions.setState({ roomSound: 'noise' });

  app.platform.audioOutput.createPlayer({ assetId: 1 }, { isLooping: true }).play();

  expect(await stopAt('23:20')).toMatchObject({ usableAudioMinutes: 0, noiseDbAvg: null });
});

it('dates snoring correctly after a call has interrupted the microphone', async () => {
  app.platform.conditions.setState({ roomSound: 'noSamples' });
  await app.advanceTo('23:15');
  app.platform.conditions.setState({ roomSound: 'snoring' });

  await stopAt('23:16');

  const [event] = (await app.history.findSessionDetail(sessionId)).snoreEvents;
  expect(new Date(event.start).toISOString()).toMatch(/T23:15/);
});

it('stores the epochs of a failed write once the database recovers', async () => {
  app.platform.conditions.setState({ roomSound: 'noSamples' });
  await app.database.query('PRAGMA query_only = ON');
  await app.advanceTo('23:05');

  await app.database.query('PRAGMA query_only = OFF');

  expect(await stopAt('23:20')).toMatchObject({ inBedMinutes: 20, gapMinutes: 0 });
});

it('stores the snoring and pauses of a failed write once the database recovers', async () => {
  await app.database.query('PRAGMA query_only = ON');
  app.platform.conditions.setState({ roomSound: 'snoringWithPauses' });
  await app.advanceTo('23:02');
  app.platform.conditions.setState({ roomSound: 'noSamples' });
  await app.advanceTo('23:05');
  await app.database.query('PRAGMA query_only = OFF');

  await stopAt('23:06');

  const { snoreEvents, breathingPauses } = await app.history.findSessionDetail(sessionId);
  expect(snoreEvents).toMatchObject([{ clip: null }]);
  expect(breathingPauses).toHaveLength(1);
});
