import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

const listLayerStatuses = (app) =>
  app.playback.store.getState().activeMix.layers.map(({ status }) => status);
const buildLayers = (...trackIds) => trackIds.map((trackId) => ({ trackId, volume: 50 }));

async function playMix(overrides?) {
  const app = await launchMediaApp();
  await app.playback.playMix(buildMixRequest(overrides));
  return app;
}

async function playMixWithFailingLayer() {
  const app = await launchMediaApp();
  jest.spyOn(app.server, 'sendAudio').mockReturnValueOnce(new Response(null, { status: 500 }));
  await app.playback.playMix(buildMixRequest({ layers: buildLayers('wind', 'rain-light') }));
  return app;
}

test('a layer plays at its volume times the master volume', async () => {
  const app = await playMix();

  app.playback.setLayerVolume('rain-light', 100);
  app.playback.setMasterVolume(50);

  expect(app.listAudibleVolumes()).toEqual([50, 20, 10]);
});

test('a call pauses every layer, and they return at 70, 40 and 20', async () => {
  const app = await playMix();
  const { players } = app.platform.audioOutput;

  for (const player of players) await player.reportStatus({ state: 'paused' });
  expect(app.playback.store.getState().isPlaying).toBe(false);
  for (const player of players) await player.reportStatus({ state: 'playing' });

  expect(app.playback.store.getState().isPlaying).toBe(true);
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('the lock screen pauses and resumes every layer', async () => {
  const app = await playMix({ title: 'Cabin' });
  const player = app.platform.audioOutput.players.find(
    ({ lockScreenMetadata }) => lockScreenMetadata?.title === 'Cabin',
  );

  await player.reportStatus({ state: 'paused' });
  expect(app.listAudibleVolumes()).toEqual([]);
  await player.reportStatus({ state: 'playing' });
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('the next layer takes over the lock screen and the timer', async () => {
  const app = await playMix({ timerMin: 15 });

  app.playback.removeLayer('rain-light');
  await app.advanceTo('22:15');

  expect(app.platform.audioOutput.players[0].lockScreenMetadata.title).toBe('Your mix');
  expect(app.listAudibleVolumes()).toEqual([]);
});

test('a loop plays from a local file, and continues when the network is lost', async () => {
  const app = await playMix({ layers: buildLayers('wind'), timerMin: 480 });
  await app.advanceTo('22:05');

  app.platform.conditions.setState({ isOnline: false });
  await app.advanceTo('05:59');

  expect(app.platform.audioOutput.players[0].source.uri).toMatch(/^blob:/);
  expect(app.listAudibleVolumes()).toEqual([50]);
});

test('a layer that fails to load does not stop the others', async () => {
  const app = await playMixWithFailingLayer();

  expect(listLayerStatuses(app)).toEqual(['failed', 'ready']);
});

test('adding a failed layer again retries it', async () => {
  const app = await playMixWithFailingLayer();

  await app.playback.addLayer('wind');

  expect(app.listAudibleVolumes()).toEqual([50, 50]);
});

test('a retried layer plays although the layer before it is still locked', async () => {
  const app = await playMix({ layers: buildLayers('premium-sound', 'rain-light') });
  await app.platform.audioOutput.players[0].reportStatus({ state: 'failed' });
  expect(listLayerStatuses(app)).toEqual(['locked', 'failed']);

  await app.playback.resume();

  expect(app.listAudibleVolumes()).toEqual([50]);
});

test('a free user is refused a fourth layer', async () => {
  const app = await playMix();

  expect(await app.playback.addLayer('wind')).toBe('layerLimit');
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('a mix with no playable layer leaves the current one playing', async () => {
  const app = await playMix();

  const request = buildMixRequest({ layers: buildLayers('premium-sound') });

  expect(await app.playback.playMix(request)).toBe('locked');
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('a layer removed while it loads never plays', async () => {
  const app = await launchMediaApp();
  const outcome = app.playback.addLayer('wind');

  app.playback.removeLayer('wind');

  expect(await outcome).toBe('cancelled');
  expect(app.platform.audioOutput.players).toEqual([]);
});

test('removing the download of a layer removes the layer', async () => {
  const app = await playMix({ layers: buildLayers('wind', 'rain-light') });

  await app.downloads.removeDownload('wind');

  expect(listLayerStatuses(app)).toEqual(['ready']);
});

test('drift lowers each layer by a different amount', async () => {
  const app = await playMix({ isDriftOn: true });

  await app.advanceSec(47);

  expect(app.listAudibleVolumes()).toEqual([70, 28, 17]);
});

test('a free layer does not resume a paused premium mix after expiry', async () => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:01Z');
  await app.playback.addLayer('premium-sound');
  await app.advanceTo('22:02');
  app.playback.pause();

  expect(await app.playback.addLayer('rain-light')).toBe('locked');
});
