import { expect, test } from './support/fixtures';
import { finishNight, startNight } from './support/night';

test.beforeEach(({ phone }) => phone.launchOnboarded());

test.describe('a stored night', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.loadSampleHistory(1);
    await phone.pressButton(/^Last night/i);
    await expect(page.getByRole('button', { name: 'Delete night' })).toBeVisible();
  });

  test('shows the time and phase under a finger on the hypnogram', async ({ page }) => {
    await page.getByRole('slider', { name: 'Estimated phases' }).click();

    await expect(page.getByText(/^0[23]:\d\d · (Awake|REM|Light|Deep)$/)).toBeVisible();
  });

  test('lets the mood be edited', async ({ page, phone }) => {
    await page
      .getByRole('heading', { name: 'Your check-in' })
      .locator('../..')
      .getByRole('button')
      .click();

    await page.getByRole('radio', { name: 'Drained' }).click();
    await phone.pressButton('Done');

    await expect(page.getByRole('button', { name: 'Drained' })).toBeVisible();
  });

  test('is deleted after confirmation', async ({ page, phone }) => {
    await phone.pressButton('Delete night');
    await phone.pressButton('Delete');

    await expect(page.getByText('No nights yet')).toBeVisible();
  });

  test('is withheld from its link once it is older than the free history', async ({
    page,
    phone,
  }) => {
    await phone.jumpTo('2038-01-22T12:00Z');

    await phone.launch(page.url());

    await expect(page.getByText('This night is in your full history')).toBeVisible();
    await expect(page.getByText('Efficiency')).toHaveCount(0);
  });
});

test('a link to an unknown night explains itself and leads Home', async ({ page, phone }) => {
  await phone.launch('/session/unknown');
  await expect(page.getByText('This night is gone')).toBeVisible();

  await phone.pressButton('Done');

  await expect(page.getByText('No nights yet')).toBeVisible();
});

test('a night on the nightstand gets placement advice', async ({ page, phone }) => {
  await phone.setConditions({ motion: 'nightstand' });
  await startNight(page, phone);

  await phone.advanceMinutes(60);
  await finishNight(page, phone);

  await expect(page.getByText('No movement was detected')).toBeVisible();
});

test('a night without motion samples reports the gap', async ({ page, phone }) => {
  await phone.setConditions({ motion: 'noSamples' });
  await startNight(page, phone);

  await phone.advanceMinutes(30);
  await finishNight(page, phone);

  await expect(page.getByText('Sleep couldn’t be measured for')).toBeVisible();
});
