import type { StoreApi } from 'zustand';

import type { Timestamp } from '@/types/time';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

export interface HealthSettings {
  isReadOn: boolean;
  isWriteOn: boolean;
  /** When the last complete import began. Null makes the next one a first import. */
  lastReadAt: Timestamp | null;
}

export type HealthSettingsStore = StoreApi<HealthSettings>;

export function createHealthSettingsStore(
  dependencies: PersistenceDependencies,
): Promise<HealthSettingsStore> {
  const defaults: HealthSettings = { isReadOn: true, isWriteOn: true, lastReadAt: null };
  return createPersistedStore('healthSettings', defaults, dependencies);
}
