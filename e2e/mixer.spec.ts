import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const THREE_SOUNDS = ['Light Rain', 'Steady Rain', 'Rain on a Tent'];

async function toggleSounds(page: Page, titles: string[]) {
  for (const name of titles) await page.getByRole('checkbox', { name, exact: true }).click();
}

async function openMixerWith(page: Page, phone: Phone, titles: string[]) {
  await toggleSounds(page, titles);
  await phone.pressButton(new RegExp(`^Your mix ${titles.length} sound`));
}

async function openMyMixesWith(page: Page, phone: Phone, names: string[]) {
  await page.evaluate(async (mixNames) => {
    const layers = [{ trackId: 'rain-light', volume: 50 }];
    const settings = { layers, masterVolume: 100, timerMin: null, isDriftOn: false };
    for (const name of mixNames) await devControls.getServices().mixes.createMix(name, settings);
  }, names);
  await phone.pressButton('My mixes');
}

/** The volume of each audio element that the browser is playing. */
function listAudibleVolumes(page: Page) {
  return page.evaluate(() =>
    [...playedElements].filter(({ paused }) => !paused).map(({ volume }) => volume),
  );
}

declare const playedElements: Set<HTMLMediaElement>;

test.beforeEach(async ({ page, phone }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    Object.assign(globalThis, { playedElements: new Set() });
    HTMLMediaElement.prototype.play = function () {
      playedElements.add(this);
      return play.call(this);
    };
  });
  await phone.launchOnboarded();
  await page.getByRole('tab', { name: 'Sounds' }).click();
});

test('acceptance 7: a fourth layer opens the paywall for a free user', async ({ page }) => {
  await toggleSounds(page, [...THREE_SOUNDS, 'Rain on the Window']);

  await expect(page).toHaveURL('/paywall?feature=mixLayers');
});

test('acceptance 7: a saved mix is listed in My Mixes with its volumes', async ({
  page,
  phone,
}) => {
  await openMixerWith(page, phone, THREE_SOUNDS);
  await page.getByRole('slider', { name: 'Light Rain volume' }).click();

  await phone.pressButton('Save mix');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rainy night 🌧️');
  await phone.pressButton('Save');
  await expect(page.getByText('Saved to My mixes')).toBeVisible();
  await phone.launch('/mixes');

  await expect(page.getByRole('button', { name: 'Play Rainy night 🌧️' })).toContainText(
    'Light Rain 50% · Steady Rain 70% · Rain on a Tent 70%',
  );
});

test('acceptance 8: a 15-minute timer fades in its final minute, then stops', async ({
  page,
  phone,
}) => {
  await openMixerWith(page, phone, ['Light Rain']);
  await expect.poll(() => listAudibleVolumes(page)).toEqual([0.7]);
  await page.getByRole('tab', { name: '15 min' }).click();

  await phone.advanceMinutes(13.5);
  expect(await listAudibleVolumes(page)).toEqual([0.7]);
  await phone.advanceMinutes(1);
  const [fadedVolume] = await listAudibleVolumes(page);
  expect(fadedVolume).toBeGreaterThan(0);
  expect(fadedVolume).toBeLessThan(0.37);
  await phone.advanceMinutes(0.5);

  await expect.poll(() => listAudibleVolumes(page)).toEqual([]);
});

test('tapping a playing sound removes its layer', async ({ page }) => {
  await toggleSounds(page, THREE_SOUNDS);
  await expect.poll(() => listAudibleVolumes(page)).toHaveLength(3);

  await toggleSounds(page, ['Light Rain']);

  await expect.poll(() => listAudibleVolumes(page)).toHaveLength(2);
});

test('a locked sound plays a preview and offers Premium', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Premium' }).first().click();

  await expect.poll(() => listAudibleVolumes(page)).toEqual([1]);
  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
});

test('search finds a sound in another category', async ({ page }) => {
  await page.getByRole('searchbox').fill(' CAMPFIRE');

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Campfire');
});

test('a sound that was never played is unavailable offline', async ({ page, phone }) => {
  const tile = page.getByRole('checkbox', { name: 'Steady Rain' });
  await expect(tile).toBeVisible();

  await phone.setConditions({ isOnline: false });

  await expect(tile).toContainText('Unavailable offline');
});

test('a mix is renamed', async ({ page, phone }) => {
  await openMyMixesWith(page, phone, ['Storm']);

  await phone.pressButton('Options for Storm');
  await phone.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Calm');
  await phone.pressButton('Save');

  await expect(page.getByRole('button', { name: 'Play Calm' })).toBeVisible();
});

test('a mix is deleted after confirmation', async ({ page, phone }) => {
  await openMyMixesWith(page, phone, ['Storm']);

  await phone.pressButton('Options for Storm');
  await phone.pressButton('Delete');
  await phone.pressButton('Delete');

  await expect(page.getByText('No saved mixes yet')).toBeVisible();
});

test('a mix is dragged to a new position', async ({ page, phone }) => {
  await openMyMixesWith(page, phone, ['First', 'Second']);
  const handles = page.getByRole('button', { name: 'Reorder' });

  await handles.first().hover();
  await page.mouse.down();
  const { x, y, height } = await handles.last().boundingBox();
  await page.mouse.move(x, y + height, { steps: 20 });
  await page.mouse.up();

  await expect(handles.first()).toHaveAccessibleName('Reorder Second');
});

test('a mix paused in My Mixes resumes with the time left on its timer', async ({
  page,
  phone,
}) => {
  await phone.pressButton('My mixes');
  await phone.pressButton('Play Beach at night');
  await expect.poll(() => listAudibleVolumes(page)).toHaveLength(2);
  await phone.advanceMinutes(10.2);
  await page.getByRole('button', { name: 'Pause' }).first().click();

  await phone.pressButton('Play Beach at night');

  await expect.poll(() => listAudibleVolumes(page)).toHaveLength(2);
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText('20 min left');
});
