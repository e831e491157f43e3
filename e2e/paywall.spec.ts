import { buildNightSeries } from '@/dev/testing/nightSeries';

import {
  becomePremium,
  completeSignIn,
  expirePremium,
  setStoreOutcome,
  signIn,
  stubApiError,
} from './support/account';
import { API_URL } from './support/addresses';
import { addSessions } from './support/addSessions';
import { doubleTapButton } from './support/doubleTapButton';
import { expect, test } from './support/fixtures';
import { PREMIUM_STORY, waitUntilPlaying } from './support/library';

async function openPaywall(phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Moonwake Premium/);
}

function signOut(page) {
  return page.evaluate(() => devControls.getServices().account.signOut());
}

async function getPremiumFileStatus(page) {
  const headers = await page.evaluate(() =>
    devControls.getServices().account.getAuthorizationHeaders(),
  );
  const response = await page.request.get(`${API_URL}/tracks/${PREMIUM_STORY.id}/file`, {
    headers,
  });
  return response.status();
}

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('names the feature, and the first charge of the selected plan', async ({ page, phone }) => {
  await phone.launch('/paywall?feature=mixLayers');
  await expect(page.getByText('Layer more sounds')).toBeVisible();
  await expect(page.getByText('Then $39.99 a year from 11 Jan')).toBeVisible();

  await page.getByRole('radio', { name: 'Monthly' }).click();

  await expect(page.getByText('Then $7.99 a month from 11 Jan')).toBeVisible();
});

test('an unknown feature shows the plain offer, with its terms and privacy', async ({
  page,
  phone,
}) => {
  await phone.launch('/paywall?feature=unknown');
  await expect(page.getByRole('heading', { name: 'Try Premium free for 3 days' })).toBeVisible();

  await phone.pressButton('Terms');
  await expect(page.getByText('Not a medical device')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Privacy');

  await expect(page.getByText('What our server knows')).toBeVisible();
});

test('a trial resumes after sign-in and returns to the previous screen', async ({
  page,
  phone,
}) => {
  await openPaywall(phone);

  await phone.pressButton('Start free trial');
  await completeSignIn(page);

  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('Free trial until 11 Jan 2038')).toBeVisible();
});

