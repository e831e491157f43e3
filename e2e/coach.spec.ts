import type { Page } from '@playwright/test';

import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';

import { becomePremium } from './support/account';
import { addSessions } from './support/addSessions';
import { expect, test, TODAY } from './support/fixtures';

const openCoach = (page: Page) => page.getByRole('tab', { name: 'Coach' }).click();

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('a new user gets a plan and tips from the profile', async ({ page }) => {
  await openCoach(page);

  await expect(page.getByText('3 nights to go')).toBeVisible();
  await expect(page.getByText('Bedtime tonight 23:00')).toBeVisible();
  await expect(page.getByText('have your last cup by 15:00')).toBeVisible();
});

test('Home and Coach show the same bedtime and recovery minutes', async ({ page }) => {
  await addSessions(
    page,
    buildNightSeries(
      TODAY,
      [430, 440, 440].map((asleepMinutes) => ({ asleepMinutes })),
    ),
  );
  await expect(page.getByRole('group', { name: 'Bedtime: 22:30' })).toBeVisible();
  await expect(page.getByText('Add 45 min tonight')).toBeVisible();

  await openCoach(page);

  await expect(page.getByText('Bedtime tonight 22:30')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Tonight: +45 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sun: +40 min' })).toBeVisible();
});

test('a dismissed tip stays hidden after a relaunch until it is restored', async ({
  page,
  phone,
}) => {
  await openCoach(page);
  await phone.pressButton('Dismiss tip: Wind down first');
  await expect(page.getByText('Wind down first')).toHaveCount(0);

  await phone.launch('/coach');
  await expect(page.getByText('Time your last coffee')).toBeVisible();
  await expect(page.getByText('Wind down first')).toHaveCount(0);

  await phone.pressButton('Show dismissed tips');
  await expect(page.getByText('Wind down first')).toBeVisible();
});

test('the bedtime reminder schedules notifications once turned on', async ({ page }) => {
  await openCoach(page);

  await page.getByRole('switch', { name: 'Bedtime reminder', checked: false }).click();

  await expect
    .poll(() =>
      page.evaluate(() => devControls.fakes.notifier.state.getState().notifications.length),
    )
    .toBe(14);
});

test('the bedtime reminder says when notifications are denied', async ({ page, phone }) => {
  await phone.setPermission('notifications', 'denied');
  await openCoach(page);

  await page.getByRole('switch', { name: 'Bedtime reminder' }).click();

  await expect(page.getByText('so the reminder can’t appear')).toBeVisible();
});

test('premium shows patterns with the count on each side', async ({ page }) => {
  const nights = [...repeatNight(5, { tags: ['caffeine'], asleepMinutes: 442 }), ...repeatNight(4)];
  await addSessions(page, buildNightSeries(TODAY, nights));
  await openCoach(page);
  await expect(page.getByRole('button', { name: 'Unlock your patterns' })).toBeVisible();
  await expect(page.getByText('You slept 38 min less')).toHaveCount(0);

  await becomePremium(page);

  await expect(page.getByText('You slept 38 min less')).toBeVisible();
  await expect(page.getByText('With · 5 nights')).toBeVisible();
  await expect(page.getByText('Without · 4 nights')).toBeVisible();
});
