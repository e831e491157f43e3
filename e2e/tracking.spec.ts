import { expect, test } from './support/fixtures';
import { finishNight, startNight } from './support/night';

test.beforeEach(({ phone }) => phone.launchOnboarded());

test('acceptance 4: a full night shows all four phases, summing to 100', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Start sleep');
  await page.getByRole('switch', { name: 'Alarm' }).click();
  await phone.pressButton('Start');
  await expect(page.getByText('No alarm')).toBeVisible();

  await phone.advanceMinutes(8 * 60);
  await finishNight(page, phone);

  const shares = page.getByRole('group', { name: /^(Awake|REM|Light|Deep):/ }).getByText('%');
  const percentages = (await shares.allTextContents()).map((text) => parseInt(text));
  expect(percentages.filter((percent) => percent > 0)).toHaveLength(4);
  expect(percentages.reduce((total, percent) => total + percent)).toBe(100);
});

test('acceptance 3: a 10-minute session is aborted with an explanation', async ({
  page,
  phone,
}) => {
  await startNight(page, phone);

  await phone.advanceMinutes(10);
  await phone.holdButton('Hold to stop');

  await expect(page.getByText('Too short to score')).toBeVisible();
  await phone.pressButton('Done');
  await expect(page.getByText('No nights yet')).toBeVisible();
});

test('a brief tap does not stop tracking', async ({ page, phone }) => {
  await startNight(page, phone);

  await phone.pressButton('Hold to stop');
  await phone.advanceMinutes(30);

  await expect(page.getByRole('group', { name: 'Elapsed: 30 min' })).toBeVisible();
});

test('a relaunch during the night explains the interruption and keeps the alarm', async ({
  page,
  phone,
}) => {
  await startNight(page, phone);
  await phone.advanceMinutes(60);

  await phone.launch();

  await expect(page.getByText('Moonwake was closed at 23:45')).toBeVisible();
  await expect(page.getByText('Your alarm is still set for 07:00.')).toBeVisible();
});

test('warns about a low battery in Session Setup', async ({ page, phone }) => {
  await phone.setConditions({ batteryPercent: 18 });

  await phone.pressButton('Start sleep');

  await expect(page.getByText('Battery is at 18%')).toBeVisible();
});

test('warns about a low battery during the night', async ({ page, phone }) => {
  await startNight(page, phone);

  await phone.setConditions({ batteryPercent: 12 });

  await expect(page.getByText('Battery is at 12%')).toBeVisible();
});

test('says that the screen stays on where a locked phone would stop tracking', async ({
  page,
  phone,
}) => {
  await phone.setConditions({ needsMicrophoneWhenLocked: true });
  await phone.pressButton('Start sleep');

  await page.getByRole('switch', { name: 'Record snoring', checked: true }).click();

  await expect(page.getByText('The screen stays on, dimmed.')).toBeVisible();
});

test('the dev menu runs a night from Home to its alarm', async ({ page, phone }) => {
  await page.evaluate(() =>
    devControls.getServices().profile.updateProfile({ targetBedtime: '06:00' }),
  );
  await phone.jumpTo('2038-01-09T05:55Z');

  await phone.pressButton('Dev menu');

  await phone.pressButton('Run a night to its alarm');

  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
});
