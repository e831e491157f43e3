import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

export const STORY = { id: 'en-bread-for-the-morning', title: 'Bread for the Morning' };
export const PREMIUM_STORY = { id: 'en-under-the-aurora', title: 'Under the Aurora' };
export const KIDS_STORY = { id: 'en-fern-finds-her-den', title: 'Fern Finds Her Den' };

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
export const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first();
export const findHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export async function searchFor(page: Page, query: string) {
  await findButton(page, 'Search the library').click();
  await page.getByRole('searchbox').fill(query);
}

export async function openTitle(page: Page, title: string) {
  await searchFor(page, title);
  await findButton(page, title).click();
}

export async function openLibrary(page: Page, phone: Phone) {
  await phone.launchOnboarded();
  await selectTab(page, 'Library');
  await expect(findHeading(page, 'Journeys')).toBeVisible();
}

export function getPositionSec(page: Page) {
  return page.evaluate(
    () => devControls.getServices().playback.progressStore.getState().positionSec,
  );
}

/** Waits until the browser's player has decoded audio and its position advances. */
export async function waitUntilPlaying(page: Page) {
  await page.waitForFunction(
    () => devControls.getServices().playback.store.getState().activeTrack?.status === 'ready',
  );
  const startSec = await getPositionSec(page);
  await expect.poll(() => getPositionSec(page), { intervals: [100] }).toBeGreaterThan(startSec);
}
