import { Router } from 'express';

import { createCatalogCache } from './catalogCache.ts';
import { catalogQuerySchema } from './catalogSchemas.ts';
import type { Queryable } from '../database/database.ts';
import { hasCurrentEtag } from '../http/entityTags.ts';
import { parseRequest } from '../http/parseRequest.ts';

export function createCatalogRoutes(database: Queryable): Router {
  const cache = createCatalogCache(database);

  return Router().get('/tracks', async (request, response) => {
    const query = parseRequest(catalogQuerySchema, request.query);
    const { body, gzipBody, etag } = await cache.getCatalog(query);
    response.vary('Accept-Encoding').set({ ETag: etag, 'Cache-Control': 'public, no-cache' });

    if (hasCurrentEtag(request, etag)) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.type('json').set('Content-Encoding', 'gzip').send(gzipBody);
    } else {
      response.type('json').send(body);
    }
  });
}
