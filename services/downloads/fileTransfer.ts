import type { TrackRefusal, TransferOutcome } from '@/types/media';
import type { PlatformServices } from '@/types/platform';
import type { DownloadRequest } from '@/types/platform/storage';

import type { AccountService } from '../account/accountService';
import type { EntitlementService } from '../account/entitlementService';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';

const HTTP_OK = 200;
const REFUSALS_BY_HTTP_STATUS: Partial<Record<number, TrackRefusal>> = {
  401: 'signInRequired',
  403: 'locked',
};

interface Dependencies extends Pick<PlatformServices, 'fileStore' | 'logger'> {
  api: ApiClient;
  account: AccountService;
  entitlement: EntitlementService;
}

interface TransferRequest extends Pick<DownloadRequest, 'destination' | 'signal'> {
  /** One of the catalog's root-relative URLs. */
  path: string;
  onProgress?(receivedBytes: number): void;
}

/** Fails after `REQUEST_TIMEOUT_MS` without a byte. Only `done` leaves a file at `destination`. */
export type TransferFile = (request: TransferRequest) => Promise<TransferOutcome>;

export function createFileTransfer(dependencies: Dependencies): TransferFile {
  const { fileStore, logger, api, account, entitlement } = dependencies;

  async function downloadWithStallTimeout(request: TransferRequest): Promise<{ status: number }> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let stallTimeout = setTimeout(abort, REQUEST_TIMEOUT_MS);
    request.signal.addEventListener('abort', abort);
    try {
      return await fileStore.download({
        url: api.resolveUrl(request.path),
        headers: account.getAuthorizationHeaders(),
        destination: request.destination,
        signal: controller.signal,
        onProgress(receivedBytes) {
          clearTimeout(stallTimeout);
          stallTimeout = setTimeout(abort, REQUEST_TIMEOUT_MS);
          request.onProgress?.(receivedBytes);
        },
      });
    } finally {
      clearTimeout(stallTimeout);
      request.signal.removeEventListener('abort', abort);
    }
  }

  return async (request) => {
    if (request.signal.aborted) return 'cancelled';
    try {
      const { status } = await downloadWithStallTimeout(request);
      if (status === HTTP_OK) return 'done';
      const refusal = REFUSALS_BY_HTTP_STATUS[status];
      if (!refusal) throw new Error(`The server answered with HTTP status ${status}.`);
      // The cached entitlement allowed this request, so it is stale.
      if (refusal === 'locked') await entitlement.refreshEntitlement();
      return refusal;
    } catch (error) {
      await fileStore.delete(request.destination);
      if (request.signal.aborted) return 'cancelled';
      logger.logError(`Downloading "${request.path}" failed.`, error);
      return 'failed';
    }
  };
}
