import { Period } from '@js-joda/core';
import { Platform } from 'react-native';

import { storeBillingModule, type StoreOffer } from '@/modules/store-billing';
import {
  type Billing,
  type Plan,
  PLAN_IDS,
  type PlanId,
  type PurchaseResult,
  type StorePurchase,
} from '@/types/platform/billing';

const DAYS_PER_MONTH = 30;
const PLAN_PERIODS: Record<PlanId, Plan['period']> = {
  'moonwake.premium.yearly': 'year',
  'moonwake.premium.monthly': 'month',
};

function hasTrial(offer: StoreOffer): boolean {
  return offer.trialPeriod !== undefined;
}

function countDays(isoPeriod: string): number {
  const period = Period.parse(isoPeriod);
  return period.toTotalMonths() * DAYS_PER_MONTH + period.days();
}

function buildPlan(id: PlanId, allOffers: StoreOffer[]): Plan | null {
  const offers = allOffers.filter((offer) => offer.productId === id);
  if (offers.length === 0) return null;
  const { price, currencyCode, displayPrice, trialPeriod } = offers.find(hasTrial) ?? offers[0];
  const trialDays = trialPeriod === undefined ? null : countDays(trialPeriod);
  return { id, period: PLAN_PERIODS[id], price, currencyCode, displayPrice, trialDays };
}

async function getPlans(): Promise<Plan[]> {
  const offers = await storeBillingModule.getOffers(PLAN_IDS);
  if (offers.length === 0) throw new Error(`The store sells none of ${PLAN_IDS.join(', ')}.`);
  return PLAN_IDS.flatMap((id) => buildPlan(id, offers) ?? []);
}

async function getEntitlement(): Promise<StorePurchase | null> {
  const purchases = await storeBillingModule.getActivePurchases();
  return purchases[0] ?? null;
}

async function purchaseOffer(offer: StoreOffer, accountId: string): Promise<PurchaseResult> {
  // The App Store replaces a subscription within its group; Google Play would bill both.
  const purchase = Platform.OS === 'android' ? await getEntitlement() : null;
  if (purchase) return { status: 'purchased', purchase };
  return storeBillingModule.purchaseOffer(offer.productId, offer.offerToken ?? null, accountId);
}

export function createBilling(): Billing {
  return {
    getPlans,
    getEntitlement,
    async startTrial(planId, accountId) {
      const offer = (await storeBillingModule.getOffers([planId])).find(hasTrial);
      if (!offer) throw new Error(`The store offers this account no trial of "${planId}".`);
      return purchaseOffer(offer, accountId);
    },
    async purchase(planId, accountId) {
      const offers = await storeBillingModule.getOffers([planId]);
      if (offers.length === 0) throw new Error(`The store does not sell "${planId}".`);
      // The App Store cannot skip the trial of an eligible account.
      return purchaseOffer(offers.find((offer) => !hasTrial(offer)) ?? offers[0], accountId);
    },
    async restore() {
      if (Platform.OS === 'ios') await storeBillingModule.synchronizePurchases();
      return getEntitlement();
    },
    async finishPurchase({ store, transactionId }) {
      // The server acknowledges Google Play purchases.
      if (store === 'appStore') await storeBillingModule.finishTransaction(transactionId);
    },
    subscribeToPurchases(listener) {
      const subscription = storeBillingModule.addListener('onPurchaseUpdated', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => storeBillingModule.openSubscriptionManagement(),
  };
}
