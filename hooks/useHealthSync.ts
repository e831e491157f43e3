import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { HealthSettings } from '@/stores/healthSettingsStore';
import type { HealthSyncState } from '@/stores/healthSyncStore';

import { useServices } from './useServices';

/** Also syncs on mount, because the platform has no event for newly granted access. */
export function useHealthSync(): HealthSettings & HealthSyncState {
  const { healthSync } = useServices();
  useEffect(() => void healthSync.syncNights(), [healthSync]);
  return { ...useStore(healthSync.settingsStore), ...useStore(healthSync.store) };
}
