import type { PermissionName, Permissions, PermissionStatus } from '@/types/platform/system';
import type { StoreApi } from 'zustand';

import type { CreateFakeState } from './fakeState';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Behaves like a user who accepts every prompt, and grants whatever the settings are opened for. */
export interface FakePermissions extends Permissions {
  state: StoreApi<PermissionStatuses>;
}

export function createFakePermissions(createState: CreateFakeState): FakePermissions {
  const state = createState<PermissionStatuses>('permissions', {
    microphone: 'undetermined',
    motion: 'undetermined',
    health: 'undetermined',
    notifications: 'undetermined',
  });
  return {
    state,
    getStatus: async (name) => state.getState()[name],
    async request(name) {
      if (state.getState()[name] === 'undetermined') state.setState({ [name]: 'granted' });
      return state.getState()[name];
    },
    openSettings: async (name) => state.setState({ [name]: 'granted' }),
  };
}
