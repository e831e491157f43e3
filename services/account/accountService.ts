import type { AccountStore } from '@/stores/accountStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { PlatformServices } from '@/types/platform';

import { buildAuthorizationHeaders, revokeToken } from './apiToken';
import type { ApiCall, ApiClient, ApiFailure, ApiResult } from '../api/apiClient';

const UNAUTHORIZED: ApiFailure = { isOk: false, code: 'unauthorized' };

interface Dependencies extends Pick<PlatformServices, 'logger' | 'secretStore'> {
  api: ApiClient;
  accountStore: AccountStore;
  localeStore: LocaleStore;
}

export interface AccountService {
  store: AccountStore;
  /** Empty while signed out. */
  getAuthorizationHeaders(): Record<string, string>;
  /**
   * `api.send` with the token, which is forgotten after a 401. The result is also `unauthorized`
   * while signed out, and if the token changed before the response arrived.
   */
  sendAuthorized<Data>(call: ApiCall<Data>): Promise<ApiResult<Data>>;
  requestCode(email: string): Promise<ApiResult<unknown>>;
  verifyCode(email: string, code: string): Promise<ApiResult<unknown>>;
  /** Call when the server answers 401. The cached entitlement stays until it expires. */
  forgetToken(): Promise<void>;
  /** Also clears the cached entitlement. Takes effect at once, with or without a network. */
  signOut(): Promise<void>;
  /** Signs out once the server has deleted the account. The store subscription is unaffected. */
  deleteAccount(): Promise<ApiResult<unknown>>;
}

export async function createAccountService(dependencies: Dependencies): Promise<AccountService> {
  const { secretStore, api, accountStore, localeStore } = dependencies;
  const storedAccount = accountStore.getState().account;
  // iOS keeps the keychain after an uninstall, so a token counts only together with its account.
  let token = storedAccount && (await secretStore.get('apiToken'));
  // A backup restores the account to another phone without its token.
  if (storedAccount && !token) accountStore.setState({ account: null });

  async function forgetToken(): Promise<void> {
    token = null;
    accountStore.setState({ account: null });
    await secretStore.delete('apiToken');
  }

  function clearAccount(): Promise<void> {
    accountStore.setState({ account: null, entitlement: null });
    return forgetToken();
  }

  async function sendAuthorized<Data>(call: ApiCall<Data>): Promise<ApiResult<Data>> {
    const requestToken = token;
    if (requestToken === null) return UNAUTHORIZED;
    const result = await api.send(call, buildAuthorizationHeaders(requestToken));
    if (token !== requestToken) return UNAUTHORIZED;
    if (!result.isOk && result.code === 'unauthorized') await forgetToken();
    return result;
  }

  return {
    store: accountStore,
    getAuthorizationHeaders: () => buildAuthorizationHeaders(token),
    sendAuthorized,
    forgetToken,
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
    async signOut() {
      const previousToken = token;
      await clearAccount();
      await revokeToken(dependencies, previousToken);
    },
    async deleteAccount() {
      const result = await sendAuthorized((client) => client.DELETE('/account'));
      if (result.isOk) await clearAccount();
      return result;
    },
  };
}
