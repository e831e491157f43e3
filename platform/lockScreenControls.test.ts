import { createAudioPlayer } from 'expo-audio';

import { flushPromises } from '@/dev/testing/flushPromises';
import { nowPlayingModule } from '@/modules/now-playing';

import { createAudioOutput } from './audioOutput';

jest.mock('@/modules/audio-route', () => ({ audioRouteModule: null }));
jest.mock('@/modules/now-playing', () => ({ nowPlayingModule: { resetControls: jest.fn() } }));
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

const CABIN = { title: 'Cabin', subtitle: 'Sounds', artwork: 7 };
const HARBOR = { title: 'Harbor', subtitle: 'Stories', artwork: 'file:///harbor.cover' };

let output;

beforeEach(() => {
  output = createAudioOutput({ logError: jest.fn() });
});

function createPlayer() {
  const nativePlayer = {
    updateLockScreenMetadata: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    pause() {},
    remove() {},
    release() {},
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  return { player: output.createPlayer({ assetId: 1 }, { isLooping: true }), nativePlayer };
}

test('gives the lock screen a file for bundled artwork', async () => {
  const { player, nativePlayer } = createPlayer();

  player.showOnLockScreen(CABIN);
  await flushPromises();

  expect(nativePlayer.updateLockScreenMetadata.mock.calls).toEqual([
    [{ title: 'Cabin', artist: 'Sounds', artworkUrl: 'file:///cache/drawable_7' }],
  ]);
});

test('does not update a player that was released while its artwork loaded', async () => {
  const { player, nativePlayer } = createPlayer();

  player.showOnLockScreen(CABIN);
  player.release();
  await flushPromises();

  expect(nativePlayer.updateLockScreenMetadata).not.toHaveBeenCalled();
});

test('changes the metadata of the active player without activating it again', () => {
  const { player, nativePlayer } = createPlayer();

  player.showOnLockScreen(CABIN);
  player.showOnLockScreen(HARBOR);

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata.mock.calls).toEqual([
    [{ title: 'Harbor', artist: 'Stories' }],
  ]);
});

test('activates a player again after another one had the controls', () => {
  const { player, nativePlayer } = createPlayer();

  player.showOnLockScreen(CABIN);
  createPlayer().player.showOnLockScreen(HARBOR);
  player.showOnLockScreen(CABIN);

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});

test('shows the artwork of a player whose predecessor is released', async () => {
  const previousPlayer = createPlayer().player;
  const { player, nativePlayer } = createPlayer();

  previousPlayer.showOnLockScreen(HARBOR);
  player.showOnLockScreen(HARBOR);
  previousPlayer.release();
  await flushPromises();

  expect(nativePlayer.updateLockScreenMetadata.mock.calls).toEqual([
    [{ title: 'Harbor', artist: 'Stories', artworkUrl: 'file:///harbor.cover' }],
  ]);
});

test('removes the previous remote command handlers before activating a player', () => {
  const calls = [];
  const { player, nativePlayer } = createPlayer();
  nowPlayingModule.resetControls.mockImplementationOnce(() => calls.push('reset'));
  nativePlayer.setActiveForLockScreen.mockImplementation(() => calls.push('activate'));

  player.showOnLockScreen(CABIN);

  expect(calls).toEqual(['reset', 'activate']);
});
