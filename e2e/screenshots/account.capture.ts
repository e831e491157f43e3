import { test } from './fixtures';
import { becomePremium, setStoreOutcome, signIn, stubApiError } from '../support/account';

test('sign-in', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.launch('/sign-in');
  await capture('sign-in-email');
  await page.getByRole('textbox').fill('name@example');
  await phone.pressButton(t('account.email.submit'));
  await page.getByRole('alert').waitFor();
  await capture('sign-in-email-invalid');
  await page.getByRole('textbox').fill('name@example.com');
  await phone.pressButton(t('account.email.submit'));
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  await codeField.fill('482');
  await capture('sign-in-code');
  await codeField.fill('482000');
  await page.getByRole('alert').waitFor();
  await phone.advanceMinutes(1);
  await capture('sign-in-code-wrong');
});

test('paywall', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await signIn(page);
  await setStoreOutcome(page, 'unreachable');
  await phone.launch('/paywall?feature=library');
  await capture('paywall-unreachable');
  await setStoreOutcome(page, 'pending');
  await phone.pressButton(t('common.retry'));
  await capture('paywall');
  await phone.pressButton(t('paywall.startTrial'));
  await page.getByText(t('paywall.progress.pending.title')).waitFor();
  await capture('paywall-pending');
  await stubApiError(page, '/purchases', 503, 'storeUnavailable');
  await page.evaluate(() => devControls.fakes.billing.approvePendingOrder());
  await capture('paywall-unconfirmed');
  await page.unrouteAll();
  await page.evaluate(() => devControls.getServices().subscription.syncPurchases());
  await phone.launch('/paywall');
  await capture('paywall-active');
  await page.evaluate(() => devControls.getServices().account.signOut());
  await capture('paywall-no-trial');
});

test('settings', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.loadSampleHistory(6);
  await phone.pressButton(t('home.settings'));
  await capture('settings');
  await becomePremium(page);
  await capture('settings-premium', { height: 2000 });
  await page.evaluate(() => (devControls.fakes.urlOpener.canOpenUrls = false));
  for (const [name, key] of Object.entries({
    goal: 'profile.goal',
    schedule: 'settings.preferences.schedule',
    language: 'profile.language',
    clips: 'settings.clips.title',
    'sign-out': 'account.signOut.action',
    'delete-account': 'account.delete.action',
    support: 'settings.support.priorityTitle',
    'delete-all': 'settings.deleteAll.action',
  })) {
    await page.getByRole('button').getByText(t(key), { exact: true }).click();
    await capture(`settings-${name}`);
    await phone.pressButton(t('common.close'));
  }
  for (const name of ['terms', 'privacy', 'credits']) {
    await page
      .getByRole('button')
      .getByText(t(`settings.legal.${name}.title`), { exact: true })
      .click();
    await capture(`legal-${name}`);
    await phone.pressButton(t('common.back'));
  }
});
