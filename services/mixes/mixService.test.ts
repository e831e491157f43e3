import { buildMixRequest, launchMediaApp } from '@/dev/testing/mediaApp';

let app;
beforeEach(async () => {
  app = await launchMediaApp();
});

const createMixes = (...names) =>
  Promise.all(names.map((name) => app.mixes.createMix(name, buildMixRequest())));
const listNames = ({ mixes }) => mixes.store.getState().mixes.map(({ name }) => name);

it('keeps a mix with its volumes and timer after a relaunch', async () => {
  const settings = buildMixRequest({ masterVolume: 60, timerMin: 90, isDriftOn: true });

  await app.mixes.createMix('Storm', settings);

  expect((await app.relaunch()).mixes.store.getState().mixes).toMatchObject([settings]);
});

it('replaces the layers when a mix is updated', async () => {
  const [mix] = await createMixes('A');
  const layers = [{ trackId: 'rain-light', volume: 5 }];

  await app.mixes.updateMix(mix.id, buildMixRequest({ layers }));

  expect((await app.relaunch()).mixes.store.getState().mixes[0].layers).toEqual(layers);
});

it('keeps a new order after a relaunch', async () => {
  await createMixes('A', 'B', 'C');

  await app.mixes.moveMix(2, 0);

  expect(listNames(await app.relaunch())).toEqual(['C', 'A', 'B']);
});

it('saves no fourth mix for a free user', async () => {
  await createMixes('A', 'B', 'C', 'D');

  expect(listNames(app)).toEqual(['A', 'B', 'C']);
});

describe('after premium expires', () => {
  let fourthMix;
  beforeEach(async () => {
    app.grantPremium('2025-03-10T22:01Z');
    fourthMix = (await createMixes('A', 'B', 'C', 'D'))[3];
    await app.advanceSec(60);
  });

  it('keeps the fourth mix but does not rename it', async () => {
    await app.mixes.updateMix(fourthMix.id, { name: 'E' });

    expect(listNames(app)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('does not move the fourth mix among the editable ones', async () => {
    expect(await app.mixes.moveMix(3, 0)).toBeNull();
  });
});
