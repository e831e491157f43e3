import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { selectTab, STORY, waitUntilPlaying } from './support/library';
import type { Phone } from './support/phone';

async function chooseSound(page: Page, phone: Phone, tabName: string, title: string) {
  await phone.launchOnboarded();
  await phone.pressButton('Start sleep');
  await phone.pressButton(/^Fall asleep to/);
  await selectTab(page, tabName);
  await page.getByRole('radio', { name: title }).click();
  await phone.pressButton('Done');
}

test('a starter mix plays when the night starts', async ({ page, phone }) => {
  await chooseSound(page, phone, 'Mixes', 'Beach at night');

  await phone.pressButton('Start');

  await expect(page.getByText('2 sounds · 30 min left')).toBeVisible();
});

test('music plays with a 30-minute timer when the night starts', async ({ page, phone }) => {
  await chooseSound(page, phone, 'Music', 'Slow Snowfall');
  await expect(page.getByText('Fades out after 30 min')).toBeVisible();

  await phone.pressButton('Start');

  await waitUntilPlaying(page);
  expect(await page.evaluate(() => devControls.getServices().playback.store.getState().timer)).toBe(
    30,
  );
});

test('a story that was offline at bedtime can be played after reconnecting', async ({
  page,
  phone,
}) => {
  await chooseSound(page, phone, 'Stories', STORY.title);
  await phone.setConditions({ isOnline: false });
  await phone.pressButton('Start');
  await page.waitForURL('/tracking');

  await phone.setConditions({ isOnline: true });
  await phone.pressButton('Play');

  await waitUntilPlaying(page);
});

test('Session Setup warns that the chosen story is unavailable offline', async ({
  page,
  phone,
}) => {
  await chooseSound(page, phone, 'Stories', STORY.title);

  await phone.setConditions({ isOnline: false });

  await expect(page.getByText('“Bread for the Morning” isn’t available tonight.')).toBeVisible();
});

test('the list reopens on the tab of the chosen meditation', async ({ page, phone }) => {
  await chooseSound(page, phone, 'Meditation', 'Arriving');

  await phone.pressButton(/^Arriving/);

  await expect(page.getByRole('radio', { name: 'Arriving' })).toBeChecked();
});
