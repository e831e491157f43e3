import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

/** From Home to Tracking. */
export async function startNight(page: Page, phone: Phone) {
  await phone.pressButton('Start sleep');
  await phone.pressButton('Start');
  await expect(page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
}

/** From Tracking to Session Detail. */
export async function finishNight(page: Page, phone: Phone) {
  await phone.holdButton('Hold to stop');
  await phone.pressButton('Skip');
  await expect(page.getByRole('button', { name: 'Delete night' })).toBeVisible();
}
