import { createListeners } from '@/dev/fakes/listeners';

import { addPauseOnDisconnect } from './pauseOnDisconnect';

function createFixture() {
  const disconnects = createListeners();
  const release = jest.fn();
  const output = addPauseOnDisconnect({
    createPlayer: () => ({ pause: jest.fn(), release }),
    subscribeToDisconnect: disconnects.subscribe,
  });
  return {
    release,
    createPlayer: () => output.createPlayer({ assetId: 1 }, { isLooping: true }),
    emitDisconnect: disconnects.emit,
  };
}

test('pauses every player when headphones disconnect', async () => {
  const { createPlayer, emitDisconnect } = createFixture();
  const players = [createPlayer(), createPlayer()];
  await emitDisconnect();
  expect(players.map((player) => player.pause.mock.calls.length)).toEqual([1, 1]);
});

test('does not pause a released player', async () => {
  const { createPlayer, emitDisconnect } = createFixture();
  const player = createPlayer();
  player.release();
  await emitDisconnect();
  expect(player.pause).not.toHaveBeenCalled();
});

test('forwards release to the decorated player', () => {
  const { createPlayer, release } = createFixture();
  createPlayer().release();
  expect(release).toHaveBeenCalledTimes(1);
});
