import { createStore, type StoreApi } from 'zustand';

import type { Timestamp } from '@/types/time';

export interface HealthSyncResult {
  time: Timestamp;
  hasReadFailed: boolean;
  hasWriteFailed: boolean;
}

export interface HealthSyncState {
  isSyncing: boolean;
  /** Null until a sync has finished since launch. */
  lastResult: HealthSyncResult | null;
}

export type HealthSyncStore = StoreApi<HealthSyncState>;

export function createHealthSyncStore(): HealthSyncStore {
  return createStore<HealthSyncState>(() => ({ isSyncing: false, lastResult: null }));
}
