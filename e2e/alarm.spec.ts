import { expect, test } from './support/fixtures';
import { startNight } from './support/night';

test.beforeEach(async ({ phone }) => {
  await phone.launchOnboarded();
  await phone.setConditions({ forcedPhase: 'deep' });
  await phone.jumpTo('2038-01-09T05:55Z');
});

test('acceptance 6: a Light phase at 06:45 rings a 07:00 alarm at 06:45', async ({
  page,
  phone,
}) => {
  await startNight(page, phone);
  await phone.advanceTo('06:45');
  await expect(page.getByText('Alarm 06:30–07:00')).toBeVisible();

  await phone.setConditions({ forcedPhase: 'light' });
  await phone.advanceTo('07:00');

  await expect(page.getByText('You were in light sleep')).toBeVisible();
  await expect(page.getByText('06:45')).toBeVisible();
});

test('offers no fourth snooze', async ({ page, phone }) => {
  await startNight(page, phone);
  await phone.advanceTo('07:00');

  for (const remainingCount of [3, 2, 1]) {
    await phone.pressButton(`Snooze 9 min · ${remainingCount} left`);
    await expect(page.getByText('Snoozed until')).toBeVisible();
    await phone.advanceMinutes(9);
  }

  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Snooze' })).toBeHidden();
});

test('Dismiss opens the Morning Check-in, whose answers appear in Session Detail', async ({
  page,
  phone,
}) => {
  await startNight(page, phone);
  await phone.advanceTo('07:00');

  await phone.pressButton('Dismiss');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'Caffeine' }).click();
  await phone.pressButton('Save');

  await expect(page.getByRole('button', { name: 'Good Caffeine' })).toBeVisible();
});

test('stays on the Alarm screen while the dismissed night is scored', async ({ page, phone }) => {
  await startNight(page, phone);
  await phone.advanceTo('07:00');
  await page.evaluate(() => {
    devControls.getServices().finalizer.finalizeSession = () => new Promise(() => {});
  });

  await phone.pressButton('Dismiss');

  await expect(page.getByText('Saving your night…')).toBeVisible();
});

test('rings over an open sheet after an interrupted session', async ({ page, phone }) => {
  await startNight(page, phone);
  await phone.launch('/setup');
  await page.getByText('Alarm sound').click();

  await phone.advanceTo('07:00');
  await phone.pressButton('Snooze 9 min · 3 left');

  await expect(page.getByText('Your alarm is still set for 07:09.')).toBeVisible();
});

test('a relaunch while ringing returns to the Alarm screen', async ({ page, phone }) => {
  await startNight(page, phone);
  await phone.advanceTo('07:00');

  await phone.launch();

  await expect(page.getByRole('button', { name: 'Snooze 9 min · 3 left' })).toBeVisible();
});

test('Session Setup shows the window that a short session leaves', async ({ page, phone }) => {
  await phone.pressButton('Start sleep');

  await page.getByRole('textbox', { name: 'Wake me by' }).fill('06:25');

  await expect(page.getByText('Rings in light sleep between 06:10 and 06:25.')).toBeVisible();
});

test('Session Setup offers to fix what would stop the alarm', async ({ page, phone }) => {
  await phone.setConditions({ alarmProblem: 'alarmsDenied' });
  await phone.pressButton('Start sleep');

  await phone.pressButton(/Allow alarms/);

  await expect(page.getByText('The alarm may not ring')).toBeHidden();
});
