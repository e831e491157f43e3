import type { KeyValueStorage, SecretStore } from '@/types/platform/storage';
import type { StoreApi } from 'zustand';

import type { CreateFakeState } from './fakeState';

type Entries = StoreApi<Record<string, string>>;

export type FakeKeyValueStorage = KeyValueStorage & { state: Entries };
export type FakeSecretStore = SecretStore & { state: Entries };

export function createFakeKeyValueStorage(
  createState: CreateFakeState,
  name: string,
): FakeKeyValueStorage {
  const state = createState<Record<string, string>>(name, {});
  return {
    state,
    getItem: async (key) => state.getState()[key] ?? null,
    setItem: async (key, value) => state.setState({ [key]: value }),
    async removeItem(key) {
      const { [key]: _removed, ...remainingEntries } = state.getState();
      state.setState(remainingEntries, true);
    },
    clear: async () => state.setState({}, true),
  };
}

export function createFakeSecretStore(createState: CreateFakeState): FakeSecretStore {
  const { state, getItem, setItem, removeItem } = createFakeKeyValueStorage(createState, 'secrets');
  return { state, get: getItem, set: setItem, delete: removeItem };
}
