import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/types/api.generated';
import type { PlatformServices } from '@/types/platform';

export const REQUEST_TIMEOUT_MS = 10_000;

type ApiError = components['schemas']['ApiError'];

export interface ApiFailure {
  isOk: false;
  /** `unreachable` covers no network, a timeout, and a reply that did not come from the API. */
  code: ApiError['code'] | 'notModified' | 'unreachable';
  retryAfterSec?: number;
  cause?: unknown;
}

export type ApiResult<Data> = { isOk: true; data: Data; headers: Headers } | ApiFailure;

export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: ApiError; response: Response }>;

export interface ApiClient {
  /** Never rejects. Example: `api.send((client) => client.GET('/tracks'))`. */
  send<Data>(call: ApiCall<Data>, headers?: Record<string, string>): Promise<ApiResult<Data>>;
  /** The absolute form of one of the catalog's root-relative URLs. */
  resolveUrl(path: string): string;
  /** Requests in progress, and all later ones, end as `unreachable`. */
  dispose(): void;
}

const UNREACHABLE: ApiFailure = { isOk: false, code: 'unreachable' };

function describeFailure(response: Response, error: ApiError | undefined): ApiFailure {
  if (response.status === 304) return { isOk: false, code: 'notModified' };
  const retryAfterSec = Number(response.headers.get('Retry-After')) || undefined;
  return { isOk: false, code: error?.code ?? 'unreachable', retryAfterSec, cause: error };
}

export function createApiClient({
  configuration,
  sendRequest,
}: Pick<PlatformServices, 'configuration' | 'sendRequest'>): ApiClient {
  const activeControllers = new Set<AbortController>();
  let isDisposed = false;

  async function send<Data>(
    call: ApiCall<Data>,
    headers?: Record<string, string>,
  ): Promise<ApiResult<Data>> {
    if (isDisposed) return UNREACHABLE;
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    activeControllers.add(controller);
    const client = createClient<paths>({
      baseUrl: configuration.apiUrl,
      fetch: sendRequest,
      headers,
      signal: controller.signal,
    });
    try {
      const { data, error, response } = await call(client);
      if (isDisposed) return UNREACHABLE;
      if (!response.ok) return describeFailure(response, error);
      return { isOk: true, data: data as Data, headers: response.headers };
    } catch (cause) {
      return { ...UNREACHABLE, cause };
    } finally {
      clearTimeout(timeout);
      activeControllers.delete(controller);
    }
  }

  return {
    send,
    resolveUrl: (path) => `${configuration.apiUrl}${path}`,
    dispose() {
      isDisposed = true;
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
