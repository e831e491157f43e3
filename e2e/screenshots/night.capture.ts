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
  await phone.pressButton(t('alarm.snoozeWithCount', { minutes: 9, remaining: 3 }));
  await capture('tracking-snoozed');
  await phone.runNightToAlarm();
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

test('an interrupted night with warnings', async ({ page, phone, t, capture }) => {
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

test('unavailable sessions and routes', async ({ phone, t, capture }) => {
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

test('a night with gaps and an elevated apnea risk', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.pressButton(t('home.plan.start'));
  await phone.pressButton(t('setup.start'));
  await page.getByText(t('tracking.holdToStop')).waitFor();
  for (const [conditions, until] of [
    [{ roomSound: 'quiet' }, '00:00'],
    [{ roomSound: 'snoringWithPauses' }, '00:30'],
    [{ roomSound: 'quiet', motion: 'noSamples' }, '01:10'],
    [{ motion: 'mattress' }, '02:30'],
  ]) {
    await phone.setConditions(conditions);
    await phone.advanceTo(until);
  }
  await phone.holdButton(t('tracking.holdToStop'));
  await phone.pressButton(t('checkIn.skip'));
  await capture('session-gaps-apnea', { height: 1500 });
  await phone.pressButton(t('common.back'));
  await capture('home-apnea');
});

test('loading and failures', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.loadSampleHistory(1);
  const pendingLoad = await page.evaluateHandle(() => {
    const load = Promise.withResolvers();
    devControls.getServices().history.findSessionDetail = () => load.promise;
    return load;
  });
  await page.getByText(t('home.lastNight')).click();
  await capture('session-loading');
  await pendingLoad.evaluate((load) => load.reject(new Error('disk I/O error')));
  await capture('session-load-error');

  // An unparsable wakeTime makes Home throw while it renders.
  await page.evaluate(() =>
    devControls.getServices().sessionSetupStore.setState({ wakeTime: null }),
  );
  await page.getByText(t('common.failure.screen')).waitFor();
  await capture('error-boundary');

  // The browser's SQLite runs in a worker.
  await page.addInitScript(() => delete globalThis.Worker);
  await phone.launch();
  await capture('startup-failure');
});
