import { launchTestApp } from '@/dev/testing/testApp';
import { MINUTE_MS } from '@/domain/time/units';

const NO_ALARM = { isAlarmOn: false };

async function stopAndLoad(app, sessionId) {
  await app.tracking.stopSession();
  return app.history.findSessionDetail(sessionId);
}

it('counts 540 minutes and 1,080 epochs in the night that the clocks go back', async () => {
  const app = await launchTestApp({ time: '2024-10-26T23:00+02:00', timeZone: 'Europe/Berlin' });
  const sessionId = await app.startNight(NO_ALARM);

  await app.advanceTo('07:00');
  const { session, epochs } = await stopAndLoad(app, sessionId);

  expect(session).toMatchObject({ inBedMinutes: 540, sleepDate: '2024-10-27' });
  expect(epochs).toHaveLength(1080);
});

it.each([
  [19, 'aborted'],
  [20, 'finished'],
])('marks a session of %d minutes as %s', async (minutes, expectedState) => {
  const app = await launchTestApp();
  const sessionId = await app.startNight();

  await app.platform.clock.advance(minutes * MINUTE_MS);

  expect((await stopAndLoad(app, sessionId)).session.state).toBe(expectedState);
});

it('records two hours without motion samples as 240 gap epochs, outside every total', async () => {
  const app = await launchTestApp();
  const sessionId = await app.startNight(NO_ALARM);

  await app.advanceTo('01:00');
  app.platform.conditions.setState({ motion: 'noSamples' });
  await app.advanceTo('03:00');
  app.platform.conditions.setState({ motion: 'mattress' });
  await app.advanceTo('05:00');
  const { session, epochs } = await stopAndLoad(app, sessionId);

  expect(epochs.filter(({ motion }) => motion === null)).toHaveLength(240);
  expect(session).toMatchObject({ gapMinutes: 120, inBedMinutes: 240 });
});

it('records a suspended process as a gap', async () => {
  const app = await launchTestApp();
  const sessionId = await app.startNight(NO_ALARM);

  await app.advanceTo('00:00');
  await app.platform.clock.jumpTo(Date.parse('2025-03-11T02:00Z'));

  expect((await stopAndLoad(app, sessionId)).session).toMatchObject({
    gapMinutes: 120,
    inBedMinutes: 60,
  });
});

it('gives eight hours of sensor noise no quality score and no phases', async () => {
  const app = await launchTestApp();
  app.platform.conditions.setState({ motion: 'nightstand' });
  const sessionId = await app.startNight(NO_ALARM);

  await app.advanceTo('07:00');

  expect((await stopAndLoad(app, sessionId)).session).toMatchObject({
    signalQuality: 'none',
    qualityScore: null,
    phaseMinutes: null,
  });
});

it('starts one session when Start is tapped twice', async () => {
  const app = await launchTestApp();

  const [firstId, secondId] = await Promise.all([app.startNight(), app.startNight()]);

  expect(secondId).toBe(firstId);
});

it('stops a forgotten session after 16 hours and says so', async () => {
  const app = await launchTestApp();
  await app.startNight(NO_ALARM);

  await app.platform.clock.jumpTo(Date.parse('2025-03-11T14:59Z'));
  await app.advanceTo('15:05');

  expect(await app.notices.listNotices()).toMatchObject([
    { type: 'stoppedAutomatically', session: { end: Date.parse('2025-03-11T15:00Z') } },
  ]);
});

it('leaves no session and no alarm when the motion sensor cannot start', async () => {
  const app = await launchTestApp();
  jest.spyOn(app.platform.motionSensor, 'start').mockRejectedValue(new Error('no sensor'));

  await expect(app.startNight()).rejects.toThrow('no sensor');

  expect(await app.database.query('SELECT id FROM sessions')).toEqual([]);
  expect(app.platform.alarmClock.state.getState().scheduled).toBeNull();
});

it('tracks motion when the microphone cannot start', async () => {
  const app = await launchTestApp();
  jest.spyOn(app.platform.microphone, 'start').mockRejectedValue(new Error('in a call'));
  const sessionId = await app.startNight({ isSnoreRecordingOn: true });

  await app.advanceTo('23:20');

  expect((await stopAndLoad(app, sessionId)).session).toMatchObject({
    inBedMinutes: 20,
    snoreMinutes: null,
  });
});

it('does not open the microphone with snore recording off', async () => {
  const app = await launchTestApp();

  await app.startNight({ isSnoreRecordingOn: false });

  expect(app.platform.microphone.isOpen()).toBe(false);
});

it('closes the microphone when the session stops', async () => {
  const app = await launchTestApp();
  await app.startNight({ isSnoreRecordingOn: true });

  await app.tracking.stopSession();

  expect(app.platform.microphone.isOpen()).toBe(false);
});

describe('when the ended session cannot be written', () => {
  const allowWrites = (app) => app.database.query('DROP TRIGGER rejectUpdate');

  async function startUnwritableNight(setup) {
    const app = await launchTestApp();
    const sessionId = await app.startNight(setup);
    await app.advanceTo('23:30');
    await app.database.query(
      "CREATE TRIGGER rejectUpdate BEFORE UPDATE ON sessions BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    return { app, sessionId };
  }

  it('still restores the alarm at launch', async () => {
    const { app } = await startUnwritableNight();

    const { alarm } = await app.relaunch();

    expect(alarm.store.getState().alarm.ringAt).toBe(Date.parse('2025-03-11T07:00Z'));
  });

  it('recovers the interrupted session at the next Start', async () => {
    const { app, sessionId } = await startUnwritableNight();
    const relaunchedApp = await app.relaunch();
    await allowWrites(relaunchedApp);

    await relaunchedApp.startNight();

    expect(await relaunchedApp.history.findSession(sessionId)).toMatchObject({ inBedMinutes: 30 });
  });

  it('attempts the 16-hour stop once', async () => {
    const { app } = await startUnwritableNight(NO_ALARM);
    await app.platform.clock.jumpTo(Date.parse('2025-03-11T14:59Z'));

    await app.advanceTo('15:01');

    expect(app.platform.loggedErrors).toHaveLength(1);
  });
});
