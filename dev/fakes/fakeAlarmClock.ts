import type {
  AlarmActionEvent,
  AlarmClock,
  AlarmOptions,
  AlarmRequest,
} from '@/types/platform/alarm';
import type { Permissions } from '@/types/platform/system';
import type { Timestamp } from '@/types/time';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand';

import type { CreateFakeState } from './fakeState';
import type { PhoneConditions } from './phoneConditions';

interface FakeAlarmState {
  scheduled: AlarmRequest | null;
  ringing: AlarmOptions | null;
}

/** Like the native module, it applies each action itself and keeps it until a listener has it. */
export interface FakeAlarmClock extends AlarmClock {
  state: StoreApi<FakeAlarmState>;
  pressNotificationButton(event: AlarmActionEvent): Promise<void>;
  /** Drops the listener, as if the app were killed, and runs the scheduled alarm until `time`. */
  runWithoutApp(time: Timestamp): void;
  waitForDelivery(): Promise<void>;
}

const NO_ALARM: FakeAlarmState = { scheduled: null, ringing: null };

function snoozeRequest(request: AlarmRequest, time: Timestamp): AlarmRequest {
  const remainingSnoozeCount = request.snoozePolicy.remainingSnoozeCount - 1;
  return {
    ...request,
    at: time + request.snoozePolicy.snoozeDurationMs,
    snoozeLabel: remainingSnoozeCount > 0 ? request.snoozeLabel : null,
    snoozePolicy: { ...request.snoozePolicy, remainingSnoozeCount },
  };
}

function canSnooze({ snoozePolicy }: AlarmRequest): boolean {
  return snoozePolicy.remainingSnoozeCount > 0;
}

export function createFakeAlarmClock(
  createState: CreateFakeState,
  conditions: StoreApi<PhoneConditions>,
  permissions: Permissions,
): FakeAlarmClock {
  const state = createState('alarmClock', NO_ALARM);
  const pendingActions = createState<{ events: AlarmActionEvent[] }>('alarmActions', {
    events: [],
  });
  const enqueue = pLimit(1);
  let listener: ((event: AlarmActionEvent) => Promise<void>) | null = null;

  function applyAction(event: AlarmActionEvent): void {
    const { scheduled, ringing } = state.getState();
    if (scheduled === null) return;
    if (event.action === 'snooze') {
      const isDue = ringing !== null || scheduled.at <= event.at;
      if (!isDue || !canSnooze(scheduled)) return;
      state.setState({ scheduled: snoozeRequest(scheduled, event.at), ringing: null });
    } else {
      state.setState(NO_ALARM);
    }
    pendingActions.setState(({ events }) => ({ events: [...events, event] }));
  }

  async function deliverActions(): Promise<void> {
    for (const event of pendingActions.getState().events) {
      if (listener === null) return;
      await listener(event);
      pendingActions.setState(({ events }) => ({ events: events.slice(1) }));
    }
  }

  function runWithoutApp(time: Timestamp): void {
    listener = null;
    const { scheduled } = state.getState();
    if (scheduled === null || time < scheduled.at) return;
    state.setState({ ringing: scheduled });
    const timeoutAt = scheduled.at + scheduled.snoozePolicy.unansweredTimeoutMs;
    if (time < timeoutAt || !canSnooze(scheduled)) return;
    applyAction({ action: 'snooze', at: timeoutAt });
    runWithoutApp(time);
  }

  return {
    state,
    schedule: async (request) => state.setState({ scheduled: request, ringing: null }),
    cancel: async () => state.setState(NO_ALARM),
    ring: async (options) => state.setState({ ringing: options }),
    async getProblems() {
      const { alarmProblem } = conditions.getState();
      if (alarmProblem) return [alarmProblem];
      return (await permissions.getStatus('notifications')) === 'granted'
        ? []
        : ['notificationsDenied'];
    },
    async fixProblem(problem) {
      if (problem === 'notificationsDenied') await permissions.openSettings('notifications');
      conditions.setState({ alarmProblem: null });
    },
    subscribeToActions(nextListener) {
      listener = nextListener;
      void enqueue(deliverActions);
      return () => {
        listener = null;
      };
    },
    pressNotificationButton(event) {
      applyAction(event);
      return enqueue(deliverActions);
    },
    runWithoutApp,
    waitForDelivery: () => enqueue(() => {}),
  };
}
