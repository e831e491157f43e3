import { Router } from 'express';

import { deleteAccount } from './accountQueries.ts';
import { codeRequestSchema, verifyRequestSchema } from './authSchemas.ts';
import { type Mailer, RecipientRejectedError } from './mailer.ts';
import { createRateLimiter, getClientAddress, type SignInRateLimits } from './rateLimits.ts';
import { authenticateRequest, revokeSession } from './sessions.ts';
import { createSignInCodes } from './signInCodes.ts';
import { renderSignInEmail } from './signInEmail.ts';
import type { Database } from '../database/database.ts';
import { parseRequest } from '../http/parseRequest.ts';

export interface AuthDependencies {
  database: Database;
  mailer: Mailer;
  signInCodeSecret: string;
  rateLimits: SignInRateLimits;
}

export function createAuthRoutes(dependencies: AuthDependencies): Router {
  const { database, mailer, signInCodeSecret, rateLimits } = dependencies;
  const signInCodes = createSignInCodes(database, signInCodeSecret);
  const emailLimiter = createRateLimiter(database, rateLimits, 'codesPerEmail');
  const addressLimiter = createRateLimiter(database, rateLimits, 'codesPerAddress');
  const verificationLimiter = createRateLimiter(database, rateLimits, 'verificationsPerAddress');
  const router = Router();

  // This route never reads accounts, so neither its reply nor its timing reveals one.
  router.post('/auth/code', async (request, response) => {
    const { email, language } = parseRequest(codeRequestSchema, request.body);
    const clientAddress = getClientAddress(request);
    await addressLimiter.countRequest(clientAddress);
    await emailLimiter.countRequest(email);
    await signInCodes.issueCode(email, async (code) => {
      try {
        await mailer.sendEmail(email, renderSignInEmail(code, language));
      } catch (error) {
        await emailLimiter.refundRequest(email);
        // The client chooses the recipient, so rejections must stay limited.
        const isOutage = !(error instanceof RecipientRejectedError);
        if (isOutage) await addressLimiter.refundRequest(clientAddress);
        throw error;
      }
    });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body);
    await verificationLimiter.countRequest(getClientAddress(request));
    response.json(await signInCodes.redeemCode(email, code));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await revokeSession(database, request);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(database, await authenticateRequest(database, request));
    response.status(204).end();
  });

  return router;
}
