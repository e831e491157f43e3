import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { PlatformServices } from '@/types/platform';
import { FILE_DIRECTORIES, SECRET_NAMES } from '@/types/platform/storage';

import { revokeToken } from './account/apiToken';
import { createApiClient } from './api/apiClient';
import { createServices, type Services } from './createServices';

export type RuntimeState =
  { status: 'starting' } | { status: 'ready'; services: Services } | { status: 'failed' };

/** Owns the services' lifetime, which does not depend on any screen. */
export interface AppRuntime {
  store: StoreApi<RuntimeState>;
  start(): Promise<void>;
  /** Stops everything, erases all local data and starts again as a new install. */
  deleteAllData(): Promise<void>;
}

async function stopServices({ tracking, dispose, platform }: Services): Promise<void> {
  // A session that cannot be saved, as on a full disk, must not prevent the deletion.
  await tracking
    .stopSession()
    .catch((error) => platform.logger.logError('Stopping the session failed.', error));
  await dispose();
}

/** Waits only for the secret store. The request has its own client, which outlives the services. */
async function startTokenRevocation(platform: PlatformServices): Promise<void> {
  const { logger, secretStore } = platform;
  try {
    const token = await secretStore.get('apiToken');
    void revokeToken({ api: createApiClient(platform), logger }, token);
  } catch (error) {
    logger.logError('Reading "apiToken" for revocation failed.', error);
  }
}

/** Keys go after the files that they encrypt, so that a failure leaves nothing unreadable. */
async function eraseStorage(platform: PlatformServices): Promise<void> {
  await platform.databaseFile.delete();
  for (const directory of FILE_DIRECTORIES) await platform.fileStore.clear(directory);
  for (const name of SECRET_NAMES) await platform.secretStore.delete(name);
  await platform.keyValueStorage.clear();
}

export function createAppRuntime(platform: PlatformServices): AppRuntime {
  const store = createStore<RuntimeState>(() => ({ status: 'starting' }));
  const enqueue = pLimit(1);

  async function start(): Promise<void> {
    store.setState({ status: 'starting' }, true);
    try {
      store.setState({ status: 'ready', services: await createServices(platform) }, true);
    } catch (error) {
      platform.logger.logError('Creating the services failed.', error);
      store.setState({ status: 'failed' }, true);
    }
  }

  async function deleteAllData(): Promise<void> {
    const state = store.getState();
    store.setState({ status: 'starting' }, true);
    try {
      if (state.status === 'ready') await stopServices(state.services);
      await platform.alarmClock.cancel();
      await platform.notifier.cancelAll();
      await startTokenRevocation(platform);
      await eraseStorage(platform);
    } finally {
      await start();
    }
  }

  return { store, start: () => enqueue(start), deleteAllData: () => enqueue(deleteAllData) };
}
