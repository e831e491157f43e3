import { buildSleepSession } from '@/dev/testing/builders';
import { CLIP_SAMPLES, createTestSnoreArchive } from '@/dev/testing/snoringNight';
import { launchTestApp } from '@/dev/testing/testApp';

import { createClipFiles } from './clipFiles';

const SESSION = buildSleepSession();

let app;
let archive;
beforeEach(async () => {
  app = await launchTestApp();
  await app.history.addSession(SESSION, []);
  archive = createTestSnoreArchive(app);
});

const addEvent = (peakDb, startSec = 0) =>
  archive.addEvent(SESSION, { startSec, durationSec: 20, peakDb, clipSamples: CLIP_SAMPLES });
const listEvents = async () => (await app.history.findSessionDetail(SESSION.id)).snoreEvents;

it('keeps clips for the loudest 100 events only', async () => {
  const peaksDb = [41, ...Array(99).fill(50), 60, 40];
  for (const [index, peakDb] of peaksDb.entries()) await addEvent(peakDb, index * 60);

  const eventsWithoutClip = (await listEvents()).filter(({ clip }) => clip === null);
  expect(eventsWithoutClip.map(({ peakDb }) => peakDb)).toEqual([41, 40]);
  expect(await app.platform.fileStore.list('clips')).toHaveLength(100);
});

it('stores a retried event once', async () => {
  await addEvent(50);

  await addEvent(50);

  expect(await listEvents()).toHaveLength(1);
});

it('stores a clip encrypted', async () => {
  await addEvent(50);

  const [{ clip }] = await listEvents();
  const storedBytes = await app.platform.fileStore.read({
    directory: 'clips',
    name: clip.fileName,
  });
  const decryptedBytes = await createClipFiles(app.platform).read(clip.fileName);
  expect(Buffer.from(storedBytes).includes('WAVE')).toBe(false);
  expect(Buffer.from(decryptedBytes).includes('WAVE')).toBe(true);
});

it('loses the clip but keeps the event when the disk is full', async () => {
  jest.spyOn(app.platform.fileStore, 'write').mockRejectedValue(new Error('ENOSPC'));

  await addEvent(50);

  expect(await listEvents()).toMatchObject([{ peakDb: 50, clip: null }]);
});
