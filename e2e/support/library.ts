import { expect, type Page } from '@playwright/test';

export const STORY = { id: 'en-bread-for-the-morning', title: 'Bread for the Morning' };
export const PREMIUM_STORY = { id: 'en-under-the-aurora', title: 'Under the Aurora' };
export const KIDS_STORY = { id: 'en-fern-finds-her-den', title: 'Fern Finds Her Den' };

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
