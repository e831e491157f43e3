import { createStore, type StoreApi } from 'zustand';

import type { LiveSleepState } from '@/domain/tracking/nightAnalyzer';
import type { SleepSession } from '@/types/sleep';

export interface TrackingState extends LiveSleepState {
  /** The session being recorded. */
  session: SleepSession | null;
  epochCount: number;
  snoreEventCount: number;
  /** True from Dismiss until the session is scored, which keeps the Alarm screen open. */
  isDismissingAlarm: boolean;
  /** The session that just ended, until its Morning Check-in opens. */
  checkInSessionId: string | null;
}

export type TrackingStore = StoreApi<TrackingState>;

export function createTrackingStore(): TrackingStore {
  return createStore<TrackingState>(() => ({
    session: null,
    phase: null,
    asleepSince: null,
    epochCount: 0,
    snoreEventCount: 0,
    isDismissingAlarm: false,
    checkInSessionId: null,
  }));
}
