import { addYears } from 'date-fns/addYears';

import { findOrCreateAccount } from '../src/auth/accountQueries.ts';
import type { Queryable } from '../src/database/database.ts';
import { upsertSubscription } from '../src/purchases/subscriptionQueries.ts';

export const FREE_LOGIN = 'free@moonwake.test';
export const PREMIUM_LOGIN = 'premium@moonwake.test';

/** Creates both accounts, and renews the premium one for a year. */
export async function seedTestLogins(database: Queryable): Promise<void> {
  await findOrCreateAccount(database, FREE_LOGIN);
  const premiumAccount = await findOrCreateAccount(database, PREMIUM_LOGIN);
  const now = new Date();
  await upsertSubscription(database, premiumAccount.id, 'appStore', {
    subscriptionId: 'premium-test-login',
    productId: 'moonwake.premium.yearly',
    isTrial: false,
    purchasedAt: now,
    reportedAt: now,
    expiresAt: addYears(now, 1),
  });
}
