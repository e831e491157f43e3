import type { StoreApi } from 'zustand';

import type { StorePurchase } from '@/types/platform/billing';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

export interface PurchaseState {
  /** Reported by the app store, and still without a final answer from the server. Oldest first. */
  queuedPurchases: StorePurchase[];
  /** The app store waits for a payment or a parent's approval. */
  isAwaitingApproval: boolean;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export type PurchaseProgress = 'pending' | 'unconfirmed';

export function getPurchaseProgress(state: PurchaseState): PurchaseProgress | null {
  if (state.isAwaitingApproval) return 'pending';
  return state.queuedPurchases.length > 0 ? 'unconfirmed' : null;
}

export function createPurchaseStore(dependencies: PersistenceDependencies): Promise<PurchaseStore> {
  return createPersistedStore<PurchaseState>(
    'purchases',
    { queuedPurchases: [], isAwaitingApproval: false },
    dependencies,
  );
}
