import { expect, test } from './support/fixtures';
import { finishNight, startNight } from './support/night';

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('acceptance 2: a denied microphone turns detection off and the risk is insufficient', async ({
  page,
  phone,
}) => {
  await phone.setPermission('microphone', 'denied');

  await phone.pressButton('Start sleep');
  await expect(page.getByText('Snore detection is off')).toBeVisible();
  await phone.pressButton('Start');
  await expect(page.getByRole('group', { name: 'Snores: Off' })).toBeVisible();
  await phone.advanceMinutes(185);
  await finishNight(page, phone);

  await expect(page.getByText('Apnea risk: insufficient data')).toBeVisible();
  await expect(page.getByText('The microphone was off.')).toBeVisible();
});

test('acceptance 5: snoring gives playable clips, and deleting one removes it', async ({
  page,
  phone,
}) => {
  await startNight(page, phone);
  for (const roomSound of ['quiet', 'snoring', 'quiet', 'snoring', 'quiet'] as const) {
    await phone.setConditions({ roomSound });
    await phone.advanceMinutes(roomSound === 'snoring' ? 1 : 10);
  }
  await finishNight(page, phone);
  const deleteButtons = page.getByRole('button', { name: 'Delete clip' });
  await expect(deleteButtons).toHaveCount(2);

  await page.getByRole('button', { name: 'Play clip' }).first().click();
  await page.waitForFunction(
    () => devControls.getServices().previewPlayer.store.getState().progress > 0,
  );
  await deleteButtons.first().click();
  await phone.pressButton('Delete');

  await expect(deleteButtons).toHaveCount(1);
});

test('an elevated apnea risk stays on Home until it is dismissed', async ({ page, phone }) => {
  await startNight(page, phone);
  await phone.advanceMinutes(170);
  await phone.setConditions({ roomSound: 'snoringWithPauses' });
  await phone.advanceMinutes(30);
  await finishNight(page, phone);
  const alert = page.getByText('elevated on 1 night in 14 days. This is not a diagnosis.');

  await phone.launch();
  await expect(alert).toBeVisible();
  await phone.pressButton('Dismiss');

  await expect(alert).toBeHidden();
});
