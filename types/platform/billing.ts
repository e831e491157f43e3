import type { Unsubscribe } from './system';

export const PLAN_IDS = ['moonwake.premium.yearly', 'moonwake.premium.monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  period: 'year' | 'month';
  price: number;
  currencyCode: string;
  /** As the store formats it. */
  displayPrice: string;
  /** Null when this store account is not eligible for a free trial. */
  trialDays: number | null;
}

/** The store's proof of a subscription. It grants nothing until the server has verified it. */
export interface StorePurchase {
  store: 'appStore' | 'playStore';
  transactionId: string;
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. A method rejects when the store fails or is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  startTrial(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after synchronizing with the store, which may ask for a password. */
  restore(): Promise<StorePurchase | null>;
  /** The store's current subscription, if any. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Call after the server has accepted `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Renewals, and pending purchases that completed. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
