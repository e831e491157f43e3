import type { AccountStore } from '@/stores/accountStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { PlatformServices } from '@/types/platform';

import type { ApiClient, ApiResult } from '../api/apiClient';

interface Dependencies extends Pick<PlatformServices, 'secretStore'> {
  api: ApiClient;
  accountStore: AccountStore;
  localeStore: LocaleStore;
}

export interface AccountService {
  store: AccountStore;
  /** Empty while signed out. */
  getAuthorizationHeaders(): Record<string, string>;
  requestCode(email: string): Promise<ApiResult<unknown>>;
  verifyCode(email: string, code: string): Promise<ApiResult<unknown>>;
  /** Call when the server answers 401. The cached entitlement stays until it expires. */
  forgetToken(): Promise<void>;
}

export async function createAccountService(dependencies: Dependencies): Promise<AccountService> {
  const { secretStore, api, accountStore, localeStore } = dependencies;
  // iOS keeps the keychain after an uninstall, so a token counts only together with its account.
  let token = accountStore.getState().account && (await secretStore.get('apiToken'));

  return {
    store: accountStore,
    getAuthorizationHeaders: (): Record<string, string> =>
      token ? { Authorization: `Bearer ${token}` } : {},
    requestCode(email) {
      const { language } = localeStore.getState();
      return api.send((client) => client.POST('/auth/code', { body: { email, language } }));
    },
    async verifyCode(email, code) {
      const result = await api.send((client) =>
        client.POST('/auth/verify', { body: { email, code } }),
      );
      if (!result.isOk) return result;
      await secretStore.set('apiToken', result.data.token);
      token = result.data.token;
      accountStore.setState({ account: result.data.account });
      return result;
    },
    async forgetToken() {
      token = null;
      accountStore.setState({ account: null });
      await secretStore.delete('apiToken');
    },
  };
}
