import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

async function playMixFor15Minutes() {
  const app = await launchMediaApp();
  await app.playback.playMix(buildMixRequest({ timerMin: 15 }));
  return app;
}

test('fades linearly through the final minute and stops at 15:00', async () => {
  const app = await playMixFor15Minutes();

  await app.advanceTo('22:14');
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
  await app.advanceSec(30);
  expect(app.listAudibleVolumes()).toEqual([35, 20, 10]);
  await app.advanceSec(29);
  expect(app.listAudibleVolumes()).toEqual([1, 1, 0]);
  await app.advanceSec(1);
  expect(app.listAudibleVolumes()).toEqual([]);
});

test('paused from 22:05 to 22:15, it fades from 22:24 and stops at 22:25', async () => {
  const app = await playMixFor15Minutes();
  await app.advanceTo('22:05');
  app.playback.pause();
  await app.advanceTo('22:15');
  await app.playback.resume();

  await app.advanceTo('22:24');
  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
  await app.advanceSec(30);
  expect(app.listAudibleVolumes()).toEqual([35, 20, 10]);
  await app.advanceTo('22:25');
  expect(app.listAudibleVolumes()).toEqual([]);
});

test.each([30, null])('changing it to %s during the fade restores the volume', async (timer) => {
  const app = await playMixFor15Minutes();
  await app.advanceSec(14.5 * 60);

  app.playback.setTimer(timer);

  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

test('playback stays stopped until the user restarts it, with a full timer', async () => {
  const app = await playMixFor15Minutes();
  await app.advanceTo('22:20');
  app.playback.setTimer(30);
  expect(app.listAudibleVolumes()).toEqual([]);

  await app.playback.resume();

  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
  expect(app.playback.progressStore.getState().timerRemainingSec).toBe(1800);
});

test('counting down leaves the playback store untouched', async () => {
  const app = await playMixFor15Minutes();
  const listener = jest.fn();
  app.playback.store.subscribe(listener);

  await app.advanceSec(60);

  expect(listener).not.toHaveBeenCalled();
});
