import { test } from './fixtures';

test('onboarding', async ({ phone, t, capture }) => {
  await phone.launch();
  for (const step of ['goal', 'schedule', 'language']) {
    await capture(`onboarding-${step}`);
    await phone.pressButton(t('common.continue'));
  }
  for (const step of ['microphone', 'motion', 'health', 'notifications']) {
    await capture(`onboarding-${step}`);
    await phone.pressButton(t('common.notNow'));
  }
  await capture('home-empty');
});

test('a night', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.loadSampleHistory(6);
  await capture('home');
  await phone.pressButton(t('home.plan.start'));
  await capture('setup');
  await page.getByText(t('alarm.tone'), { exact: true }).click();
  await capture('setup-tones');
  await phone.pressButton(t('common.done'));
  await phone.pressButton(t('setup.start'));
  await page.getByText(t('tracking.holdToStop')).waitFor();
  for (const [roomSound, until] of [
    ['quiet', '01:10'],
    ['snoringWithPauses', '01:22'],
    ['quiet', '02:00'],
    ['noise', '02:04'],
    ['snoring', '02:14'],
  ]) {
    await phone.setConditions({ roomSound });
    await phone.advanceTo(until);
  }
  await capture('tracking');
  await phone.setConditions({ roomSound: 'quiet' });
  await phone.runNightToAlarm();
  await capture('alarm');
  await phone.pressButton(t('alarm.dismiss'));
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('checkbox').first().click();
  await capture('check-in');
  await phone.pressButton(t('common.save'));
  await capture('session');
  await capture('session-whole', { height: 2500 });
  await page.getByText(t('snoring.apnea.title', { level: t('snoring.apnea.levels.low') })).click();
  await capture('session-apnea');
  await phone.launch(`${page.url()}/clips`);
  await capture('session-clips');
});

test('a troubled night', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.setPermission('microphone', 'denied');
  await phone.setConditions({
    batteryPercent: 18,
    alarmProblem: 'volumeLow',
    motion: 'nightstand',
  });
  await phone.pressButton(t('home.plan.start'));
  await capture('setup-warnings');
  await phone.pressButton(t('setup.start'));
  await capture('tracking-low-battery');
  await phone.advanceMinutes(90);
  await phone.launch();
  await capture('home-interrupted');
  await phone.pressButton(t('home.notices.viewNight'));
  await capture('session-no-movement');
  await phone.pressButton(t('sleep.delete.label'));
  await capture('session-delete');
});

test('dead ends', async ({ phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.pressButton(t('home.plan.start'));
  await phone.pressButton(t('setup.start'));
  await phone.holdButton(t('tracking.holdToStop'));
  await capture('session-too-short');
  await phone.launch('/session/unknown');
  await capture('session-missing');
  await phone.launch('/unknown');
  await capture('not-found');
});
