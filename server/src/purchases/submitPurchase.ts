import type { PurchaseRequest, Store } from './purchaseSchemas.ts';
import { PRODUCT_IDS, type PurchaseVerifiers, type VerifiedPurchase } from './purchaseVerifier.ts';
import {
  claimOrphanedSubscription,
  expireSubscription,
  findOwnerAccountId,
  upsertSubscription,
} from './subscriptionQueries.ts';
import { acquireTransactionLock, type Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';

export interface PurchaseDependencies {
  database: Database;
  purchaseVerifiers: PurchaseVerifiers;
}

async function verifyPurchase(
  verifiers: PurchaseVerifiers,
  { store, receipt }: PurchaseRequest,
): Promise<VerifiedPurchase> {
  const verifier = verifiers[store];
  if (!verifier) {
    throw new ApiError('storeNotConfigured', `This server has no settings for store "${store}".`);
  }
  const purchase = await verifier.verifyReceipt(receipt);
  if (!PRODUCT_IDS.includes(purchase.productId)) {
    throw new ApiError('invalidPurchase', `Unknown productId "${purchase.productId}".`);
  }
  return purchase;
}

async function recordPurchase(
  transaction: Queryable,
  accountId: string,
  store: Store,
  purchase: VerifiedPurchase,
): Promise<void> {
  await acquireTransactionLock(transaction, `${store}:${purchase.subscriptionId}`);
  const ownerAccountId = await findOwnerAccountId(transaction, store, purchase);
  if (ownerAccountId !== null && ownerAccountId !== accountId) {
    throw new ApiError('purchaseOwnedByAnotherAccount', 'receipt belongs to another account.');
  }
  await claimOrphanedSubscription(transaction, accountId, store, purchase.subscriptionId);
  await upsertSubscription(transaction, accountId, store, purchase);
  if (purchase.replacedSubscriptionId) {
    await expireSubscription(transaction, store, purchase.replacedSubscriptionId);
  }
}

export async function submitPurchase(
  { database, purchaseVerifiers }: PurchaseDependencies,
  accountId: string,
  request: PurchaseRequest,
): Promise<void> {
  const purchase = await verifyPurchase(purchaseVerifiers, request);
  // Recorded before the expiry check, because a revocation must end the stored entitlement.
  await database.runTransaction((transaction) =>
    recordPurchase(transaction, accountId, request.store, purchase),
  );
  if (purchase.expiresAt <= new Date()) {
    const expiresAt = purchase.expiresAt.toISOString();
    throw new ApiError('invalidPurchase', `The purchase expired or was revoked at ${expiresAt}.`);
  }
  await purchase.acknowledge?.();
}
