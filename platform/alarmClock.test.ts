import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { flushPromises } from '@/dev/testing/flushPromises';
import { alarmClockModule } from '@/modules/alarm-clock';

import { createAlarmClock } from './alarmClock';

jest.mock('@/modules/alarm-clock', () => ({ alarmClockModule: {} }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

const TEXT = { title: 'Alarm', body: 'Wake up', snoozeLabel: 'Snooze', dismissLabel: 'Dismiss' };
const SNOOZE_POLICY = {
  snoozeDurationMs: 540_000,
  remainingSnoozeCount: 2,
  unansweredTimeoutMs: 300_000,
};
const OPTIONS = { ...TEXT, toneId: 'harp', snoozePolicy: SNOOZE_POLICY };
const NATIVE_PRESENTATION = { ...TEXT, soundName: 'alarm_harp', fadeInMs: 30_000 };
const NATIVE_TIMING = { ...SNOOZE_POLICY, maxDelayMs: 10_800_000 };
const SNOOZE = { action: 'snooze', at: 1000 };
const DISMISS = { action: 'dismiss', at: 2000 };

const buildRequest = (at) => ({ ...OPTIONS, at });

function createFixture(initialActions = []) {
  let pendingActions = initialActions;
  let onActionAdded;
  Object.assign(alarmClockModule, {
    schedule: jest.fn(),
    cancel: jest.fn(),
    ring: jest.fn(),
    fixProblem: jest.fn(),
    getPendingActions: async () => pendingActions,
    async acknowledgeAction(at) {
      pendingActions = pendingActions.filter((event) => event.at !== at);
    },
    addListener(_name, listener) {
      onActionAdded = listener;
      return { remove: jest.fn() };
    },
  });
  function pressButton(event) {
    pendingActions = [...pendingActions, event];
    onActionAdded();
  }
  return { alarmClock: createAlarmClock(), listener: jest.fn(async () => {}), pressButton };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(600_000);
});

test('schedules a future alarm with its sound name and timing', async () => {
  await createFixture().alarmClock.schedule(buildRequest(900_000));
  expect(alarmClockModule.schedule).toHaveBeenCalledWith(NATIVE_PRESENTATION, {
    ...NATIVE_TIMING,
    atMs: 900_000,
  });
});

test('rings an alarm whose time has passed without silencing it first', async () => {
  await createFixture().alarmClock.schedule(buildRequest(541_000));
  expect(alarmClockModule.ring).toHaveBeenCalledWith(NATIVE_PRESENTATION, {
    ...NATIVE_TIMING,
    atMs: 600_000,
  });
  expect(alarmClockModule.schedule).not.toHaveBeenCalled();
});

test('delivers presses from before and after subscribing once each, in order', async () => {
  const { alarmClock, listener, pressButton } = createFixture([SNOOZE]);
  alarmClock.subscribeToActions(listener);
  pressButton(DISMISS);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[SNOOZE], [DISMISS]]);
});

test('keeps a press pending until the listener has finished', async () => {
  createFixture([DISMISS]).alarmClock.subscribeToActions(() => new Promise(() => {}));
  await flushPromises();
  expect(await alarmClockModule.getPendingActions()).toEqual([DISMISS]);
});

test('keeps a press pending after unsubscribing', async () => {
  const { alarmClock, listener } = createFixture([DISMISS]);
  const unsubscribe = alarmClock.subscribeToActions(listener);
  unsubscribe();
  await flushPromises();
  expect(await alarmClockModule.getPendingActions()).toEqual([DISMISS]);
});

test('does not ring a restored alarm that was dismissed while the app was not running', async () => {
  const { alarmClock } = createFixture([DISMISS]);
  await alarmClock.ring(OPTIONS);
  alarmClock.subscribeToActions(() => alarmClock.cancel());
  await flushPromises();
  expect(alarmClockModule.ring).not.toHaveBeenCalled();
});

test('does not ring between two snoozes that were pressed while the app was not running', async () => {
  const { alarmClock } = createFixture([SNOOZE, { action: 'snooze', at: 550_000 }]);
  await alarmClock.ring(OPTIONS);
  alarmClock.subscribeToActions(({ at }) => alarmClock.schedule(buildRequest(at + 540_000)));
  await flushPromises();
  expect(alarmClockModule.ring).not.toHaveBeenCalled();
  expect(alarmClockModule.schedule.mock.calls[0][1].atMs).toBe(1_090_000);
});

test('rings a restored alarm when the listener ignores the pending press', async () => {
  const { alarmClock, listener } = createFixture([SNOOZE]);
  await alarmClock.ring(OPTIONS);
  alarmClock.subscribeToActions(listener);
  await flushPromises();
  expect(alarmClockModule.ring).toHaveBeenCalledTimes(1);
});

test('prompts for notifications while the system still allows a prompt', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  await createFixture().alarmClock.fixProblem('notificationsDenied');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(alarmClockModule.fixProblem).not.toHaveBeenCalled();
});

test('opens the system page once notifications are permanently denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  await createFixture().alarmClock.fixProblem('notificationsDenied');
  expect(alarmClockModule.fixProblem).toHaveBeenCalledWith('notificationsDenied');
});
