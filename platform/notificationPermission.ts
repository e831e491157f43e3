import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionStatus } from '@/types/platform/system';

export async function getNotificationPermission(): Promise<PermissionStatus> {
  // Android reports `status` as denied before the first prompt.
  const { status, canAskAgain, granted } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const { status } = await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
  return status === 'granted' ? 'granted' : 'denied';
}
