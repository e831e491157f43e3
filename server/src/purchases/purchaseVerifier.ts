import type { Store } from './purchaseSchemas.ts';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.moonwake';
export const PRODUCT_IDS = ['moonwake.premium.yearly', 'moonwake.premium.monthly'];

/** A store's report on one subscription. */
export interface VerifiedPurchase {
  /** Constant across renewals. */
  subscriptionId: string;
  /** The subscription that this one supersedes after a plan change. */
  replacedSubscriptionId?: string;
  /** The account id that the app attached to the purchase. */
  buyerAccountId?: string;
  productId: string;
  isTrial: boolean;
  purchasedAt: Date;
  /** When the store produced the report. Orders reports with equal `purchasedAt`. */
  reportedAt: Date;
  /** When access ends: the end of the period, or an earlier revocation. */
  expiresAt: Date;
  /** Present when the store waits for confirmation that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

export interface PurchaseVerifier {
  /** Throws an ApiError unless the store issued `receipt` for this app. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;
