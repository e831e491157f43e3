import type { StoreApi } from 'zustand';

import type { SessionSetup } from '@/types/sessionSetup';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

export type SessionSetupStore = StoreApi<SessionSetup>;

const DEFAULT_SETUP: SessionSetup = {
  isAlarmOn: true,
  wakeTime: '07:00',
  smartWindowMin: 30,
  nightAlarm: null,
  toneId: 'sunrise',
  isSnoreRecordingOn: true,
  sound: null,
};

export function createSessionSetupStore(
  dependencies: PersistenceDependencies,
): Promise<SessionSetupStore> {
  return createPersistedStore('sessionSetup', DEFAULT_SETUP, dependencies);
}
