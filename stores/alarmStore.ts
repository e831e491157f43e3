import { createStore, type StoreApi } from 'zustand';

import type { Alarm } from '@/types/alarm';

export interface AlarmState {
  alarm: Alarm | null;
}

export type AlarmStore = StoreApi<AlarmState>;

export function createAlarmStore(): AlarmStore {
  return createStore<AlarmState>(() => ({ alarm: null }));
}

export function isAlarmRinging({ alarm }: AlarmState): boolean {
  return alarm !== null && alarm.ringingSince !== null;
}
