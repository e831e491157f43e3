import { z } from 'zod';

import type { Entitlement, Store } from './purchaseSchemas.ts';
import type { VerifiedPurchase } from './purchaseVerifier.ts';
import type { Queryable } from '../database/database.ts';

export async function getEntitlement(database: Queryable, accountId: string): Promise<Entitlement> {
  const { rows } = await database.query<{ store: Store; is_trial: boolean; expires_at: Date }>(
    `SELECT store, is_trial, expires_at FROM subscriptions
     WHERE account_id = $1 ORDER BY expires_at DESC LIMIT 1`,
    [accountId],
  );
  const [subscription] = rows;
  if (!subscription) return { premium: false, trialEndsAt: null, expiresAt: null, source: 'none' };
  const expiresAt = subscription.expires_at.toISOString();
  return {
    premium: subscription.expires_at > new Date(),
    trialEndsAt: subscription.is_trial ? expiresAt : null,
    expiresAt,
    source: subscription.store,
  };
}

/** The owner is the buyer's account while it exists, and then the first account to restore. */
export async function findOwnerAccountId(
  database: Queryable,
  store: Store,
  purchase: VerifiedPurchase,
): Promise<string | null> {
  const buyerAccountId = z.guid().safeParse(purchase.buyerAccountId).data ?? null;
  const { rows } = await database.query<{ owner_id: string | null }>(
    `SELECT coalesce(
       (SELECT id FROM accounts WHERE id = $1),
       (SELECT account_id FROM subscriptions WHERE store = $2 AND subscription_id = $3)
     ) AS owner_id`,
    [buyerAccountId, store, purchase.subscriptionId],
  );
  return rows[0]?.owner_id ?? null;
}

/** Keeps the store's latest report, so a replayed receipt neither shortens nor revives access. */
export async function upsertSubscription(
  database: Queryable,
  accountId: string,
  store: Store,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { subscriptionId, productId, isTrial, purchasedAt, reportedAt, expiresAt } = purchase;
  await database.query(
    `INSERT INTO subscriptions (store, subscription_id, account_id, product_id, is_trial,
                                purchased_at, reported_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, subscription_id) DO UPDATE
     SET account_id = excluded.account_id, product_id = excluded.product_id,
         is_trial = excluded.is_trial, purchased_at = excluded.purchased_at,
         reported_at = excluded.reported_at, expires_at = excluded.expires_at
     WHERE (excluded.purchased_at, excluded.reported_at)
        >= (subscriptions.purchased_at, subscriptions.reported_at)`,
    [store, subscriptionId, accountId, productId, isTrial, purchasedAt, reportedAt, expiresAt],
  );
}

/** Binds the subscription of a deleted account to `accountId`. */
export async function claimOrphanedSubscription(
  database: Queryable,
  accountId: string,
  store: Store,
  subscriptionId: string,
): Promise<void> {
  await database.query(
    `UPDATE subscriptions SET account_id = $1
     WHERE store = $2 AND subscription_id = $3 AND account_id IS NULL`,
    [accountId, store, subscriptionId],
  );
}

export async function expireSubscription(
  database: Queryable,
  store: Store,
  subscriptionId: string,
): Promise<void> {
  await database.query(
    `UPDATE subscriptions SET expires_at = least(expires_at, $3)
     WHERE store = $1 AND subscription_id = $2`,
    [store, subscriptionId, new Date()],
  );
}
