import pLimit from 'p-limit';

import type { AccountStore } from '@/stores/accountStore';
import type { PurchaseState, PurchaseStore } from '@/stores/purchaseStore';
import type { PlatformServices } from '@/types/platform';
import type { StorePurchase } from '@/types/platform/billing';

import type { EntitlementService } from './entitlementService';

/** `unconfirmed` is paid but not yet verified; `rejected` is expired, revoked or invalid. */
type SubmissionOutcome =
  'premium' | 'pending' | 'unconfirmed' | 'rejected' | 'ownedByAnotherAccount';

export type SyncOutcome =
  SubmissionOutcome | 'noSubscription' | 'signInRequired' | 'serverUnreachable';

interface Dependencies extends Pick<PlatformServices, 'billing' | 'logger'> {
  accountStore: AccountStore;
  purchaseStore: PurchaseStore;
  entitlement: EntitlementService;
}

/** Keeps each purchase, across launches, until the server has accepted or rejected it. */
export interface PurchaseQueue {
  addPurchase(purchase: StorePurchase): void;
  markAwaitingApproval(): void;
  /** Submits the queued purchases and updates the entitlement. */
  flushPurchases(): Promise<SyncOutcome>;
  dispose(): void;
}

export function createPurchaseQueue(dependencies: Dependencies): PurchaseQueue {
  const { billing, logger, accountStore, purchaseStore, entitlement } = dependencies;
  const enqueue = pLimit(1);
  let isDisposed = false;

  // The app store's calls cannot be cancelled, so one may resolve after `dispose`.
  function updateState(changes: Partial<PurchaseState>): void {
    if (!isDisposed) purchaseStore.setState(changes);
  }

  function markAwaitingApproval(): void {
    updateState({ isAwaitingApproval: true });
  }

  // By receipt, because a refund queued in the meantime has the same `transactionId`.
  function removePurchase({ receipt }: StorePurchase): void {
    const { queuedPurchases } = purchaseStore.getState();
    updateState({
      queuedPurchases: queuedPurchases.filter((purchase) => purchase.receipt !== receipt),
      isAwaitingApproval: false,
    });
  }

  async function finishPurchase(purchase: StorePurchase): Promise<void> {
    removePurchase(purchase);
    // The app store delivers an unfinished transaction again at the next launch.
    await billing
      .finishPurchase(purchase)
      .catch((error) =>
        logger.logError(`Finishing transaction "${purchase.transactionId}" failed.`, error),
      );
  }

  async function submitPurchase(purchase: StorePurchase): Promise<SubmissionOutcome> {
    const result = await entitlement.submitPurchase(purchase);
    if (result.isOk || result.code === 'invalidPurchase') {
      await finishPurchase(purchase);
      return result.isOk ? 'premium' : 'rejected';
    }
    if (result.code === 'purchaseOwnedByAnotherAccount') {
      removePurchase(purchase);
      return 'ownedByAnotherAccount';
    }
    if (result.code !== 'purchasePending') return 'unconfirmed';
    markAwaitingApproval();
    return 'pending';
  }

  async function flushPurchases(): Promise<SyncOutcome> {
    let lastOutcome: SubmissionOutcome | undefined;
    for (const purchase of purchaseStore.getState().queuedPurchases) {
      lastOutcome = await submitPurchase(purchase);
    }
    // Only the response to an accepted purchase contains the entitlement.
    if (lastOutcome === 'premium') return lastOutcome;

    const { isOk } = await entitlement.refreshEntitlement();
    if (accountStore.getState().account === null) return 'signInRequired';
    if (isOk && entitlement.store.getState().limits.isPremium) return 'premium';
    return lastOutcome ?? (isOk ? 'noSubscription' : 'serverUnreachable');
  }

  // No event reports a declined approval, so the wait ends with the process.
  if (purchaseStore.getState().isAwaitingApproval) updateState({ isAwaitingApproval: false });

  return {
    addPurchase(purchase) {
      const otherPurchases = purchaseStore
        .getState()
        .queuedPurchases.filter(({ transactionId }) => transactionId !== purchase.transactionId);
      updateState({ queuedPurchases: [...otherPurchases, purchase], isAwaitingApproval: false });
    },
    markAwaitingApproval,
    flushPurchases: () => enqueue(flushPurchases),
    dispose() {
      isDisposed = true;
    },
  };
}
