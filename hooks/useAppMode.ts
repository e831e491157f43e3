import { useStore } from 'zustand';

import { isAlarmRinging } from '@/stores/alarmStore';

import { useServices } from './useServices';

export function useAppMode(): 'onboarding' | 'browsing' | 'tracking' | 'ringing' {
  const { alarm, profile, tracking } = useServices();
  const hasProfile = useStore(profile.store, (state) => state.profile !== null);
  const isRinging = useStore(alarm.store, isAlarmRinging);
  const isTracking = useStore(tracking.store, (state) => state.session !== null);
  const isDismissingAlarm = useStore(tracking.store, (state) => state.isDismissingAlarm);
  if (!hasProfile) return 'onboarding';
  if (isRinging || isDismissingAlarm) return 'ringing';
  return isTracking ? 'tracking' : 'browsing';
}
