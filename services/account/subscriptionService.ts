import type { AccountStore } from '@/stores/accountStore';
import type { PurchaseStore } from '@/stores/purchaseStore';
import type { PlatformServices } from '@/types/platform';
import type { Plan, PurchaseResult } from '@/types/platform/billing';

import type { PurchaseQueue, SyncOutcome } from './purchaseQueue';
import type { TrialReminder } from './trialReminder';

export type PurchaseOutcome = SyncOutcome | 'cancelled' | 'failed' | 'storeUnreachable';

interface Dependencies extends Pick<PlatformServices, 'billing' | 'logger'> {
  accountStore: AccountStore;
  purchaseStore: PurchaseStore;
  purchaseQueue: PurchaseQueue;
  trialReminder: TrialReminder;
}

export interface SubscriptionService {
  store: PurchaseStore;
  /**
   * Starts the plan's trial if it has one. Buys nothing if a subscription may already exist, or if
   * `shouldContinue` is false once the server has answered that check.
   */
  buyPlan(plan: Plan, shouldContinue: () => boolean): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<PurchaseOutcome>;
  /** Submits the app store's current purchase and any queued ones, and updates the entitlement. */
  syncPurchases(): Promise<SyncOutcome>;
}

export function createSubscriptionService(dependencies: Dependencies): SubscriptionService {
  const { billing, logger, accountStore, purchaseStore, purchaseQueue, trialReminder } =
    dependencies;

  async function syncPurchases(): Promise<SyncOutcome> {
    if (accountStore.getState().account === null) return 'signInRequired';
    try {
      const purchase = await billing.getEntitlement();
      if (purchase) purchaseQueue.addPurchase(purchase);
    } catch (error) {
      logger.logError('Reading the current purchase from the app store failed.', error);
    }
    return purchaseQueue.flushPurchases();
  }

  async function requestPurchase(
    plan: Plan,
    accountId: string,
  ): Promise<PurchaseResult | { status: 'failed' }> {
    try {
      if (plan.trialDays === null) return await billing.purchase(plan.id, accountId);
      return await billing.startTrial(plan.id, accountId);
    } catch (error) {
      logger.logError(`Purchasing plan "${plan.id}" failed.`, error);
      return { status: 'failed' };
    }
  }

  async function buyPlan(plan: Plan, shouldContinue: () => boolean): Promise<PurchaseOutcome> {
    const syncOutcome = await syncPurchases();
    const { account } = accountStore.getState();
    if (account === null) return 'signInRequired';
    if (syncOutcome !== 'noSubscription' && syncOutcome !== 'rejected') return syncOutcome;
    if (!shouldContinue()) return 'cancelled';

    const result = await requestPurchase(plan, account.id);
    if (result.status === 'pending') purchaseQueue.markAwaitingApproval();
    if (result.status !== 'purchased') return result.status;

    purchaseQueue.addPurchase(result.purchase);
    const outcome = await purchaseQueue.flushPurchases();
    if (plan.trialDays !== null) await trialReminder.requestPermission();
    return outcome;
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    // A subscription from the other platform's app store is known only to the server.
    const syncOutcome = await syncPurchases();
    if (syncOutcome === 'premium' || syncOutcome === 'signInRequired') return syncOutcome;
    try {
      const purchase = await billing.restore();
      if (purchase) purchaseQueue.addPurchase(purchase);
    } catch (error) {
      logger.logError('Restoring purchases from the app store failed.', error);
      return 'storeUnreachable';
    }
    const outcome = await purchaseQueue.flushPurchases();
    return outcome === 'rejected' ? 'noSubscription' : outcome;
  }

  return { store: purchaseStore, buyPlan, restorePurchase, syncPurchases };
}
