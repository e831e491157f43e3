import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string) {
  const response = await fetch(`${API_URL}/dev/inbox?email=${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

/** Signs in to a new account on the real server, without the sign-in screens. */
export async function signIn(page: Page, email = createEmailAddress()) {
  await page.evaluate(
    async (address) => void (await devControls.getServices().account.requestCode(address)),
    email,
  );
  const code = await readSignInCode(email);
  await page.evaluate(
    async (login) =>
      void (await devControls.getServices().account.verifyCode(login.email, login.code)),
    { email, code },
  );
}

/** Signs in and buys the yearly plan on the real server, without the paywall. */
export async function becomePremium(page: Page) {
  await signIn(page);
  await page.evaluate(async () => {
    const { platform, subscription } = devControls.getServices();
    await platform.billing.purchase('moonwake.premium.yearly', '');
    await subscription.syncPurchases();
  });
}

/** From the email step of Sign-in. */
export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Sign-in code' });
}

/** From the email step of Sign-in to the screen that opened it. */
export async function completeSignIn(page: Page, email = createEmailAddress()) {
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
  await getCodeField(page).fill(await readSignInCode(email));
}

export async function setStoreOutcome(page: Page, outcome: string) {
  await page.evaluate((changes) => devControls.fakes.billing.state.setState(changes), { outcome });
}

/** Ends the trial or subscription on the real server, through the dev menu. */
export async function expirePremium(page: Page) {
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'Expire trial' }).click();
  await expect(page.getByText('Premium expired')).toBeVisible();
  await page.getByRole('button', { name: 'Close dev menu' }).click();
}

/** Answers `path` with an error that the real server gives only after a wait or an outage. */
export async function stubApiError(page: Page, path: string, status: number, code: string) {
  await page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}
