import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

const getActiveTrack = (app) => app.playback.store.getState().activeTrack;
const getPlayerPositionSec = (app) => app.platform.audioOutput.players[0].status.positionSec;

async function playTrack(trackId, timer?) {
  const app = await launchMediaApp();
  await app.playback.playTrack(trackId, timer);
  return app;
}

test('a free track streams from the server', async () => {
  const app = await playTrack('story');

  expect(app.platform.audioOutput.players[0].source.uri).toBe('http://api.test/tracks/story/file');
});

test('the last of two quick requests plays', async () => {
  const { playback, listAudibleVolumes } = await launchMediaApp();

  const outcomes = await Promise.all([
    playback.playTrack('story'),
    playback.playMix(buildMixRequest()),
  ]);

  expect(outcomes).toEqual(['cancelled', 'done']);
  expect(listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('a track paused while it loads stays paused', async () => {
  const app = await launchMediaApp();
  const outcome = app.playback.playTrack('story');

  app.playback.pause();
  await outcome;

  expect(app.listAudibleVolumes()).toEqual([]);
});

test('skipping back stops at the start', async () => {
  const app = await playTrack('story');
  await app.advanceSec(5);

  app.playback.skipBy(-15);

  expect(getPlayerPositionSec(app)).toBe(0);
});

test('skipping back after the end replays the last sentence', async () => {
  const app = await playTrack('story');
  await app.advanceTo('22:21');

  app.playback.skipBy(-15);
  await app.playback.resume();
  await app.advanceSec(1);

  expect(getPlayerPositionSec(app)).toBe(1151);
});

test('a story resumes at the start of the sentence last heard', async () => {
  const app = await playTrack('story');
  await app.advanceSec(130);
  app.playback.stop();

  await app.playback.playTrack('story');
  await app.advanceSec(1);

  expect(getPlayerPositionSec(app)).toBe(101);
});

test('after a 15-minute timer, a story resumes at the sentence playing at 14:00', async () => {
  const app = await playTrack('story', 15);

  await app.advanceTo('22:16');

  expect(getPlayerPositionSec(app)).toBe(800);
  expect((await app.relaunch()).library.getResumeSec('story')).toBe(800);
});

test('a stream that breaks is retried from its sentence', async () => {
  const app = await playTrack('story');
  await app.advanceSec(60);
  await app.platform.audioOutput.players[0].reportStatus({ state: 'failed' });
  expect(getActiveTrack(app).status).toBe('failed');

  await app.playback.resume();
  await app.advanceSec(1);

  expect(getPlayerPositionSec(app)).toBe(51);
});

test('the background sound has its own volume', async () => {
  const app = await playTrack('story');

  app.playback.setBackgroundSound('rain-light');
  app.playback.setBackgroundVolume(45);

  expect(app.listAudibleVolumes()).toEqual([100, 45]);
});

test('with "end of story", the background sound fades under the last minute', async () => {
  const app = await playTrack('story', 'endOfTrack');
  app.playback.setBackgroundSound('rain-light');

  await app.advanceSec(1171);
  expect(app.listAudibleVolumes()).toEqual([100, 15]);
  await app.advanceSec(29);
  expect(app.listAudibleVolumes()).toEqual([]);
});

test('the background sound outlasts the story until the timer ends', async () => {
  const app = await playTrack('story', 30);
  app.playback.setBackgroundSound('rain-light');

  await app.advanceTo('22:29');
  expect(app.listAudibleVolumes()).toEqual([30]);
  await app.advanceTo('22:30');
  expect(app.listAudibleVolumes()).toEqual([]);
});

test('nothing plays after a kids’ story', async () => {
  const app = await playTrack('kids-story', 60);
  app.playback.setBackgroundSound('rain-light');

  await app.advanceTo('22:20');

  expect(app.listAudibleVolumes()).toEqual([]);
});

test('music continues with the next playable piece of its collection', async () => {
  const app = await playTrack('piece-1');

  await app.advanceTo('22:20');
  await app.advanceSec(5);

  expect(getActiveTrack(app).track.id).toBe('piece-3');
  expect(getPlayerPositionSec(app)).toBe(5);
});

test.each([
  ['forward', 'piece-1', 'piece-3'],
  ['forward', 'piece-3', 'piece-1'],
  ['back', 'piece-3', 'piece-1'],
])(
  'skipping %s from %s passes the locked piece and plays %s',
  async (direction, trackId, expectedId) => {
    const app = await playTrack(trackId);

    await app.playback.skipPiece(direction);
    await app.advanceSec(5);

    expect(getActiveTrack(app).track.id).toBe(expectedId);
    expect(getPlayerPositionSec(app)).toBe(5);
  },
);

test('a 15-minute timer is half faded at 14:30 although a piece was skipped', async () => {
  const app = await playTrack('piece-1', 15);
  await app.advanceSec(600);

  await app.playback.skipPiece('forward');
  await app.advanceSec(270);

  expect(app.listAudibleVolumes()).toEqual([50]);
});

test('a piece that is skipped before it has resumed does not pass on its position', async () => {
  const app = await playTrack('piece-1');
  await app.advanceSec(600);
  app.playback.suspend();
  const { audioOutput } = app.platform;
  const { createPlayer } = audioOutput;
  audioOutput.createPlayer = (source, options) =>
    Object.assign(createPlayer(source, options), { status: { state: 'loading', positionSec: 0 } });
  await app.playback.resume();

  await app.playback.skipPiece('forward');
  await app.advanceSec(5);

  expect(getPlayerPositionSec(app)).toBe(5);
});

test('a collection continues after a change of language', async () => {
  const app = await playTrack('piece-1');

  await app.locale.applyLanguage('de');
  await app.advanceSec(1201);

  expect(getActiveTrack(app).track.id).toBe('piece-3');
});

test('the next piece reuses the player, and a repeated end event does not skip it', async () => {
  const app = await playTrack('piece-1');
  const [player] = app.platform.audioOutput.players;

  await player.reportStatus({ state: 'finished' });
  await player.reportStatus({ state: 'finished' });
  await app.advanceSec(1);

  expect(app.platform.audioOutput.players).toEqual([player]);
  expect(player.source.uri).toBe('http://api.test/tracks/piece-3/file');
});

test.each([
  [null, 'piece-3', []],
  [60, 'piece-1', [100]],
])('with timer %s, the last piece leaves %s active', async (timer, expectedId, expectedVolumes) => {
  const app = await playTrack('piece-3', timer);

  await app.advanceTo('22:20');
  await app.advanceSec(5);

  expect(getActiveTrack(app).track.id).toBe(expectedId);
  expect(app.listAudibleVolumes()).toEqual(expectedVolumes);
});

test.each([
  ['premium-story', 'locked'],
  ['premium-kids-story', 'done'],
])('%s plays through expiry, and resuming it is %s', async (trackId, expectedOutcome) => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:01Z');
  await app.playback.playTrack(trackId);

  await app.advanceTo('22:02');
  expect(app.listAudibleVolumes()).toEqual([100]);
  app.playback.pause();

  expect(await app.playback.resume()).toBe(expectedOutcome);
});

test('a downloaded premium story locks at expiry', async () => {
  const app = await launchMediaApp();
  app.grantPremium('2025-03-10T22:01Z');
  await app.downloads.downloadTrack(app.catalog.findTrack('premium-story'));

  await app.advanceTo('22:02');

  expect(await app.playback.playTrack('premium-story')).toBe('locked');
});
