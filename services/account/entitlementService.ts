import { getLimits, type Limits } from '@/domain/entitlement/limits';
import { createLimitsStore, type LimitsStore } from '@/stores/limitsStore';
import type { PlatformServices } from '@/types/platform';

import type { AccountService } from './accountService';
import type { ApiClient } from '../api/apiClient';

interface Dependencies extends Pick<PlatformServices, 'clock'> {
  api: ApiClient;
  account: AccountService;
}

/** Turns the server's entitlement record into the limits in force. */
export interface EntitlementService {
  store: LimitsStore;
  /** A network failure leaves the cached entitlement as it is. */
  refreshEntitlement(): Promise<void>;
  dispose(): void;
}

export function createEntitlementService({
  clock,
  api,
  account,
}: Dependencies): EntitlementService {
  const getCurrentLimits = (): Limits =>
    getLimits(account.store.getState().entitlement, clock.getTime());
  const store = createLimitsStore(getCurrentLimits());

  function updateLimits(): void {
    const limits = getCurrentLimits();
    if (limits !== store.getState().limits) store.setState({ limits });
  }

  const subscriptions = [
    account.store.subscribe(updateLimits),
    clock.subscribeToTicks(updateLimits),
  ];

  return {
    store,
    async refreshEntitlement() {
      if (account.store.getState().account === null) return;
      const headers = account.getAuthorizationHeaders();
      const result = await api.send((client) => client.GET('/entitlement', { headers }));
      if (result.isOk) account.store.setState({ entitlement: result.data });
      else if (result.code === 'unauthorized') await account.forgetToken();
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
