import { launchMediaApp, waitForState } from '@/dev/testing/mediaApp';
import { buildTrack } from '@/dev/testing/mediaServer';
import { launchTestApp } from '@/dev/testing/testApp';

const rejectRequest = () => Promise.reject(new TypeError('Connection refused.'));

test('a bundled sound is playable with no server', async () => {
  const { catalog } = await launchTestApp();
  await catalog.refresh();

  expect(catalog.store.getState().status).toBe('unreachable');
  expect(catalog.getAvailability(catalog.findTrack('rain-light'))).toBe('playable');
});

test('shows the cached catalog before the server answers', async () => {
  const app = await launchMediaApp();
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  app.server.sendRequest = () => response;

  const { catalog } = await app.relaunch();

  expect(catalog.store.getState().status).toBe('loading');
  expect(catalog.findTrack('story').title).toBe('story');
  sendResponse(new Response(null, { status: 304 }));
});

test('revalidates with the cached ETag at launch', async () => {
  const app = await launchMediaApp();
  app.server.catalogStatuses = [];

  const { catalog } = await app.relaunch();
  await waitForState(catalog.store, ({ status }) => status === 'ready');

  expect(app.server.catalogStatuses).toEqual([304]);
});

test('picks up a new track on returning to the foreground', async () => {
  const { catalog, platform, server } = await launchMediaApp();
  server.tracks = [buildTrack('new-story')];

  await platform.setInForeground(true);
  await waitForState(catalog.store, ({ tracksById }) => tracksById.has('new-story'));

  expect(catalog.findTrack('story')).toBeUndefined();
});

test('a streamed track is unavailable offline and playable after reconnecting', async () => {
  const { catalog, platform } = await launchMediaApp();

  platform.conditions.setState({ isOnline: false });
  expect(catalog.findRefusal('story')).toBe('unavailableOffline');

  platform.conditions.setState({ isOnline: true });
  await waitForState(catalog.store, ({ status }) => status === 'ready');
  expect(catalog.findRefusal('story')).toBeNull();
});

test('caches 5,000 tracks in values far below 2 MB', async () => {
  const app = await launchMediaApp();
  app.server.tracks = Array.from({ length: 5000 }, (_, index) => buildTrack(`bulk-${index}`));
  await app.catalog.refresh();
  app.server.sendRequest = rejectRequest;

  const { catalog, platform } = await app.relaunch();

  const values = Object.values(platform.keyValueStorage.state.getState());
  expect(Math.max(...values.map(({ length }) => length))).toBeLessThan(500_000);
  const { tracks } = catalog.store.getState();
  expect(tracks.filter(({ id }) => id.startsWith('bulk-'))).toHaveLength(5000);
});

test('fetches the whole catalog again when the cache is damaged', async () => {
  const app = await launchMediaApp();
  await app.platform.keyValueStorage.removeItem('catalog.0');

  const { catalog } = await app.relaunch();
  await catalog.refresh();

  expect(catalog.findTrack('story').id).toBe('story');
});

test('titles follow the language of the app', async () => {
  const { catalog, locale } = await launchMediaApp();

  await locale.applyLanguage('de');

  expect(catalog.findTrack('wind').title).toBe('Brise');
});
