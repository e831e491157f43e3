import { launchTestApp } from '@/dev/testing/testApp';
import { HOUR_MS, SECOND_MS } from '@/domain/time/units';
import { isAlarmRinging } from '@/stores/alarmStore';

/** Starts a night with the default alarm: 07:00, with a 30-minute window. */
async function startNightIn(forcedPhase, { time = '2025-03-11T06:00Z', ...setup } = {}) {
  const app = await launchTestApp({ time });
  app.platform.conditions.setState({ forcedPhase });
  await app.startNight(setup);
  return app;
}

const formatTime = (time) => new Date(time).toISOString().slice(11, 16);
const parseTime = (time) => Date.parse(`2025-03-11T${time}Z`);
const getAlarm = (app) => app.alarm.store.getState().alarm;
const getSystemAlarm = (app) => app.platform.alarmClock.state.getState();
const answerAlarm = (app, action) =>
  app.tracking.answerAlarm({ action, at: app.platform.clock.getTime() });

/** The time of the next ring within three hours, or null. */
async function waitForRing(app) {
  const isRinging = () => isAlarmRinging(app.alarm.store.getState());
  await app.platform.clock.advance(3 * HOUR_MS, isRinging);
  return isRinging() ? formatTime(app.platform.clock.getTime()) : null;
}

describe('ringing', () => {
  it("schedules the window's end with the operating system at Start", async () => {
    const app = await startNightIn('deep');

    expect(formatTime(getSystemAlarm(app).scheduled.at)).toBe('07:00');
  });

  it.each(['light', 'awake'])(
    'rings at the first %s epoch inside the smart window',
    async (forcedPhase) => {
      const app = await startNightIn('deep');
      await app.advanceTo('06:45');

      app.platform.conditions.setState({ forcedPhase });

      expect(await waitForRing(app)).toBe('06:45');
    },
  );

  it.each(['deep', 'rem'])(
    "rings at the window's end after uninterrupted %s sleep",
    async (phase) => {
      expect(await waitForRing(await startNightIn(phase))).toBe('07:00');
    },
  );

  it('does not ring in the first half of a short session', async () => {
    const app = await startNightIn('awake', { time: '2025-03-11T14:00Z', wakeTime: '14:30' });

    expect(await waitForRing(app)).toBe('14:15');
  });

  it('opens the window that Session Setup showed, whatever the seconds at Start', async () => {
    const app = await startNightIn('light', { time: '2025-03-11T06:00:20Z' });

    expect(await waitForRing(app)).toBe('06:30');
  });

  it('rings with the chosen tone', async () => {
    const app = await startNightIn('light', { toneId: 'harp' });

    await waitForRing(app);

    expect(getSystemAlarm(app).ringing.toneId).toBe('harp');
  });
});

describe('Dismiss', () => {
  it('at 06:30 leaves nothing to ring at 07:00', async () => {
    const app = await startNightIn('light');
    await waitForRing(app);

    await answerAlarm(app, 'dismiss');

    expect(getSystemAlarm(app)).toEqual({ scheduled: null, ringing: null });
    expect(await waitForRing(app)).toBeNull();
  });

  it('from the notification stops tracking and asks for the Morning Check-in', async () => {
    const app = await startNightIn('deep');
    const sessionId = app.tracking.store.getState().session.id;
    await waitForRing(app);

    await app.platform.alarmClock.pressNotificationButton({
      action: 'dismiss',
      at: app.platform.clock.getTime(),
    });

    expect(app.tracking.store.getState()).toMatchObject({
      session: null,
      checkInSessionId: sessionId,
    });
  });

  it('that arrives just after an automatic snooze leaves nothing to ring', async () => {
    const app = await startNightIn('deep');
    await app.advanceTo('07:05');

    await app.tracking.answerAlarm({ action: 'dismiss', at: parseTime('07:04:59') });

    expect(await waitForRing(app)).toBeNull();
  });

  it('asks for no Morning Check-in when the interrupted session was deleted', async () => {
    const app = await (await startNightIn('deep')).relaunch();
    await app.history.deleteSession(getAlarm(app).sessionId);
    await waitForRing(app);

    await answerAlarm(app, 'dismiss');

    expect(app.tracking.store.getState().checkInSessionId).toBeNull();
  });

  it("from an earlier night's notification is ignored", async () => {
    const app = await startNightIn('deep');

    await app.tracking.answerAlarm({ action: 'dismiss', at: Date.parse('2025-03-10T07:00Z') });

    expect(await waitForRing(app)).toBe('07:00');
  });
});

describe('Stop', () => {
  it('cancels the scheduled alarm', async () => {
    const app = await startNightIn('deep');

    await app.tracking.stopSession();

    expect(getSystemAlarm(app).scheduled).toBeNull();
  });
});

