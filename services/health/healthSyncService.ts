import pLimit from 'p-limit';

import type { HealthSettingsStore } from '@/stores/healthSettingsStore';
import { createHealthSyncStore, type HealthSyncStore } from '@/stores/healthSyncStore';
import type { PlatformServices } from '@/types/platform';

import type { HealthImporter } from './healthImporter';
import type { HealthWriter } from './healthWriter';
import type { HistoryService } from '../history/historyService';
import type { ProfileService } from '../profile/profileService';

type PlatformDependency = 'appLifecycle' | 'clock' | 'logger' | 'permissions';

interface Dependencies extends Pick<PlatformServices, PlatformDependency> {
  healthSettingsStore: HealthSettingsStore;
  history: HistoryService;
  importer: HealthImporter;
  profile: ProfileService;
  writer: HealthWriter;
}

/** Syncs at launch, on foregrounding, after Onboarding and whenever the history changes. */
export interface HealthSyncService {
  store: HealthSyncStore;
  settingsStore: HealthSettingsStore;
  /** Resolves after a run that began after the call. A failure is logged and reported in `store`. */
  syncNights(): Promise<void>;
  setReadOn(isReadOn: boolean): void;
  setWriteOn(isWriteOn: boolean): void;
  dispose(): Promise<void>;
}

export function createHealthSyncService(dependencies: Dependencies): HealthSyncService {
  const { appLifecycle, clock, logger, permissions, history, importer, profile, writer } =
    dependencies;
  const settingsStore = dependencies.healthSettingsStore;
  const store = createHealthSyncStore();
  const enqueue = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  let isDisposed = false;

  const canSync = (): boolean =>
    !isDisposed && appLifecycle.isInForeground() && profile.store.getState().profile !== null;
  const canRead = (): boolean => canSync() && settingsStore.getState().isReadOn;
  const canWrite = (): boolean => canSync() && settingsStore.getState().isWriteOn;

  async function tryWrite(): Promise<boolean> {
    // A deleted session leaves the health store even after writing has been turned off.
    const deletionFailureCount = await writer.deletePendingNights(canSync);
    const writeFailureCount = await writer.writePendingNights(canWrite);
    return deletionFailureCount + writeFailureCount === 0;
  }

  async function tryRead(): Promise<boolean> {
    try {
      await importer.importNights(canRead);
      return true;
    } catch (error) {
      logger.logError('Importing nights from the health store failed.', error);
      return false;
    }
  }

  function publishResult(failures: { hasWriteFailed: boolean; hasReadFailed: boolean }): void {
    if (canSync()) store.setState({ lastResult: { ...failures, time: clock.getTime() } });
  }

  async function runSync(): Promise<void> {
    queuedRun = null;
    try {
      if (!canSync() || (await permissions.getStatus('health')) !== 'granted') return;
      store.setState({ isSyncing: true });
      publishResult({ hasWriteFailed: !(await tryWrite()), hasReadFailed: !(await tryRead()) });
    } catch (error) {
      logger.logError('Health sync failed.', error);
      publishResult({ hasWriteFailed: true, hasReadFailed: true });
    } finally {
      store.setState({ isSyncing: false });
    }
  }

  /** Requests that arrive during a run share the single run that follows it. */
  function syncNights(): Promise<void> {
    queuedRun ??= enqueue(runSync);
    return queuedRun;
  }

  const requestSync = (): void => void syncNights();
  const subscriptions = [
    appLifecycle.subscribe(requestSync),
    history.store.subscribe(requestSync),
    profile.store.subscribe((_, previousState) => {
      if (previousState.profile === null) requestSync();
    }),
  ];
  requestSync();

  return {
    store,
    settingsStore,
    syncNights,
    setReadOn(isReadOn) {
      settingsStore.setState({ isReadOn, lastReadAt: null });
      requestSync();
    },
    setWriteOn(isWriteOn) {
      settingsStore.setState({ isWriteOn });
      requestSync();
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // The run that this queues does nothing, but it resolves only after the active one.
      await syncNights();
    },
  };
}
