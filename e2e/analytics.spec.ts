import type { Page } from '@playwright/test';

import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';

import { becomePremium, expirePremium } from './support/account';
import { addSessions } from './support/addSessions';
import { expect, test, TODAY } from './support/fixtures';
import { selectTab } from './support/library';
import { startNight } from './support/night';

const getDurationBars = (page: Page) =>
  page.getByRole('button', { name: /^\w{3},? \d+ \w{3}: .* asleep$/ });

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('acceptance 3: a 10-minute session is absent from the Week chart', async ({ page, phone }) => {
  await addSessions(page, buildNightSeries(TODAY, [{ asleepMinutes: 450 }, null]));
  await startNight(page, phone);
  await phone.advanceMinutes(10);
  await phone.holdButton('Hold to stop');
  await expect(page.getByText('Too short to score')).toBeVisible();
  await phone.pressButton('Done');

  await selectTab(page, 'Analytics');

  await expect(page.getByRole('tab', { name: 'Week', exact: true, selected: true })).toBeVisible();
  await expect(getDurationBars(page)).toHaveCount(1);
  await expect(getDurationBars(page)).toHaveAccessibleName(/7 Jan: 7.h 30.min asleep/);
  await expect(page.getByRole('button', { name: /Fri,? 8 Jan/ })).toHaveCount(0);
});

test.describe('with nights in two weeks', () => {
  test.beforeEach(async ({ page }) => {
    await addSessions(
      page,
      buildNightSeries(TODAY, [...repeatNight(2, { asleepMinutes: 435 }), ...repeatNight(7)]),
    );
    await selectTab(page, 'Analytics');
  });

  test('the week is compared with the one before', async ({ page }) => {
    await expect(
      page.getByRole('group', { name: /^Up 45.min from the week before/ }),
    ).toBeVisible();
  });

  test('paging ends at the oldest week', async ({ page, phone }) => {
    await phone.pressButton('Previous week');

    await expect(page.getByRole('heading', { name: '26 Dec – 1 Jan' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('a bar opens its night', async ({ page }) => {
    await getDurationBars(page).first().click();

    await expect(page).toHaveURL(/\/session\//);
  });
});

test('the Day view selects a date from its week', async ({ page }) => {
  await addSessions(page, buildNightSeries(TODAY, [{ asleepMinutes: 360 }, {}]));
  await selectTab(page, 'Analytics');
  await selectTab(page, 'Day');

  await page.getByRole('radio', { name: /Thursday/ }).click();

  await expect(page.getByText(/75% of your 8.h goal/)).toBeVisible();
});

test('older nights and the dashboard are rendered only while premium lasts', async ({
  page,
  phone,
}) => {
  await addSessions(page, buildNightSeries(TODAY, repeatNight(20)));
  await selectTab(page, 'Analytics');
  await selectTab(page, 'Month');
  await expect(getDurationBars(page)).toHaveCount(14);

  await becomePremium(page);
  await expect(getDurationBars(page)).toHaveCount(20);
  await expect(page.getByRole('heading', { name: 'Month at a glance' })).toBeVisible();

  await expirePremium(page);
  await expect(getDurationBars(page)).toHaveCount(14);
  await expect(page.getByRole('heading', { name: 'Month at a glance' })).toHaveCount(0);
  await phone.pressButton('Unlock full history');
  await expect(page).toHaveURL(/\/paywall\?feature=history/);
});

test('plays the loudest snore of the week', async ({ page, phone }) => {
  await phone.loadSampleHistory(4);
  await selectTab(page, 'Analytics');

  await page
    .getByRole('button', { name: /^Play clip/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: /^Stop clip/ })).toBeVisible();
});

test('a night added by hand appears in the chart', async ({ page, phone }) => {
  await selectTab(page, 'Analytics');
  await phone.pressButton('Add a night by hand');
  await page.getByRole('textbox', { name: 'Went to bed' }).fill('22:00');
  await page.getByRole('textbox', { name: 'Got up' }).fill('09:00');

  await phone.pressButton('Save night');
  await expect(page.getByText('You added this night by hand')).toBeVisible();
  await phone.pressButton('Back');

  await expect(getDurationBars(page)).toHaveAccessibleName(/8 Jan: 11.h asleep/);
});

test('dragging the dial’s sun to the bottom sets the wake time to noon', async ({
  page,
  phone,
}) => {
  await phone.launch('/add-night');
  const moon = await page.getByTestId('dial-handle-moon').boundingBox();

  await page.getByTestId('dial-handle-sunny').hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 2, moon.y + 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Got up' })).toHaveValue('12:00');
});

for (const [bedtime, wakeTime, expectedMessage] of [
  ['06:00', '09:00', 'overlaps sleep you already have (23:00–07:00)'],
  ['11:00', '07:00', '16 hours at most'],
]) {
  test(`explains why a night of ${bedtime}–${wakeTime} cannot be added`, async ({
    page,
    phone,
  }) => {
    await addSessions(page, buildNightSeries(TODAY, [{}]));
    await selectTab(page, 'Analytics');
    await phone.pressButton('Add a night');

    await page.getByRole('textbox', { name: 'Went to bed' }).fill(bedtime);
    await page.getByRole('textbox', { name: 'Got up' }).fill(wakeTime);
    await phone.pressButton('Save night');

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('the Enter key selects a tab', async ({ page }) => {
  await page.getByRole('tab', { name: 'Analytics' }).press('Enter');

  await expect(page).toHaveURL('/analytics');
});
