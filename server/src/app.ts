import express, { type Express, json, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

import { type AuthDependencies, createAuthRoutes } from './auth/authRoutes.ts';
import { createCatalogRoutes } from './catalog/catalogRoutes.ts';
import { createHealthRoutes } from './health/healthRoutes.ts';
import { ApiError } from './http/apiError.ts';
import { handleError } from './http/handleError.ts';
import { createMediaRoutes, type MediaDependencies } from './media/mediaRoutes.ts';
import { createPurchaseRoutes } from './purchases/purchaseRoutes.ts';
import type { PurchaseDependencies } from './purchases/submitPurchase.ts';

const MAX_BODY_BYTES = 32 * 1024;

export interface AppDependencies extends AuthDependencies, PurchaseDependencies, MediaDependencies {
  logger: Logger;
  trustedProxyCount?: number;
  resourcePolicy?: 'same-origin' | 'cross-origin';
}

/** Logs no header, query or body, so no token, code or search term. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}

export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, trustedProxyCount = 0, resourcePolicy = 'same-origin' } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.use(createRequestLogger(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: resourcePolicy } }));
  app.use(json({ limit: MAX_BODY_BYTES }));

  // Cacheable routes set their own ETag and Cache-Control.
  app.disable('etag');
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createMediaRoutes(dependencies));
  app.use(createCatalogRoutes(database));
  app.use(createAuthRoutes(dependencies));
  app.use(createPurchaseRoutes(dependencies));
  app.use(createHealthRoutes(database));
  app.use((request) => {
    throw new ApiError('notFound', `No route for ${request.method} ${request.path}.`);
  });
  app.use(handleError);
  return app;
}
