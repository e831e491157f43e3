import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

let app;
let mix;
beforeEach(async () => {
  app = await launchMediaApp();
  mix = await app.mixes.createMix('Storm', buildMixRequest());
  app.sessionSetupStore.setState({
    sound: { type: 'mix', id: mix.id, title: mix.name, timerMin: 15 },
  });
});

it('plays the mix chosen in Session Setup when the night starts', async () => {
  await app.startNight();
  await app.advanceSec(10);

  expect(app.listAudibleVolumes()).toEqual([70, 40, 20]);
});

it('keeps tracking after the timer has stopped the mix', async () => {
  const sessionId = await app.startNight();

  await app.advanceSec(16 * 60);

  expect(app.listAudibleVolumes()).toEqual([]);
  expect(app.tracking.store.getState().session.id).toBe(sessionId);
});

it('shows a starter mix in Session Setup in a new language', async () => {
  app.sessionSetupStore.setState({
    sound: { type: 'mix', id: 'cabinInTheRain', title: 'Cabin in the rain' },
  });

  await app.locale.applyLanguage('de');

  expect(app.sessionSetupStore.getState().sound.title).toBe('Hütte im Regen');
});

it('shows a renamed mix in Session Setup', async () => {
  await app.mixes.updateMix(mix.id, { name: 'Calm' });

  expect(app.sessionSetupStore.getState().sound.title).toBe('Calm');
});

it('removes a deleted mix from Session Setup', async () => {
  await app.mixes.deleteMix(mix.id);

  expect(app.sessionSetupStore.getState().sound).toBeNull();
});

it('keeps a deleted mix playing as an unsaved one', async () => {
  await app.playback.playMix({ ...mix, title: mix.name });

  await app.mixes.deleteMix(mix.id);

  expect(app.playback.store.getState()).toMatchObject({ isPlaying: true, activeMix: { id: null } });
});
