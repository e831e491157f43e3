import { launchTestApp } from '@/dev/testing/testApp';

/** The fields that version 1.0 stored in both the catalog cache and a download record. */
const STORED_METADATA = {
  id: 'music-oasis',
  title: 'Oasis',
  kind: 'music',
  category: 'meditation',
  language: 'zxx',
  durationSec: 190,
  premium: false,
  coverUrl: null,
  previewUrl: null,
  transcriptUrl: null,
  fileExtension: 'm4a',
  fileSizeBytes: 5,
  localizedTitles: {},
  summary: 'Harp and strings.',
  icon: null,
  credits: {},
  ageRange: null,
  series: 'Desert Stillness',
  position: 3,
};
const AUDIO_URL = '/tracks/music-oasis/file';

async function relaunchOfflineInJapanese(app) {
  app.platform.conditions.setState({ isOnline: false });
  const relaunchedApp = await app.relaunch();
  await relaunchedApp.locale.applyLanguage('ja');
  return relaunchedApp;
}

test('a catalog cache of version 1.0 opens offline', async () => {
  const app = await launchTestApp();
  const { keyValueStorage } = app.platform;
  await keyValueStorage.setItem('catalog', '{"etag":"1","chunkCount":1}');
  await keyValueStorage.setItem(
    'catalog.0',
    JSON.stringify([{ ...STORED_METADATA, url: AUDIO_URL }]),
  );

  const { catalog } = await relaunchOfflineInJapanese(app);

  expect(catalog.findTrack('music-oasis')).toMatchObject(STORED_METADATA);
});

test('a download of version 1.0 plays offline without a catalog cache', async () => {
  const app = await launchTestApp();
  await app.platform.fileStore.write({ directory: 'downloads', name: 'music-oasis.m4a' }, 'audio');
  await app.database.query("INSERT INTO downloads (trackId, track) VALUES ('music-oasis', ?)", [
    JSON.stringify({ ...STORED_METADATA, origin: { url: AUDIO_URL } }),
  ]);

  const { catalog, playback } = await relaunchOfflineInJapanese(app);

  expect(catalog.findTrack('music-oasis')).toMatchObject(STORED_METADATA);
  expect(await playback.playTrack('music-oasis')).toBe('done');
});
