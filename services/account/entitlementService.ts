import pLimit from 'p-limit';

import { getLimits, type Limits } from '@/domain/entitlement/limits';
import { createLimitsStore, type LimitsStore } from '@/stores/limitsStore';
import type { Entitlement } from '@/types/entitlement';
import type { PlatformServices } from '@/types/platform';
import type { StorePurchase } from '@/types/platform/billing';

import type { AccountService } from './accountService';
import type { ApiCall, ApiResult } from '../api/apiClient';

interface Dependencies extends Pick<PlatformServices, 'clock'> {
  account: AccountService;
}

/** Turns the server's entitlement record into the limits in force. */
export interface EntitlementService {
  store: LimitsStore;
  /** Applies an expiry now. Clock ticks also do, but they stop on a locked Android phone. */
  updateLimits(): void;
  /** A network failure leaves the cached entitlement as it is. */
  refreshEntitlement(): Promise<ApiResult<Entitlement>>;
  /** Has the server verify `purchase`, and caches the entitlement that results. */
  submitPurchase(purchase: StorePurchase): Promise<ApiResult<Entitlement>>;
  dispose(): void;
}

export function createEntitlementService({ clock, account }: Dependencies): EntitlementService {
  const getCurrentLimits = (): Limits =>
    getLimits(account.store.getState().entitlement, clock.getTime());
  const store = createLimitsStore(getCurrentLimits());
  // One request at a time, so that a slow response cannot overwrite a newer one.
  const enqueue = pLimit(1);

  function updateLimits(): void {
    const limits = getCurrentLimits();
    if (limits !== store.getState().limits) store.setState({ limits });
  }

  function requestEntitlement(call: ApiCall<Entitlement>): Promise<ApiResult<Entitlement>> {
    return enqueue(async () => {
      const result = await account.sendAuthorized(call);
      if (result.isOk) account.store.setState({ entitlement: result.data });
      return result;
    });
  }

  const subscriptions = [
    account.store.subscribe(updateLimits),
    clock.subscribeToTicks(updateLimits),
  ];

  return {
    store,
    updateLimits,
    refreshEntitlement: () => requestEntitlement((client) => client.GET('/entitlement')),
    submitPurchase(purchase) {
      const body = { store: purchase.store, receipt: purchase.receipt };
      return requestEntitlement((client) => client.POST('/purchases', { body }));
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
