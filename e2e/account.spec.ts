import {
  becomePremium,
  createEmailAddress,
  getCodeField,
  readSignInCode,
  signIn,
  stubApiError,
  submitEmail,
} from './support/account';
import { API_URL } from './support/addresses';
import { doubleTapButton } from './support/doubleTapButton';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.launchOnboarded();
  await phone.pressButton('Settings');
});

test.describe('sign-in', () => {
  test.beforeEach(({ phone }) => phone.pressButton(/^Sign in/));

  test('accepts a padded email and a pasted code', async ({ page }) => {
    const email = createEmailAddress();
    await submitEmail(page, ` ${email.toUpperCase()} `);
    await expect(getCodeField(page)).toHaveAttribute('autocomplete', 'one-time-code');
    const code = await readSignInCode(email);

    await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

    await expect(page.getByText(email, { exact: true })).toBeVisible();
  });

  test('explains an incomplete email', async ({ page }) => {
    await submitEmail(page, 'user@example');

    await expect(page.getByText('Enter a full email address')).toBeVisible();
  });

  test('explains a missing network and keeps the typed email', async ({ page, phone }) => {
    await phone.setConditions({ isOnline: false });
    await submitEmail(page, 'user@example.com');

    await expect(page.getByText('Can’t reach Moonwake')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('user@example.com');
  });

  test('after a wrong code, a new code can be sent once the countdown ends', async ({
    page,
    phone,
  }) => {
    const email = createEmailAddress();
    await submitEmail(page, email);
    await expect(page.getByText(/New code in \d+\ss/)).toBeVisible();
    await getCodeField(page).fill((await readSignInCode(email)) === '000000' ? '111111' : '000000');
    await expect(page.getByText('That code isn’t right')).toBeVisible();

    await phone.advanceMinutes(0.5);
    await phone.pressButton('Send a new code');
    await expect(page.getByText('A new code is on its way')).toBeVisible();
    await getCodeField(page).fill(await readSignInCode(email));

    await expect(page.getByText('Signed in')).toBeVisible();
  });

  test('a double tap requests one code', async ({ page }) => {
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());

    await doubleTapButton(page, 'Send code');

    await getCodeField(page).waitFor();
    expect(requestUrls.filter((url) => url.endsWith('/auth/code'))).toHaveLength(1);
  });

  test('explains an expired code', async ({ page }) => {
    await stubApiError(page, '/auth/verify', 400, 'expiredCode');
    await submitEmail(page, createEmailAddress());

    await getCodeField(page).fill('123456');

    await expect(page.getByText('That code has expired')).toBeVisible();
  });

  test('says how long to wait when rate-limited', async ({ page, request }) => {
    const email = createEmailAddress();
    const requestCode = () => request.post(`${API_URL}/auth/code`, { data: { email } });
    await Promise.all(Array.from({ length: 20 }, requestCode));

    await submitEmail(page, email);

    await expect(page.getByText('Too many requests. Try again in 1 min.')).toBeVisible();
  });
});

test('a sign-in lasts across launches', async ({ page, phone }) => {
  const email = createEmailAddress();
  await signIn(page, email);

  await phone.launch('/settings');

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('the dev menu signs in as the premium test login', async ({ page, phone }) => {
  // The seeded subscription lasts a year from the server's real time.
  await page.evaluate(() => devControls.fakes.clock.jumpTo(Date.now()));

  await phone.pressButton('Dev menu');
  await phone.pressButton('premium@moonwake.test');

  await expect(page.getByText('Paid through')).toBeVisible();
});

test.describe('with premium', () => {
  let headers;

  test.beforeEach(async ({ page }) => {
    await becomePremium(page);
    headers = await page.evaluate(() =>
      devControls.getServices().account.getAuthorizationHeaders(),
    );
  });

  async function getEntitlementStatus() {
    return (await fetch(`${API_URL}/entitlement`, { headers })).status;
  }

  test('signing out revokes the token and ends premium', async ({ page, phone }) => {
    await phone.pressButton('Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByText('The full library, history and coaching')).toBeVisible();
    await expect.poll(getEntitlementStatus).toBe(401);
  });

  test('a revoked token asks for sign-in and keeps premium', async ({ page, phone }) => {
    await fetch(`${API_URL}/auth/sign-out`, { method: 'POST', headers });

    await phone.launch('/settings');

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect(page.getByText('Paid through 8 Jan 2039')).toBeVisible();
  });

  test('deleting the account warns that the subscription continues', async ({ page, phone }) => {
    await phone.pressButton('Delete account');
    await expect(page.getByText('it continues and you will still be charged')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

    await expect(page.getByText('Your account was deleted')).toBeVisible();
    expect(await getEntitlementStatus()).toBe(401);
  });
});
