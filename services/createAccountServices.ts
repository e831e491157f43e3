import { createAccountStore } from '@/stores/accountStore';

import { createAccountService, type AccountService } from './account/accountService';
import { createEntitlementService, type EntitlementService } from './account/entitlementService';
import type { CoreServices } from './createCoreServices';

export interface AccountServices {
  account: AccountService;
  entitlement: EntitlementService;
}

export async function createAccountServices(core: CoreServices): Promise<AccountServices> {
  const { platform, api, locale, onDispose } = core;
  const accountStore = await createAccountStore(platform);
  const account = await createAccountService({
    ...platform,
    api,
    accountStore,
    localeStore: locale.store,
  });
  const entitlement = createEntitlementService({ ...platform, api, account });
  onDispose(entitlement.dispose);
  return { account, entitlement };
}
