import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Accelerometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import { alarmClockModule } from '@/modules/alarm-clock';
import type { PermissionName, Permissions, PermissionStatus } from '@/types/platform/system';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

const microphonePermission: Permission = {
  getStatus: async () => (await getRecordingPermissionsAsync()).status,
  request: async () => (await requestRecordingPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

/** Both systems grant raw acceleration without a prompt. */
const motionPermission: Permission = {
  getStatus: async () => (await Accelerometer.getPermissionsAsync()).status,
  request: async () => (await Accelerometer.requestPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

const notificationPermission: Permission = {
  getStatus: getNotificationPermission,
  async request() {
    const status = await requestNotificationPermission();
    // A refusal of this second prompt surfaces as the alarm problem `alarmsDenied`.
    if (Platform.OS === 'ios') await alarmClockModule.requestAuthorization();
    return status;
  },
  openSettings: () => alarmClockModule.fixProblem('notificationsDenied'),
};

export function createPermissions(healthPermission: Permission): Permissions {
  const permissions: Record<PermissionName, Permission> = {
    microphone: microphonePermission,
    motion: motionPermission,
    health: healthPermission,
    notifications: notificationPermission,
  };
  return {
    getStatus: (name) => permissions[name].getStatus(),
    request: (name) => permissions[name].request(),
    openSettings: (name) => permissions[name].openSettings(),
  };
}
