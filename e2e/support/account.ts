import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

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
    const { account, api, entitlement, platform } = devControls.getServices();
    const { purchase } = await platform.billing.purchase('moonwake.premium.yearly', '');
    const body = { store: purchase.store, receipt: purchase.receipt };
    await api.send((client) =>
      client.POST('/purchases', { body, headers: account.getAuthorizationHeaders() }),
    );
    await entitlement.refreshEntitlement();
  });
}
