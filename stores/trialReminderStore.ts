import type { StoreApi } from 'zustand';

import type { Timestamp } from '@/types/time';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

interface TrialReminderState {
  notification: { id: string; at: Timestamp; body: string } | null;
}

export type TrialReminderStore = StoreApi<TrialReminderState>;

export function createTrialReminderStore(
  dependencies: PersistenceDependencies,
): Promise<TrialReminderStore> {
  return createPersistedStore<TrialReminderState>(
    'trialReminder',
    { notification: null },
    dependencies,
  );
}
