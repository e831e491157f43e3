import { createStore, type StoreApi } from 'zustand';

import type { Limits } from '@/domain/entitlement/limits';

export type LimitsStore = StoreApi<{ limits: Limits }>;

export function createLimitsStore(limits: Limits): LimitsStore {
  return createStore(() => ({ limits }));
}
