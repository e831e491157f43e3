import { readFile } from 'node:fs/promises';

import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';

import { becomePremium } from './support/account';
import { addSessions } from './support/addSessions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('a free user is led to the paywall', async ({ page, phone }) => {
  await phone.launch('/export');

  await phone.pressButton('See Premium');

  await expect(page).toHaveURL(/\/paywall/);
});

test('a subscriber without nights learns how to get a report', async ({ page, phone }) => {
  await becomePremium(page);

  await phone.launch('/export');

  await expect(page.getByText('Nothing to export yet')).toBeVisible();
});

test.describe('a subscriber with one night in January and three in March', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.jumpTo('2038-03-10T12:00Z');
    await addSessions(page, [
      ...buildNightSeries('2038-01-08', repeatNight(1)),
      ...buildNightSeries('2038-03-10', repeatNight(3, { snoreMinutes: 12 })),
    ]);
    await becomePremium(page);
    await phone.launch('/export');
  });

  test('acceptance 9: the last 30 days as CSV open the share sheet with one row per session', async ({
    page,
    phone,
  }) => {
    await page.getByRole('tab', { name: '30 days' }).click();
    await page.getByRole('radio', { name: 'CSV spreadsheet' }).click();
    await phone.pressButton('Share CSV');

    await expect(page.getByText('moonwake-sleep-2038-02-09-to-2038-03-10.csv')).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.pressButton('Download'),
    ]);
    const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
    expect(lines.map((line) => line.split(',')[0])).toEqual([
      '\uFEFFsleep_date',
      '2038-03-08',
      '2038-03-09',
      '2038-03-10',
    ]);
  });

  test('gets a report with every section and the name as typed', async ({ page, phone }) => {
    await page.getByRole('textbox', { name: 'Name on the report' }).fill('<b>Ana</b> & Co');
    await phone.pressButton('Share PDF');

    const [report] = await Promise.all([page.waitForEvent('popup'), phone.pressButton('Open')]);

    await expect(report.getByText('<b>Ana</b> & Co')).toBeVisible();
    await expect(report.getByText('Not a diagnosis.')).toBeVisible();
    await expect(report.getByRole('heading', { level: 2 })).toContainText([
      'Summary',
      'Snoring and breathing pauses',
      'Sleep diary',
      'Method',
      'Night by night',
    ]);
  });

  test('is told why an empty period has no file, and can use all nights', async ({
    page,
    phone,
  }) => {
    await page.getByRole('textbox', { name: 'To', exact: true }).fill('2038-02-20');
    await expect(page.getByText('No nights in this period')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

    await phone.pressButton('Use all nights');

    await expect(page.getByText('4 nights')).toBeVisible();
  });

  test('is offered CSV for a period of over a year', async ({ page, phone }) => {
    await page.getByRole('textbox', { name: 'From' }).fill('2030-01-01');

    await phone.pressButton('Switch to CSV');

    await expect(page.getByRole('button', { name: 'Share CSV' })).toBeEnabled();
  });
});
