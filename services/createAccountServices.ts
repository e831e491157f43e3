import { createAccountStore } from '@/stores/accountStore';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createTrialReminderStore } from '@/stores/trialReminderStore';

import { createAccountService, type AccountService } from './account/accountService';
import { createEntitlementService, type EntitlementService } from './account/entitlementService';
import { createPurchaseQueue } from './account/purchaseQueue';
import { startPurchaseSync } from './account/purchaseSync';
import { createSubscriptionService, type SubscriptionService } from './account/subscriptionService';
import { createTrialReminder } from './account/trialReminder';
import type { CoreServices } from './createCoreServices';

export interface AccountServices {
  account: AccountService;
  entitlement: EntitlementService;
  subscription: SubscriptionService;
}

export async function createAccountServices(core: CoreServices): Promise<AccountServices> {
  const { platform, api, connectivityStore, locale, onDispose } = core;
  const dependencies = {
    ...platform,
    api,
    connectivityStore,
    accountStore: await createAccountStore(platform),
    localeStore: locale.store,
    purchaseStore: await createPurchaseStore(platform),
    trialReminderStore: await createTrialReminderStore(platform),
  };

  const account = await createAccountService(dependencies);
  const entitlement = createEntitlementService({ ...dependencies, account });
  const purchaseQueue = createPurchaseQueue({ ...dependencies, entitlement });
  const trialReminder = createTrialReminder(dependencies);
  const subscription = createSubscriptionService({ ...dependencies, purchaseQueue, trialReminder });

  onDispose(entitlement.dispose);
  onDispose(purchaseQueue.dispose);
  onDispose(trialReminder.dispose);
  onDispose(api.dispose);
  onDispose(startPurchaseSync({ ...dependencies, entitlement, purchaseQueue, subscription }));

  return { account, entitlement, subscription };
}
