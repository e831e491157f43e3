import { test } from './fixtures';
import { becomePremium } from '../support/account';

test('export', async ({ page, phone, t, capture }) => {
  const getDateField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await phone.launchOnboarded();
  await phone.launch('/export');
  await capture('export-locked');

  await becomePremium(page);
  await capture('export-no-nights');

  await phone.loadSampleHistory(12);
  await capture('export');
  await page.getByRole('radio', { name: t('export.formats.csv.title') }).click();
  await capture('export-csv');
  await phone.pressButton(t('export.formats.csv.action'));
  await capture('export-share-sheet');
  await phone.pressButton(t('common.close'));

  await page.getByRole('radio', { name: t('export.formats.pdf.title') }).click();
  await getDateField(t('export.firstDate')).fill('2030-01-01');
  await page.getByText(t('export.rangeTooLong.title')).click();
  await capture('export-range-too-long');

  await getDateField(t('export.lastDate')).fill('2030-01-31');
  await page.getByText(t('export.emptyRange.title')).click();
  await capture('export-empty-range');
});

test('health sync', async ({ page, phone, t, capture }) => {
  async function captureCard(name: string) {
    await page
      .getByRole('heading', { name: t('health.storeNames.appleHealth') })
      .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
    await capture(name);
  }

  await phone.launchOnboarded();
  await phone.launch('/settings');
  await captureCard('health-connect');

  await phone.pressButton(t('health.undetermined.action'));
  await page.getByRole('switch', { name: t('health.write.title') }).waitFor();
  await captureCard('health-connected');

  await phone.launch();
  await phone.pressButton('Dev menu');
  await phone.pressButton('Add 7 watch nights');
  await page.evaluate(() => devControls.getServices().healthSync.syncNights());
  await phone.pressButton('Close dev menu');
  await page.getByRole('button', { name: t('sleep.quality') }).click();
  await capture('health-imported-night');

  await page.evaluate(async () => {
    devControls.fakes.healthStore.state.setState({ shouldFailReads: true, shouldFailWrites: true });
    await devControls.fakes.clock.jumpTo(Date.parse('2038-01-09T12:00Z'));
  });
  await phone.loadSampleHistory(1);
  await phone.launch('/settings');
  await page
    .getByRole('button', { name: t('health.checkAccess') })
    .first()
    .waitFor();
  await captureCard('health-failed');

  await phone.setPermission('health', 'denied');
  await phone.launch('/settings');
  await captureCard('health-denied');
});
