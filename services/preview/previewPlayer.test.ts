import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeAudioOutput } from '@/dev/testing/fakeAudioOutput';

import { createPreviewPlayer } from './previewPlayer';

test('ends a preview whose player refuses to start, as on iOS during a call', async () => {
  const audioOutput = createFakeAudioOutput(createFakeClock(0, 'UTC'));
  const player = audioOutput.createPlayer({ assetId: 1 }, { isLooping: false });
  jest.spyOn(audioOutput, 'createPlayer').mockReturnValue(player);
  jest.spyOn(player, 'play').mockImplementation(() => {
    throw new Error('Session activation failed.');
  });
  const previewPlayer = createPreviewPlayer(audioOutput);

  await expect(previewPlayer.play('tone', { assetId: 1 })).rejects.toThrow('activation failed');

  expect(previewPlayer.store.getState().playingId).toBeNull();
  expect(audioOutput.players).toEqual([]);
});
