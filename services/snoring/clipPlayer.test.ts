import { addSnoringNight } from '@/dev/testing/snoringNight';
import { launchTestApp } from '@/dev/testing/testApp';

let app;
let playback;
beforeEach(async () => {
  app = await launchTestApp();
  const [{ clip }] = (await addSnoringNight(app)).snoreEvents;
  const playbackStart = new Promise((resolve) => app.previewPlayer.store.subscribe(resolve));
  playback = app.clipPlayer.playClip(clip);
  await playbackStart;
});

const listPlaintextFiles = () => app.platform.fileStore.list('temporary');

it('leaves no plaintext after the clip ends', async () => {
  await app.platform.audioOutput.players[0].reportStatus({ state: 'finished' });
  await playback;

  expect(await listPlaintextFiles()).toEqual([]);
});

it('leaves no plaintext after the clip is stopped', async () => {
  app.previewPlayer.stop();
  await playback;

  expect(await listPlaintextFiles()).toEqual([]);
});

it('leaves no plaintext after the player fails', async () => {
  await app.platform.audioOutput.players[0].reportStatus({ state: 'failed' });

  await expect(playback).rejects.toThrow('failed to play');
  expect(await listPlaintextFiles()).toEqual([]);
});
