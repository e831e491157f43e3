import type { StoreApi } from 'zustand';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

interface BedtimeReminderState {
  isEnabled: boolean;
  /** Persisted so that a later process can cancel them. */
  notificationIds: string[];
}

export type BedtimeReminderStore = StoreApi<BedtimeReminderState>;

const DEFAULT_STATE: BedtimeReminderState = { isEnabled: false, notificationIds: [] };

export function createBedtimeReminderStore(
  dependencies: PersistenceDependencies,
): Promise<BedtimeReminderStore> {
  return createPersistedStore('bedtimeReminder', DEFAULT_STATE, dependencies);
}
