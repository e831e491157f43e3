import type { StoreApi } from 'zustand';

import type { Account } from '@/types/account';
import type { Entitlement } from '@/types/entitlement';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

export interface AccountState {
  /** Null while signed out. */
  account: Account | null;
  /** The server's latest answer. */
  entitlement: Entitlement | null;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(dependencies: PersistenceDependencies): Promise<AccountStore> {
  return createPersistedStore<AccountState>(
    'account',
    { account: null, entitlement: null },
    dependencies,
  );
}
