import type { Page } from '@playwright/test';

import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';

import { addSessions } from './support/addSessions';
import { expect, test, TODAY } from './support/fixtures';
import { finishNight, startNight } from './support/night';

const getHealthState = (page: Page) =>
  page.evaluate(() => devControls.fakes.healthStore.state.getState());

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('acceptance 11: a finished session appears in the health store once', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Settings');
  await phone.pressButton('Connect');
  await expect(page.getByRole('switch', { name: 'Save my nights' })).toBeChecked();
  await phone.pressButton('Back');
  await startNight(page, phone);
  await phone.advanceMinutes(90);

  await finishNight(page, phone);

  await expect.poll(() => getHealthState(page)).toMatchObject({ writeCount: 1 });
  await phone.launch('/settings');
  await expect(page.getByText(/^Synced at/)).toBeVisible();
  const { nights, writeCount } = await getHealthState(page);
  expect(writeCount).toBe(1);
  expect(nights).toHaveLength(1);
  expect(nights[0].end - nights[0].start).toBeGreaterThanOrEqual(90 * 60_000);
  expect(nights[0].stages.map(({ stage }) => stage)).toContain('light');
});

test('deleting a night removes it from the health store', async ({ page, phone }) => {
  await phone.setPermission('health', 'granted');
  await addSessions(page, buildNightSeries(TODAY, repeatNight(1)));
  await phone.pressButton(/^Last night/i);

  await phone.pressButton('Delete night');
  await phone.pressButton('Delete');

  await expect.poll(() => getHealthState(page)).toMatchObject({ writeCount: 1, nights: [] });
});

test('a night from a watch names its source and shows no snoring', async ({ page, phone }) => {
  await phone.setPermission('health', 'granted');
  await phone.pressButton('Dev menu');
  await phone.pressButton('Add 7 watch nights');
  await expect(page.getByText('Nights: 7, writes: 0')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add 7 watch nights' })).toBeEnabled();
  await phone.pressButton('Close dev menu');

  await phone.pressButton(/^Last night/i);

  await expect(page.getByRole('heading', { name: 'Thu 7 Jan – Fri 8 Jan' })).toBeVisible();
  await expect(page.getByText('Recorded by Apple Watch and read from Apple Health.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Snoring' })).toHaveCount(0);
});

test('a failed write is reported and succeeds on the next sync', async ({ page, phone }) => {
  await page.evaluate(() =>
    devControls.fakes.healthStore.state.setState({ shouldFailWrites: true }),
  );
  await phone.setPermission('health', 'granted');
  await addSessions(page, buildNightSeries(TODAY, repeatNight(1)));
  await phone.launch('/settings');
  await expect(page.getByText('Apple Health couldn’t be updated')).toBeVisible();
  await page.evaluate(() =>
    devControls.fakes.healthStore.state.setState({ shouldFailWrites: false }),
  );

  await phone.pressButton('Sync now');

  await expect(page.getByText(/^Synced at/)).toBeVisible();
  expect((await getHealthState(page)).nights).toHaveLength(1);
});

test('denied access hides the sync toggles', async ({ page, phone }) => {
  await phone.setPermission('health', 'denied');

  await phone.launch('/settings');

  await expect(page.getByRole('button', { name: 'Open Apple Health' })).toBeVisible();
  await expect(
    page.getByRole('switch', { name: /Save my nights|Fill in missing nights/ }),
  ).toHaveCount(0);
});
