import { buildSleepSession } from '@/dev/testing/builders';
import { launchTestApp } from '@/dev/testing/testApp';

async function startAndStop(app, wakeTime) {
  app.sessionSetupStore.setState({ wakeTime, smartWindowMin: 0 });
  await app.startNight();
  await app.tracking.stopSession();
  return app.sessionSetupStore.getState();
}

async function launchAfterNight(alarm) {
  const app = await launchTestApp({ time: '2025-03-10T14:00Z' });
  const night = buildSleepSession({ start: '2025-03-09T23:00Z', end: '2025-03-10T06:00Z' });
  await app.history.addSession({ ...night, ...alarm }, []);
  return app;
}

it('a nap’s alarm gives way to the last night’s', async () => {
  const app = await launchAfterNight({
    alarmAt: Date.parse('2025-03-10T06:15Z'),
    smartWindowMin: 20,
  });

  expect(await startAndStop(app, '14:30')).toMatchObject({ wakeTime: '06:15', smartWindowMin: 20 });
});

it('the alarm is off again after a nap if the last night had none', async () => {
  const app = await launchAfterNight({ alarmAt: null });

  expect(await startAndStop(app, '14:30')).toMatchObject({ isAlarmOn: false });
});

it('a new user’s nap gives way to the usual wake time', async () => {
  const app = await launchTestApp({ time: '2025-03-10T14:00Z' });

  expect(await startAndStop(app, '14:30')).toMatchObject({ isAlarmOn: true, wakeTime: '07:00' });
});

it('an early night that is stopped at once keeps its alarm', async () => {
  const app = await launchTestApp({ time: '2025-03-10T21:00Z' });

  expect(await startAndStop(app, '04:30')).toMatchObject({ wakeTime: '04:30' });
});
