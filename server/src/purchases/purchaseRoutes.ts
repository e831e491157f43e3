import { Router } from 'express';

import { purchaseRequestSchema } from './purchaseSchemas.ts';
import { type PurchaseDependencies, submitPurchase } from './submitPurchase.ts';
import { getEntitlement } from './subscriptionQueries.ts';
import { authenticateRequest } from '../auth/sessions.ts';
import { parseRequest } from '../http/parseRequest.ts';

export function createPurchaseRoutes(dependencies: PurchaseDependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/entitlement', async (request, response) => {
    const accountId = await authenticateRequest(database, request);
    response.json(await getEntitlement(database, accountId));
  });

  router.post('/purchases', async (request, response) => {
    const accountId = await authenticateRequest(database, request);
    const purchaseRequest = parseRequest(purchaseRequestSchema, request.body);
    await submitPurchase(dependencies, accountId, purchaseRequest);
    response.json(await getEntitlement(database, accountId));
  });

  return router;
}
