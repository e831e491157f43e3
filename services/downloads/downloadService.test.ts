import { launchMediaApp, waitForState } from '@/dev/testing/mediaApp';
import { sendPartialAudio } from '@/dev/testing/mediaServer';

const downloadTrack = (app, trackId) => app.downloads.downloadTrack(app.catalog.findTrack(trackId));
const listDownloadedIds = (app) => [...app.downloads.store.getState().completed.keys()];
const listFileNames = async (app) =>
  (await app.platform.fileStore.list('downloads')).map(({ name }) => name);

async function startPartialDownload(app) {
  app.server.sendAudio = sendPartialAudio;
  const outcome = downloadTrack(app, 'story');
  await waitForState(app.downloads.store, ({ percents }) => percents.get('story') === 40);
  return { outcome };
}

afterEach(() => jest.useRealTimers());

test('keeps the audio, cover and transcript', async () => {
  const app = await launchMediaApp();

  expect(await downloadTrack(app, 'story')).toBe('done');
  expect(await listFileNames(app)).toEqual(['story.json', 'story.cover', 'story.m4a']);
});

test('a download plays with its text offline after a relaunch', async () => {
  const app = await launchMediaApp();
  await downloadTrack(app, 'story');
  app.platform.conditions.setState({ isOnline: false });

  const { playback } = await app.relaunch();

  expect(await playback.playTrack('story')).toBe('done');
  expect(playback.store.getState().activeTrack.transcript.sentences).toHaveLength(24);
});

test('a download stays listed after the server withdraws its track', async () => {
  const app = await launchMediaApp();
  await downloadTrack(app, 'story');
  app.server.tracks = [];

  await app.catalog.refresh();

  expect(app.catalog.findRefusal('story')).toBeNull();
});

test('a withdrawn download does not keep the language it was downloaded in', async () => {
  const app = await launchMediaApp();
  await app.locale.applyLanguage('de');
  await downloadTrack(app, 'wind');
  app.server.tracks = [];
  await app.catalog.refresh();

  await app.locale.applyLanguage('en');

  expect(app.catalog.findTrack('wind').title).toBe('wind');
});

test('cancelling leaves no file', async () => {
  const app = await launchMediaApp();
  const { outcome } = await startPartialDownload(app);

  app.downloads.cancelDownload('story');

  expect(await outcome).toBe('cancelled');
  expect(await listFileNames(app)).toEqual([]);
});

test('fails after 10 s without a byte', async () => {
  const app = await launchMediaApp();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { outcome } = await startPartialDownload(app);

  jest.advanceTimersByTime(10_000);

  expect(await outcome).toBe('failed');
  expect(listDownloadedIds(app)).toEqual([]);
});

test('the partial file of a killed process is deleted, not listed', async () => {
  const app = await launchMediaApp();
  await app.platform.fileStore.write({ directory: 'downloads', name: 'story.m4a' }, 'partial');

  const relaunchedApp = await app.relaunch();

  expect(listDownloadedIds(relaunchedApp)).toEqual([]);
  expect(await listFileNames(relaunchedApp)).toEqual([]);
});

test('disposing the services cancels a running download', async () => {
  const app = await launchMediaApp();
  const { outcome } = await startPartialDownload(app);

  await app.dispose();

  expect(await outcome).toBe('cancelled');
});

test('removal deletes every file', async () => {
  const app = await launchMediaApp();
  await downloadTrack(app, 'story');

  await app.downloads.removeDownload('story');

  expect(listDownloadedIds(app)).toEqual([]);
  expect(await listFileNames(app)).toEqual([]);
});

test.each([
  [401, 'signInRequired'],
  [403, 'locked'],
  [500, 'failed'],
])('HTTP status %d is reported as %s', async (status, expectedOutcome) => {
  const app = await launchMediaApp();
  app.grantPremium();
  app.server.sendAudio = () => new Response(null, { status });

  expect(await downloadTrack(app, 'premium-story')).toBe(expectedOutcome);
});

test('a premium download is locked at expiry, and kept', async () => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:01Z');
  await downloadTrack(app, 'premium-story');

  await app.advanceTo('22:01');

  expect(await app.playback.playTrack('premium-story')).toBe('locked');
  expect(listDownloadedIds(app)).toEqual(['premium-story']);
});
