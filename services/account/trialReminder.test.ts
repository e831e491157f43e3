import { buyYearlyPlan, launchSignedInApp } from '@/dev/testing/accountServer';
import { flushPromises } from '@/dev/testing/flushPromises';

let app;

function listReminderTimes({ platform }) {
  return platform.notifier.state
    .getState()
    .notifications.map(({ at }) => new Date(at).toISOString());
}

beforeEach(async () => {
  ({ app } = await launchSignedInApp());
});

test('asks for permission and schedules a reminder a day before the trial ends', async () => {
  app.platform.permissions.state.setState({ notifications: 'undetermined' });

  await buyYearlyPlan(app);

  expect(listReminderTimes(app)).toEqual(['2025-03-12T23:00:00.000Z']);
});

test('a relaunch schedules no duplicate', async () => {
  await buyYearlyPlan(app);

  const relaunchedApp = await app.relaunch();
  await flushPromises();

  expect(listReminderTimes(relaunchedApp)).toEqual(['2025-03-12T23:00:00.000Z']);
});

test('a denied permission skips the reminder', async () => {
  app.platform.permissions.state.setState({ notifications: 'denied' });

  expect(await buyYearlyPlan(app)).toBe('premium');
  expect(listReminderTimes(app)).toEqual([]);
});

test('keeps the reminder after sign-out, because the store subscription continues', async () => {
  await buyYearlyPlan(app);

  await app.account.signOut();
  await flushPromises();

  expect(listReminderTimes(app)).toEqual(['2025-03-12T23:00:00.000Z']);
});

test('cancels the reminder when the trial ends early', async () => {
  await buyYearlyPlan(app);

  await app.platform.billing.refundSubscription();
  await flushPromises();

  expect(listReminderTimes(app)).toEqual([]);
});
