import type { Notifier } from '@/types/platform/alarm';
import type { Permissions } from '@/types/platform/system';
import type { Timestamp } from '@/types/time';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand';

import type { CreateFakeState } from './fakeState';

interface FakeNotifierState {
  notifications: { id: string; at: Timestamp; body: string }[];
}

/** Records the notifications that were scheduled and not cancelled. */
export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
}

export function createFakeNotifier(
  createState: CreateFakeState,
  permissions: Permissions,
): FakeNotifier {
  const state = createState<FakeNotifierState>('notifier', { notifications: [] });
  return {
    state,
    requestPermission: async () => (await permissions.request('notifications')) === 'granted',
    async schedule(at, body) {
      if ((await permissions.getStatus('notifications')) !== 'granted') return null;
      const id = createUuid();
      state.setState(({ notifications }) => ({
        notifications: [...notifications, { id, at, body }],
      }));
      return id;
    },
    async cancel(cancelledId) {
      const notifications = state.getState().notifications.filter(({ id }) => id !== cancelledId);
      state.setState({ notifications });
    },
    cancelAll: async () => state.setState({ notifications: [] }),
  };
}
