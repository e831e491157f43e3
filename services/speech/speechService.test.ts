import { launchMediaApp, waitForState } from '@/dev/testing/mediaApp';

const RECORDING_URL = 'http://api.test/tracks/story/file';
const getPlayer = (app) => app.platform.audioOutput.players[0];

async function launchWithDeviceVoice() {
  const app = await launchMediaApp();
  app.platform.speechSynthesizer.state.setState({ quality: 'enhanced' });
  await app.playback.setVoice('device');
  return app;
}

test('chooses the voice of the highest quality', async () => {
  const { catalog, platform, speech } = await launchMediaApp();
  platform.speechSynthesizer.listVoices = async () =>
    ['default', 'premium', 'enhanced'].map((quality) => ({ id: quality, name: quality, quality }));

  expect((await speech.findBestVoice(catalog.findTrack('story'))).id).toBe('premium');
});

test('never replaces the voice of a person', async () => {
  const { catalog, speech } = await launchWithDeviceVoice();

  expect(await speech.findBestVoice({ ...catalog.findTrack('story'), credits: {} })).toBeNull();
});

test('changing the voice continues from the same sentence', async () => {
  const app = await launchWithDeviceVoice();
  await app.playback.playTrack('story');
  // The fake voice starts a sentence every 11 s, and the recording every 50 s.
  await app.advanceSec(35);

  await app.playback.setVoice('recorded');
  await app.advanceSec(0);

  expect(getPlayer(app).status).toMatchObject({ state: 'playing', positionSec: 150 });
});

test('renders a story once', async () => {
  const app = await launchWithDeviceVoice();
  const renderToFile = jest.spyOn(app.platform.speechSynthesizer, 'renderToFile');

  await app.playback.playTrack('story');
  app.playback.stop();
  await app.playback.playTrack('story');

  expect(renderToFile).toHaveBeenCalledTimes(1);
});

test('falls back to the recording when the voice fails', async () => {
  const app = await launchWithDeviceVoice();
  app.platform.speechSynthesizer.state.setState({ isFailing: true });

  await app.playback.playTrack('story');

  expect(getPlayer(app).source.uri).toBe(RECORDING_URL);
  expect(app.playback.store.getState().activeTrack.isVoiceFallback).toBe(true);
});

test('falls back to the recording when the phone is locked during preparation', async () => {
  const app = await launchWithDeviceVoice();
  const outcome = app.playback.playTrack('story');
  await waitForState(app.playback.progressStore, ({ loadingPercent }) => loadingPercent > 0);

  await app.platform.setInForeground(false);
  await outcome;

  expect(getPlayer(app).source.uri).toBe(RECORDING_URL);
});
