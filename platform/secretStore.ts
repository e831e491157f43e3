import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '@/types/platform/storage';

/** Keys must be readable on a locked phone, and must not move to another phone in a backup. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecretStore(): SecretStore {
  return {
    get: (name) => getItemAsync(name, OPTIONS),
    set: (name, value) => setItemAsync(name, value, OPTIONS),
    delete: (name) => deleteItemAsync(name, OPTIONS),
  };
}
