import { audioRouteModule } from '@/modules/audio-route';

import { addPauseOnDisconnect } from './pauseOnDisconnect';

jest.mock('@/modules/audio-route', () => ({ audioRouteModule: { addListener: jest.fn() } }));

function createFixture() {
  const listeners = new Set();
  audioRouteModule.addListener.mockImplementation((name, listener) => {
    if (name === 'onAudioBecomingNoisy') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const release = jest.fn();
  const output = addPauseOnDisconnect({ createPlayer: () => ({ pause: jest.fn(), release }) });
  return {
    release,
    createPlayer: () => output.createPlayer({ assetId: 1 }, { isLooping: true }),
    emitDisconnect: () => listeners.forEach((listener) => listener()),
  };
}

test('pauses every player when headphones disconnect', () => {
  const { createPlayer, emitDisconnect } = createFixture();
  const players = [createPlayer(), createPlayer()];
  emitDisconnect();
  expect(players.map((player) => player.pause.mock.calls.length)).toEqual([1, 1]);
});

test('does not pause a released player', () => {
  const { createPlayer, emitDisconnect } = createFixture();
  const player = createPlayer();
  player.release();
  emitDisconnect();
  expect(player.pause).not.toHaveBeenCalled();
});

test('forwards release to the decorated player', () => {
  const { createPlayer, release } = createFixture();
  createPlayer().release();
  expect(release).toHaveBeenCalledTimes(1);
});