test('closing sign-in returns to the offer', async ({ page, phone }) => {
  await openPaywall(phone);
  await phone.pressButton('Start free trial');
  await expect(page.getByText('Sign in with your email')).toBeVisible();

  await phone.pressButton('Close');

  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('signing in to an account that has premium buys nothing', async ({ page, phone }) => {
  await becomePremium(page);
  const { email } = await page.evaluate(
    () => devControls.getServices().account.store.getState().account,
  );
  await signOut(page);
  await page.evaluate(() => devControls.fakes.billing.resetAccount());
  await openPaywall(phone);

  await phone.pressButton('Start free trial');
  await completeSignIn(page, email);

  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('Paid through 8 Jan 2039')).toBeVisible();
  expect(await page.evaluate(() => devControls.fakes.billing.getEntitlement())).toBeNull();
});

test('a subscriber sees the subscription instead of the plans', async ({ page, phone }) => {
  await becomePremium(page);

  await openPaywall(phone);

  await expect(page.getByText('You have Premium')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('an unreachable store offers a retry', async ({ page, phone }) => {
  await setStoreOutcome(page, 'unreachable');
  await openPaywall(phone);
  await expect(page.getByText('Can’t reach the store')).toBeVisible();

  await setStoreOutcome(page, 'succeeds');
  await phone.pressButton('Try again');

  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('restore refuses the subscription of another account', async ({ page, phone }) => {
  await becomePremium(page);
  await signOut(page);
  await openPaywall(phone);

  await phone.pressButton('Restore');
  await completeSignIn(page);

  await expect(page.getByText('belongs to another Moonwake account')).toBeVisible();
});

test('restore gives a new account the subscription of a deleted one', async ({ page, phone }) => {
  await becomePremium(page);
  await page.evaluate(async () => void (await devControls.getServices().account.deleteAccount()));
  await openPaywall(phone);

  await phone.pressButton('Restore');
  await completeSignIn(page);

  await expect(page.getByText('Premium is active')).toBeVisible();
});

test.describe('while signed in', () => {
  test.beforeEach(async ({ page, phone }) => {
    await signIn(page);
    await openPaywall(phone);
  });

  for (const [outcome, expectedMessage] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
  ]) {
    test(`a ${outcome} purchase shows a toast and keeps the offer`, async ({ page, phone }) => {
      await setStoreOutcome(page, outcome);

      await phone.pressButton('Start free trial');

      await expect(page.getByText(expectedMessage)).toBeVisible();
      await expect(page.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    });
  }

  test('a double tap opens the store once', async ({ page }) => {
    const trialPlanIds = await page.evaluateHandle(() => {
      const { billing } = devControls.fakes;
      const { startTrial } = billing;
      const planIds = [];
      billing.startTrial = (planId, accountId) => {
        planIds.push(planId);
        return startTrial(planId, accountId);
      };
      return planIds;
    });

    await doubleTapButton(page, 'Start free trial');

    await expect(page.getByText('Premium is active')).toBeVisible();
    expect(await trialPlanIds.jsonValue()).toEqual(['moonwake.premium.yearly']);
  });

  test('closing the offer before a slow server answers buys nothing', async ({ page, phone }) => {
    let releaseResponse;
    const delay = new Promise((resolve) => (releaseResponse = resolve));
    await page.route(`${API_URL}/entitlement`, (route) => delay.then(() => route.continue()));
    await phone.pressButton('Start free trial');

    await phone.pressButton('Close');
    await expect(page).toHaveURL('/settings');
    releaseResponse();
    await page.evaluate(() => devControls.getServices().subscription.syncPurchases());

    expect(await page.evaluate(() => devControls.fakes.billing.getEntitlement())).toBeNull();
  });

  test('restore says when there is nothing to restore', async ({ page, phone }) => {
    await phone.pressButton('Restore');

    await expect(page.getByText('No active subscription to restore.')).toBeVisible();
  });

  test('a pending purchase activates when it is approved', async ({ page, phone }) => {
    await setStoreOutcome(page, 'pending');
    await phone.pressButton('Start free trial');
    await expect(page.getByText('Waiting for approval')).toBeVisible();

    await phone.pressButton('Dev menu');
    await phone.pressButton('Approve pending purchase');

    await expect(page.getByText('Premium is active')).toBeVisible();
  });

  test('an unconfirmed purchase survives a relaunch and activates by itself', async ({
    page,
    phone,
  }) => {
    await stubApiError(page, '/purchases', 503, 'storeUnavailable');
    await phone.pressButton('Start free trial');
    await expect(page.getByText('Your purchase is safe')).toBeVisible();
    await phone.launch('/paywall');
    await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();

    await page.unrouteAll({ behavior: 'wait' });
    await phone.advanceMinutes(1);

    await expect(page.getByText('Premium is active')).toBeVisible({ timeout: 40_000 });
  });
});

test('acceptance 10: trial expiry locks premium tracks and older history until a purchase', async ({
  page,
  phone,
}) => {
  const [oldSession] = buildNightSeries('2037-12-24', [{ efficiency: 94 }]);
  await addSessions(page, [oldSession]);
  const efficiencyScore = page.getByText('Efficiency').first();
  await phone.launch(`/session/${oldSession.id}`);
  await phone.pressButton('See Premium');
  await phone.pressButton('Start free trial');
  await completeSignIn(page);
  await expect(efficiencyScore).toBeVisible();
  expect(await getPremiumFileStatus(page)).toBe(200);

  await expirePremium(page);
  await expect(page.getByText('This night is in your full history')).toBeVisible();
  await expect(efficiencyScore).toHaveCount(0);
  expect(await getPremiumFileStatus(page)).toBe(403);
  await phone.launch('/search');
  await page.getByRole('searchbox').fill(PREMIUM_STORY.title);
  await page.getByRole('button', { name: PREMIUM_STORY.title }).first().click();
  await expect(page.getByText('Unlock the full library')).toBeVisible();

  await expect(page.getByText('$39.99 today, then every year until you cancel.')).toBeVisible();
  await phone.pressButton('Subscribe');
  await waitUntilPlaying(page);
  await phone.launch(`/session/${oldSession.id}`);
  await expect(efficiencyScore).toBeVisible();
});
