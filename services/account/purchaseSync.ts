import { SECOND_MS } from '@/domain/time/units';
import type { AccountStore } from '@/stores/accountStore';
import type { ConnectivityStore } from '@/stores/connectivityStore';
import type { PlatformServices } from '@/types/platform';
import type { Unsubscribe } from '@/types/platform/system';

import type { EntitlementService } from './entitlementService';
import type { PurchaseQueue } from './purchaseQueue';
import type { SubscriptionService } from './subscriptionService';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

type PlatformDependency = 'appLifecycle' | 'billing' | 'clock' | 'logger';

interface Dependencies extends Pick<PlatformServices, PlatformDependency> {
  accountStore: AccountStore;
  connectivityStore: ConnectivityStore;
  entitlement: EntitlementService;
  purchaseQueue: PurchaseQueue;
  subscription: SubscriptionService;
}

/** The server learns of renewals and refunds only from the app, so the app reports them unasked. */
export function startPurchaseSync(dependencies: Dependencies): Unsubscribe {
  const { appLifecycle, billing, clock, logger, accountStore, connectivityStore } = dependencies;
  const { entitlement, purchaseQueue, subscription } = dependencies;
  let nextRetryAt = Infinity;

  async function syncPurchases(): Promise<void> {
    nextRetryAt = Infinity;
    await subscription
      .syncPurchases()
      .catch((error) => logger.logError('Synchronizing purchases failed.', error));
    nextRetryAt = clock.getTime() + RETRY_INTERVAL_MS;
  }

  async function syncPurchasesIf(condition: boolean): Promise<void> {
    if (condition) await syncPurchases();
  }

  function isRetryDue(): boolean {
    const hasQueuedPurchase = subscription.store.getState().queuedPurchases.length > 0;
    return hasQueuedPurchase && clock.getTime() >= nextRetryAt && appLifecycle.isInForeground();
  }

  const subscriptions = [
    billing.subscribeToPurchases((purchase) => {
      purchaseQueue.addPurchase(purchase);
      return syncPurchases();
    }),
    appLifecycle.subscribe((isInForeground) => syncPurchasesIf(isInForeground)),
    connectivityStore.subscribe(({ isOnline }, previous) =>
      syncPurchasesIf(isOnline && !previous.isOnline),
    ),
    accountStore.subscribe(({ account }, previous) =>
      syncPurchasesIf(account !== previous.account),
    ),
    // Google Play sends no event for a renewal, so the end of a period prompts a check.
    entitlement.store.subscribe(({ limits }) => syncPurchasesIf(!limits.isPremium)),
    clock.subscribeToTicks(() => syncPurchasesIf(isRetryDue())),
  ];
  void syncPurchases();

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
