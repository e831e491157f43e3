import { buildNightSeries } from '@/dev/testing/nightSeries';

import { test } from './fixtures';
import { becomePremium } from '../support/account';
import { addSessions } from '../support/addSessions';
import { selectTab } from '../support/library';

test('insights of a new user', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.setPermission('notifications', 'denied');
  await selectTab(page, t('common.tabs.coach'));
  await page.getByRole('switch', { name: t('coach.reminder.title') }).click();
  await capture('coach-new', { height: 1900 });
  await selectTab(page, t('common.tabs.analytics'));
  await capture('analytics-empty');
  await addSessions(
    page,
    buildNightSeries('2038-01-08', [
      { source: 'manual' },
      null,
      { source: 'manual', bedtime: '00:10' },
    ]),
  );
  await capture('analytics-manual', { height: 1900 });
  await phone.pressButton(t('analytics.addNight.title'));
  await capture('add-night');
  await phone.pressButton(t('analytics.addNight.save'));
  await capture('add-night-overlap');
});

test('insights after 60 nights', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.loadSampleHistory(60);
  await page.evaluate(async () => {
    const { history } = devControls.getServices();
    const [session] = await history.listSessions({
      firstDate: '2038-01-05',
      lastDate: '2038-01-05',
    });
    await history.deleteSession(session.id);
  });
  await selectTab(page, t('common.tabs.coach'));
  await capture('coach');
  await selectTab(page, t('common.tabs.analytics'));
  await capture('analytics-week');
  await capture('analytics-week-whole', { height: 2700 });
  await phone.pressButton(t('analytics.units.week.previous'));
  await capture('analytics-previous-week');
  await phone.pressButton(t('analytics.units.week.previous'));
  await capture('analytics-locked');
  await selectTab(page, t('analytics.units.day.name'));
  await capture('analytics-day', { height: 1500 });
  await selectTab(page, t('analytics.units.month.name'));
  await capture('analytics-month-free', { height: 1500 });
  await becomePremium(page);
  await capture('analytics-month', { height: 4400 });
  await selectTab(page, t('common.tabs.coach'));
  await capture('coach-premium', { height: 2500 });
  await page.getByText(t('coach.patterns.similar')).click();
  await capture('coach-similar');
});
