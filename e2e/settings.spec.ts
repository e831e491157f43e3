import { becomePremium } from './support/account';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('the goal and schedule are saved', async ({ page, phone }) => {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sleep goal/);
  await phone.pressButton('Less sleep');
  await phone.pressButton('Done');
  await phone.pressButton(/^Sleep schedule/);
  await page.getByRole('textbox', { name: 'Wake time' }).fill('06:45');
  await expect(page.getByText('7 h 45 min in bed')).toBeVisible();

  await phone.launch('/settings');

  await expect(page.getByRole('button', { name: 'Sleep goal' })).toContainText('7 h 45 min');
  await expect(page.getByRole('button', { name: 'Sleep schedule' })).toContainText('23:00–06:45');
});

test('Coach follows a new goal', async ({ page, phone }) => {
  await page.getByRole('tab', { name: 'Coach' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sleep goal/);

  for (const name of ['More sleep', 'Done', 'Back']) await phone.pressButton(name);

  await page.getByRole('tab', { name: 'Coach' }).click();
  await expect(page.getByText('Bedtime tonight 22:45')).toBeVisible();
});

test('the language is saved', async ({ page, phone }) => {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();

  await phone.launch('/settings');

  await expect(page.getByText('Deutsch')).toBeVisible();
});

test('a denied permission leads to the system settings', async ({ page, phone }) => {
  await phone.setPermission('microphone', 'denied');
  await phone.pressButton('Settings');

  await phone.pressButton(/^Microphone Off/);

  await expect(page.getByText('Allowed', { exact: true })).toHaveCount(3);
});

test.describe('clip storage', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.loadSampleHistory(1);
    await phone.pressButton('Settings');
    await phone.pressButton(/^Snore clips [\d.]+\sMB/);
  });

  test('keeps recent clips by default', async ({ page, phone }) => {
    await phone.pressButton('Delete clips');

    await expect(page.getByText('No clips are that old')).toBeVisible();
  });

  test('deletes all clips on request', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'All clips' }).click();
    await phone.pressButton('Delete clips');

    await expect(page.getByText(/^Freed [\d.]+\sMB/)).toBeVisible();
    expect(await page.evaluate(() => devControls.fakes.fileStore.list('clips'))).toEqual([]);
  });
});

test('a subscriber’s support email is marked as priority', async ({ page, phone }) => {
  await becomePremium(page);
  await phone.pressButton('Settings');

  await phone.pressButton(/^Priority support/);

  await expect
    .poll(() => page.evaluate(() => devControls.fakes.urlOpener.openedUrls))
    .toEqual([expect.stringContaining('mailto:support@moonwake.test?subject=%5BPriority%5D')]);
});

test('without an email app, support shows its address', async ({ page, phone }) => {
  await page.evaluate(() => (devControls.fakes.urlOpener.canOpenUrls = false));
  await phone.pressButton('Settings');

  await phone.pressButton(/^Contact support/);

  await expect(page.getByText('support@moonwake.test')).toBeVisible();
});

test('a credit opens its source', async ({ page, phone }) => {
  await phone.pressButton('Settings');
  await phone.pressButton('Credits');

  await phone.pressButton(/Olivia Walch/);

  await expect
    .poll(() => page.evaluate(() => devControls.fakes.urlOpener.openedUrls))
    .toEqual(['https://doi.org/10.13026/hmhs-py35']);
});

test('an unknown legal page is not found', async ({ page, phone }) => {
  await phone.launch('/legal/unknown');

  await expect(page.getByText('Nothing here')).toBeVisible();
});
