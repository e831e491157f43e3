import { useStore } from 'zustand';

import type { Limits } from '@/domain/entitlement/limits';

import { useServices } from './useServices';

/** Changes at a purchase, and at the moment of expiry. */
export function useLimits(): Limits {
  return useStore(useServices().entitlement.store, (state) => state.limits);
}
