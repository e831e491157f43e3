import { Router } from 'express';
import { z } from 'zod';

import type { SmtpInbox } from './smtpInbox.ts';
import { emailSchema } from '../src/auth/authSchemas.ts';
import { authenticateRequest } from '../src/auth/sessions.ts';
import type { Queryable } from '../src/database/database.ts';
import { ApiError } from '../src/http/apiError.ts';
import { handleError } from '../src/http/handleError.ts';
import { parseRequest } from '../src/http/parseRequest.ts';
import { getEntitlement } from '../src/purchases/subscriptionQueries.ts';

const inboxQuerySchema = z.object({ email: emailSchema });

interface DevRouteDependencies {
  database: Queryable;
  inbox: SmtpInbox;
  isCatalogReady(): boolean;
}

export function createDevRoutes({ database, inbox, isCatalogReady }: DevRouteDependencies): Router {
  const router = Router();

  router.get('/inbox', (request, response) => {
    const { email } = parseRequest(inboxQuerySchema, request.query);
    const message = inbox.getLatestMessage(email);
    if (!message) throw new ApiError('notFound', `No message for email "${email}".`);
    response.json({ code: message.code });
  });

  router.post('/expire-purchases', async (request, response) => {
    const accountId = await authenticateRequest(database, request);
    await database.query(
      `UPDATE subscriptions SET expires_at = least(expires_at, $2), reported_at = $2
       WHERE account_id = $1`,
      [accountId, new Date()],
    );
    response.json(await getEntitlement(database, accountId));
  });

  router.get('/ready', (_request, response) => {
    if (!isCatalogReady()) {
      throw new ApiError('serviceUnavailable', 'The content pack is not imported yet.');
    }
    response.json({ status: 'ok' });
  });

  return router.use(handleError);
}
