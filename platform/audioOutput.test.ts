import { createAudioPlayer } from 'expo-audio';

import { createAudioOutput } from './audioOutput';

jest.mock('@/modules/audio-route', () => ({ audioRouteModule: null }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({ uri: `drawable_${assetId}` }),
    fromURI: (uri) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${uri}` }) }),
  },
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function showBundledArtwork() {
  const updateLockScreenMetadata = jest.fn();
  createAudioPlayer.mockReturnValue({
    updateLockScreenMetadata,
    setActiveForLockScreen() {},
    pause() {},
    remove() {},
    release() {},
  });
  const output = createAudioOutput({ logError: jest.fn() });
  const player = output.createPlayer({ assetId: 1 }, { isLooping: true });
  player.showOnLockScreen({ title: 'Cabin', subtitle: 'Sounds', artwork: 7 });
  return { player, updateLockScreenMetadata };
}

test('gives the lock screen a file for bundled artwork', async () => {
  const { updateLockScreenMetadata } = showBundledArtwork();

  await flushPromises();

  expect(updateLockScreenMetadata.mock.calls).toEqual([
    [{ title: 'Cabin', artist: 'Sounds', artworkUrl: 'file:///cache/drawable_7' }],
  ]);
});

test('does not update a player that was released while its artwork loaded', async () => {
  const { player, updateLockScreenMetadata } = showBundledArtwork();

  player.release();
  await flushPromises();

  expect(updateLockScreenMetadata).not.toHaveBeenCalled();
});
