import type { HealthStore } from '@/types/platform/health';
import type { PermissionStatus } from '@/types/platform/system';

/** On a phone without a health store, the status is `denied`. */
export interface HealthPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Metro resolves this module to healthStore.ios.ts or healthStore.android.ts. */
export function createHealthStore(): HealthStore;
export function createHealthPermission(): HealthPermission;
