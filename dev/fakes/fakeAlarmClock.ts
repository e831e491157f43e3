import type {
  AlarmActionEvent,
  AlarmClock,
  AlarmPresentation,
  AlarmRequest,
} from '@/types/platform/alarm';
import type { Permissions } from '@/types/platform/system';
import type { StoreApi } from 'zustand';

import type { CreateFakeState } from './fakeState';
import { createListeners } from './listeners';
import type { PhoneConditions } from './phoneConditions';

interface FakeAlarmState {
  scheduled: AlarmRequest | null;
  ringing: AlarmPresentation | null;
}

export interface FakeAlarmClock extends AlarmClock {
  state: StoreApi<FakeAlarmState>;
  pressNotificationButton(event: AlarmActionEvent): Promise<void>;
}

export function createFakeAlarmClock(
  createState: CreateFakeState,
  conditions: StoreApi<PhoneConditions>,
  permissions: Permissions,
): FakeAlarmClock {
  const state = createState<FakeAlarmState>('alarmClock', { scheduled: null, ringing: null });
  const actions = createListeners<AlarmActionEvent>();
  return {
    state,
    schedule: async (request) => state.setState({ scheduled: request, ringing: null }),
    cancel: async () => state.setState({ scheduled: null, ringing: null }),
    ring: async (presentation) => state.setState({ ringing: presentation }),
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
    subscribeToActions: actions.subscribe,
    pressNotificationButton: actions.emit,
  };
}