describe('Snooze', () => {
  it('at 06:55 replaces the 07:00 alarm with one at 07:04, in any phase', async () => {
    const app = await startNightIn('deep');
    await app.advanceTo('06:55');
    app.platform.conditions.setState({ forcedPhase: 'light' });
    await waitForRing(app);

    await answerAlarm(app, 'snooze');

    expect(formatTime(getSystemAlarm(app).scheduled.at)).toBe('07:04');
    expect(await waitForRing(app)).toBe('07:04');
  });

  it('counts a double tap once', async () => {
    const app = await startNightIn('deep');
    await waitForRing(app);

    await Promise.all([answerAlarm(app, 'snooze'), answerAlarm(app, 'snooze')]);

    expect(getAlarm(app).snoozeCount).toBe(1);
  });

  it('happens by itself after 5 unanswered minutes', async () => {
    const app = await startNightIn('deep');

    await app.advanceTo('07:06');

    expect(await waitForRing(app)).toBe('07:14');
  });

  it('counts a timeout once when the app and the system both detect it', async () => {
    const app = await startNightIn('deep');
    await app.advanceTo('07:05');

    await answerAlarm(app, 'snooze');

    expect(getAlarm(app).snoozeCount).toBe(1);
  });

  it('does not happen when a process suspended during the ring resumes in the afternoon', async () => {
    const app = await startNightIn('deep');
    await waitForRing(app);

    await app.platform.clock.jumpTo(parseTime('15:00'));

    expect(getAlarm(app)).toBeNull();
  });

  it('is no longer offered after the third, and the last ring continues', async () => {
    const app = await startNightIn('deep');

    await app.advanceTo('08:30');

    expect(formatTime(getAlarm(app).ringingSince)).toBe('07:42');
    expect(getSystemAlarm(app).ringing.snoozeLabel).toBeNull();
  });
});

describe('after the process is killed', () => {
  it('still rings at 07:00', async () => {
    const app = await startNightIn('deep');
    await app.platform.clock.advance(610 * SECOND_MS);

    expect(await waitForRing(await app.relaunch())).toBe('07:00');
  });

  it('is ringing at launch when the system reports no timeout', async () => {
    const app = await (await startNightIn('deep')).relaunch(parseTime('07:08'));

    await app.platform.clock.advance(10 * SECOND_MS);

    expect(isAlarmRinging(app.alarm.store.getState())).toBe(true);
  });

  it('is dropped when the new process was suspended until the afternoon', async () => {
    const app = await (await startNightIn('deep')).relaunch();

    await app.platform.clock.jumpTo(parseTime('15:00'));

    expect(getAlarm(app)).toBeNull();
  });

  it('is dropped when the phone was off until the afternoon', async () => {
    const app = await (await startNightIn('deep')).relaunch(parseTime('15:00'));

    expect(getAlarm(app)).toBeNull();
  });
});

describe('the launch after the alarm rang without the app', () => {
  /** Kills the app before its 07:00 alarm. `presses` maps a time to the button pressed then. */
  async function launchAfterAlarm(launchTime, presses = {}) {
    const killedApp = await startNightIn('deep');
    const { alarmClock } = killedApp.platform;
    for (const [time, action] of Object.entries(presses)) {
      alarmClock.runWithoutApp(parseTime(time));
      await alarmClock.pressNotificationButton({ action, at: parseTime(time) });
    }
    alarmClock.runWithoutApp(parseTime(launchTime));
    const app = await killedApp.relaunch(parseTime(launchTime));
    await app.platform.alarmClock.waitForDelivery();
    await app.platform.clock.advance(SECOND_MS);
    return app;
  }

  it('shows the snooze that began after 5 unanswered minutes', async () => {
    const app = await launchAfterAlarm('07:08');

    expect(getAlarm(app)).toMatchObject({
      ringAt: parseTime('07:14'),
      ringingSince: null,
      snoozeCount: 1,
    });
  });

  it('counts pressed and automatic snoozes together', async () => {
    const app = await launchAfterAlarm('07:20', { '07:01': 'snooze' });

    expect(getAlarm(app)).toMatchObject({ ringAt: parseTime('07:24'), snoozeCount: 2 });
  });

  it('continues the last ring after three automatic snoozes', async () => {
    const app = await launchAfterAlarm('08:30');

    expect(getSystemAlarm(app).ringing).toMatchObject({ snoozeLabel: null });
  });

  it('has no alarm when Dismiss followed an automatic snooze', async () => {
    const app = await launchAfterAlarm('07:30', { '07:15': 'dismiss' });

    expect(getAlarm(app)).toBeNull();
  });

  it('leaves the system only the remaining snoozes', async () => {
    const app = await launchAfterAlarm('07:08');

    expect(getSystemAlarm(app).scheduled.snoozePolicy).toEqual({
      snoozeDurationMs: 540_000,
      remainingSnoozeCount: 2,
      unansweredTimeoutMs: 300_000,
    });
  });
});
