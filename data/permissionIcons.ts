import type { PermissionName } from '@/types/platform/system';

export const PERMISSION_ICONS = {
  microphone: 'mic-outline',
  motion: 'pulse-outline',
  health: 'heart-outline',
  notifications: 'notifications-outline',
} as const satisfies Record<PermissionName, string>;
