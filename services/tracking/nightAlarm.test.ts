import { launchTestApp } from '@/dev/testing/testApp';
import { MINUTE_MS } from '@/domain/time/units';

let app;
beforeEach(async () => {
  app = await launchTestApp({ time: '2025-03-10T00:00Z' });
});

async function trackSession(startTime, durationMinutes, setup) {
  await app.platform.clock.jumpTo(Date.parse(`2025-03-10T${startTime}Z`));
  app.sessionSetupStore.setState(setup);
  await app.startNight();
  await app.platform.clock.advance(durationMinutes * MINUTE_MS);
  await app.tracking.stopSession();
}

const trackNap = () =>
  trackSession('14:00', 25, { isAlarmOn: true, wakeTime: '14:25', smartWindowMin: 0 });
const getSetup = () => app.sessionSetupStore.getState();

it('restores the last night’s alarm after a nap', async () => {
  await trackSession('01:00', 20, { wakeTime: '06:15', smartWindowMin: 20 });

  await trackNap();

  expect(getSetup()).toMatchObject({ wakeTime: '06:15', smartWindowMin: 20 });
});

it('turns the alarm off after a nap if the last night had none', async () => {
  await trackSession('01:00', 20, { isAlarmOn: false });

  await trackNap();

  expect(getSetup().isAlarmOn).toBe(false);
});

it('restores the usual wake time after a new user’s nap', async () => {
  await trackNap();

  expect(getSetup()).toMatchObject({ isAlarmOn: true, wakeTime: '07:00' });
});

it('restores a usual wake time that changed since the last night', async () => {
  await trackSession('01:00', 20, { wakeTime: '06:15' });
  await app.profile.updateProfile({ targetWake: '05:30' });

  await trackNap();

  expect(getSetup().wakeTime).toBe('05:30');
});

it.each([{ wakeTime: '04:30' }, { isAlarmOn: false }])(
  'keeps %j after an early night that is stopped at once',
  async (setup) => {
    await trackSession('21:00', 0, setup);

    expect(getSetup()).toMatchObject(setup);
  },
);
