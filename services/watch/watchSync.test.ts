import { createFakeWatchLink } from '@/dev/fakes/fakeWatchLink';
import { createAlarmStore } from '@/stores/alarmStore';
import { createTrackingStore } from '@/stores/trackingStore';

import { startWatchSync } from './watchSync';

const WINDOW_START = Date.parse('2026-03-02T06:30:00Z');
const PRESSED_AT = Date.parse('2026-03-02T06:45:00Z');
const NOW = Date.parse('2026-03-02T06:56:00Z');
const RING_AT = Date.parse('2026-03-02T07:00:00Z');
const ALARM = {
  sessionId: 'session-1',
  toneId: 'harp',
  windowStart: WINDOW_START,
  ringAt: RING_AT,
  snoozeCount: 0,
  ringingSince: null,
  triggerPhase: null,
};
const MESSAGE = { sessionId: 'session-1', snoozeCount: 0, action: 'snooze', at: PRESSED_AT };

function createFixture(alarm = ALARM) {
  const dependencies = {
    watchLink: createFakeWatchLink(),
    logger: { logError: jest.fn() },
    clock: { getTime: () => NOW },
    alarmStore: createAlarmStore(),
    trackingStore: createTrackingStore(),
    answerAlarm: jest.fn(async () => {}),
  };
  dependencies.alarmStore.setState({ alarm });
  return { ...dependencies, stopSync: startWatchSync(dependencies) };
}

describe('state sent to the watch', () => {
  test('sends the current alarm at the start', () => {
    expect(createFixture().watchLink.sentStates).toEqual([
      {
        sentAt: NOW,
        isTracking: false,
        alarm: {
          sessionId: 'session-1',
          snoozeCount: 0,
          windowStart: WINDOW_START,
          ringAt: RING_AT,
          ringingSince: null,
          remainingSnoozeCount: 3,
          snoozeDurationMs: 540_000,
        },
      },
    ]);
  });

  test.each([
    ['rings', { ...ALARM, ringingSince: NOW }, { ringingSince: NOW }],
    ['has no snooze left', { ...ALARM, snoozeCount: 3 }, { remainingSnoozeCount: 0 }],
    ['is cancelled', null, null],
  ])('sends an update when the alarm %s', (_name, alarm, expectedAlarm) => {
    const { watchLink, alarmStore } = createFixture();
    alarmStore.setState({ alarm });
    expect(watchLink.sentStates[1]).toMatchObject({ alarm: expectedAlarm });
  });

  test('sends an update when tracking starts', () => {
    const { watchLink, trackingStore } = createFixture();
    trackingStore.setState({ session: { id: 'session-1' } });
    expect(watchLink.sentStates).toMatchObject([{ isTracking: false }, { isTracking: true }]);
  });

  test('sends nothing for changes that the watch does not show', () => {
    const { watchLink, alarmStore, trackingStore } = createFixture();
    trackingStore.setState({ epochCount: 1, phase: 'deep' });
    alarmStore.setState({ alarm: { ...ALARM, toneId: 'chimes' } });
    expect(watchLink.sentStates).toHaveLength(1);
  });

  test('logs a failed send and retries at the next epoch', async () => {
    const { watchLink, logger, alarmStore, trackingStore } = createFixture();
    jest.spyOn(watchLink, 'sendState').mockRejectedValueOnce(new Error('Session inactive'));
    alarmStore.setState({ alarm: null });
    await new Promise(setImmediate);
    trackingStore.setState({ epochCount: 1 });
    expect(logger.logError).toHaveBeenCalledTimes(1);
    expect(watchLink.sentStates[1].alarm).toBeNull();
  });
});

describe('messages from the watch', () => {
  test.each(['snooze', 'dismiss'])('forwards %s with the time of the press', async (action) => {
    const { watchLink, answerAlarm } = createFixture();
    await watchLink.emitMessage({ ...MESSAGE, action });
    expect(answerAlarm.mock.calls).toEqual([[{ action, at: PRESSED_AT }]]);
  });

  test("limits a press time in the future to the phone's time", async () => {
    const { watchLink, answerAlarm } = createFixture();
    await watchLink.emitMessage({ ...MESSAGE, at: NOW + 60_000 });
    expect(answerAlarm).toHaveBeenCalledWith({ action: 'snooze', at: NOW });
  });

  test('ignores duplicates during and after the first copy', async () => {
    const { watchLink, answerAlarm } = createFixture();
    await Promise.all([watchLink.emitMessage(MESSAGE), watchLink.emitMessage(MESSAGE)]);
    await watchLink.emitMessage(MESSAGE);
    expect(answerAlarm).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the alarm was dismissed', null],
    ['the alarm was snoozed', { ...ALARM, snoozeCount: 1 }],
    ['the next night started', { ...ALARM, sessionId: 'session-2' }],
  ])('ignores a snooze that arrives after %s', async (_name, alarm) => {
    const { watchLink, answerAlarm } = createFixture(alarm);
    await watchLink.emitMessage(MESSAGE);
    expect(answerAlarm).not.toHaveBeenCalled();
  });

  test('forwards a dismissal that arrives after the alarm snoozed itself', async () => {
    const { watchLink, answerAlarm } = createFixture({ ...ALARM, snoozeCount: 1 });
    await watchLink.emitMessage({ ...MESSAGE, action: 'dismiss' });
    expect(answerAlarm).toHaveBeenCalledWith({ action: 'dismiss', at: PRESSED_AT });
  });

  test("ignores the dismissal of an earlier night's alarm", async () => {
    const { watchLink, answerAlarm } = createFixture({ ...ALARM, sessionId: 'session-2' });
    await watchLink.emitMessage({ ...MESSAGE, action: 'dismiss' });
    expect(answerAlarm).not.toHaveBeenCalled();
  });

  test('forwards the dismissal of a ring that only the watch has reached', async () => {
    const { watchLink, answerAlarm } = createFixture();
    await watchLink.emitMessage({ ...MESSAGE, action: 'dismiss', snoozeCount: 1, at: NOW });
    expect(answerAlarm).toHaveBeenCalledWith({ action: 'dismiss', at: NOW });
  });

  test('logs a failed action and accepts its second copy', async () => {
    const { watchLink, logger, answerAlarm } = createFixture();
    answerAlarm.mockRejectedValueOnce(new Error('Disk full'));
    await watchLink.emitMessage(MESSAGE);
    await watchLink.emitMessage(MESSAGE);
    expect(logger.logError).toHaveBeenCalledTimes(1);
    expect(answerAlarm).toHaveBeenCalledTimes(2);
  });

  test.each([
    null,
    'dismiss',
    {},
    { ...MESSAGE, action: 'pause' },
    { ...MESSAGE, at: '06:45' },
    { ...MESSAGE, at: NaN },
    { ...MESSAGE, snoozeCount: -1 },
  ])('logs and ignores the malformed message %j', async (message) => {
    const { watchLink, logger, answerAlarm } = createFixture();
    await watchLink.emitMessage(message);
    expect(logger.logError.mock.lastCall[0]).toBe('The watch sent a malformed message.');
    expect(answerAlarm).not.toHaveBeenCalled();
  });
});

test('neither sends nor receives after unsubscribing', async () => {
  const { watchLink, alarmStore, trackingStore, answerAlarm, stopSync } = createFixture();
  stopSync();
  await watchLink.emitMessage(MESSAGE);
  alarmStore.setState({ alarm: null });
  trackingStore.setState({ session: { id: 'session-1' } });
  expect(answerAlarm).not.toHaveBeenCalled();
  expect(watchLink.sentStates).toHaveLength(1);
});
