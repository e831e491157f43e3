import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PlatformServices } from '@/types/platform';

export type PersistenceDependencies = Pick<PlatformServices, 'keyValueStorage' | 'logger'>;

/**
 * Resolves once the saved state is loaded. A field missing from the saved state takes its value
 * from `initialState`. The storage is unencrypted, so it must hold no health data.
 */
export async function createPersistedStore<State>(
  name: string,
  initialState: State,
  { keyValueStorage, logger }: PersistenceDependencies,
): Promise<StoreApi<State>> {
  const logFailure = (error: unknown): void =>
    logger.logError(`Persisting "${name}" failed.`, error);
  const store = createStore(
    persist(() => initialState, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: keyValueStorage.getItem,
        removeItem: keyValueStorage.removeItem,
        setItem: (key, value) => keyValueStorage.setItem(key, value).catch(logFailure),
      })),
      onRehydrateStorage: () => (_, error) => {
        if (error) logFailure(error);
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
