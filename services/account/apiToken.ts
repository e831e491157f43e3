import type { Logger } from '@/types/platform/system';

import type { ApiClient } from '../api/apiClient';

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Never rejects and is not retried: after a failure, `token` stays valid until it expires. */
export async function revokeToken(
  { api, logger }: { api: ApiClient; logger: Logger },
  token: string | null,
): Promise<void> {
  if (token === null) return;
  const headers = buildAuthorizationHeaders(token);
  const result = await api.send((client) => client.POST('/auth/sign-out'), headers);
  if (!result.isOk) logger.logError(`Revoking the token failed: ${result.code}.`, result.cause);
}
