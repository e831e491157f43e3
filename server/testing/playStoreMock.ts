import express, { Router } from 'express';

import { LOOPBACK_ADDRESS } from './testServer.ts';
import { startHttpServer } from '../src/http/httpServer.ts';
import { createPlayStoreVerifier } from '../src/purchases/playStoreVerifier.ts';
import type { PurchaseVerifier } from '../src/purchases/purchaseVerifier.ts';

const AUTHORIZATION = 'Bearer access-token';

interface PlayStoreMock {
  /** The production verifier, pointed at this mock. */
  verifier: PurchaseVerifier;
  /** A SubscriptionPurchaseV2 resource or an error status, by purchase token. */
  responses: Map<string, object | number>;
  /** `<product id>/<purchase token>` of each acknowledgement. */
  acknowledgements: string[];
  close(): Promise<void>;
}

export function buildPlaySubscription(overrides: object = {}): object {
  return {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: '2029-12-31T00:00:00Z',
    lineItems: [{ productId: 'moonwake.premium.monthly', expiryTime: '2030-01-31T00:00:00Z' }],
    ...overrides,
  };
}

export async function startPlayStoreMock(): Promise<PlayStoreMock> {
  const responses: PlayStoreMock['responses'] = new Map();
  const acknowledgements: string[] = [];
  const router = Router();
  router.use((request, response, next) =>
    request.headers.authorization === AUTHORIZATION ? next() : response.sendStatus(401),
  );
  router.get('/subscriptionsv2/tokens/:token', (request, response) => {
    const result = responses.get(request.params.token) ?? 400;
    return typeof result === 'number' ? response.sendStatus(result) : response.json(result);
  });
  router.post<{ productId: string; token: string }>(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({ params }, response) => {
      acknowledgements.push(`${params.productId}/${params.token}`);
      response.sendStatus(204);
    },
  );
  const app = express().use('/androidpublisher/v3/applications/app.moonwake/purchases', router);
  const { port, close } = await startHttpServer(app, LOOPBACK_ADDRESS);
  const verifier = createPlayStoreVerifier({
    apiUrl: `http://127.0.0.1:${port}`,
    getAuthorizationHeaders: async () => new Headers({ Authorization: AUTHORIZATION }),
  });
  return { verifier, responses, acknowledgements, close };
}
