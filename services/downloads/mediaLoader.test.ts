import { launchMediaApp } from '@/dev/testing/mediaApp';

test('loading a transcript leaves no temporary file', async () => {
  const { catalog, mediaLoader, platform } = await launchMediaApp();

  await mediaLoader.loadTranscript(catalog.findTrack('story'), new AbortController().signal);

  expect(await platform.fileStore.list('temporary')).toEqual([]);
});
