import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';
import { launchTestApp } from '@/dev/testing/testApp';
import { i18n } from '@/i18n';

let app;

async function listReminders() {
  await flushPromises();
  const { notifications } = app.platform.notifier.state.getState();
  return notifications.map(({ at, body }) => ({
    time: new Date(at).toISOString().slice(0, 16),
    body,
  }));
}

const getFirstReminder = async () => (await listReminders())[0];

beforeEach(async () => {
  app = await launchTestApp({ time: '2025-03-10T21:00Z' });
});

it('is off by default', async () => {
  expect(await listReminders()).toEqual([]);
});

it('schedules once a denied permission is granted and the app returns', async () => {
  app.platform.permissions.state.setState({ notifications: 'denied' });
  await app.bedtimeReminder.setEnabled(true);
  expect(await listReminders()).toEqual([]);

  app.platform.permissions.state.setState({ notifications: 'granted' });
  await app.platform.setInForeground(true);

  expect(await listReminders()).toHaveLength(14);
});

describe('when enabled', () => {
  beforeEach(() => app.bedtimeReminder.setEnabled(true));

  it('schedules 14 evenings, 30 minutes before bedtime', async () => {
    const reminders = await listReminders();

    expect(reminders[0]).toEqual({
      time: '2025-03-10T22:30',
      body: 'Time to wind down. Your bedtime is 23:00.',
    });
    expect(reminders.at(-1).time).toBe('2025-03-23T22:30');
  });

  it('replaces the reminders of an earlier process', async () => {
    app = await app.relaunch(Date.parse('2025-03-20T12:00Z'));

    const reminders = await listReminders();
    expect(reminders).toHaveLength(14);
    expect(reminders.at(-1).time).toBe('2025-04-02T22:30');
  });

  it('follows a schedule change', async () => {
    await app.profile.updateProfile({ targetBedtime: '00:15', targetWake: '08:15' });

    expect((await getFirstReminder()).time).toBe('2025-03-10T23:45');
  });

  it('follows the recovery plan', async () => {
    const sessions = buildNightSeries('2025-03-10', repeatNight(3, { wakeTime: '06:00' }));
    for (const session of sessions) await app.history.addSession(session, []);

    expect((await getFirstReminder()).time).toBe('2025-03-10T22:00');
  });

  it('follows a language change', async () => {
    i18n.addResource('de', 'translation', 'coach.reminder.notification', 'Schlafenszeit: {{time}}');

    await app.profile.updateProfile({ language: 'de' });

    expect((await getFirstReminder()).body).toBe('Schlafenszeit: 23:00');
  });

  it('skips tonight once tracking has started', async () => {
    await app.startNight();

    expect((await getFirstReminder()).time).toBe('2025-03-11T22:30');
  });

  it('cancels every reminder when turned off', async () => {
    await app.bedtimeReminder.setEnabled(false);

    expect(await listReminders()).toEqual([]);
  });

  it('schedules nothing after disposal', async () => {
    void app.platform.setInForeground(true);
    await app.dispose();
    await app.platform.notifier.cancelAll();

    expect(await listReminders()).toEqual([]);
  });
});
