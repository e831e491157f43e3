import type { PlatformServices } from '@/types/platform';
import type { StoreApi } from 'zustand';

import type { PhoneConditions } from './phoneConditions';

type Network = Pick<PlatformServices, 'connectivity' | 'sendRequest'>;

/** Passes requests to `sendRequest` while the simulated phone is online. */
export function createFakeNetwork(
  conditions: StoreApi<PhoneConditions>,
  sendRequest: Network['sendRequest'],
): Network {
  return {
    connectivity: {
      subscribe(listener) {
        listener(conditions.getState().isOnline);
        return conditions.subscribe(({ isOnline }, previous) => {
          if (isOnline !== previous.isOnline) listener(isOnline);
        });
      },
    },
    async sendRequest(request) {
      if (!conditions.getState().isOnline) throw new TypeError('The simulated phone is offline.');
      return sendRequest(request);
    },
  };
}
