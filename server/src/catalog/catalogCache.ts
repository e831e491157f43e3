import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { getCatalogRevision, listTracks } from './catalogQueries.ts';
import type { Catalog, CatalogQuery } from './catalogSchemas.ts';
import type { Queryable } from '../database/database.ts';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 500;

interface EncodedCatalog {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

interface CatalogCache {
  getCatalog(query: CatalogQuery): Promise<EncodedCatalog>;
}

async function encodeCatalog(catalog: Catalog): Promise<EncodedCatalog> {
  const body = Buffer.from(JSON.stringify(catalog));
  return {
    body,
    gzipBody: await promisify(gzip)(body),
    // Weak, because both encodings share it.
    etag: `W/"${createHash('sha256').update(body).digest('base64url')}"`,
  };
}

/** Serializes and compresses a response once per catalog revision, also for concurrent requests. */
export function createCatalogCache(database: Queryable): CatalogCache {
  const cache = new LRUCache<string, EncodedCatalog, CatalogQuery>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body, gzipBody }) => body.length + gzipBody.length,
    // A request still needs its response when the entry is evicted while it loads.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context }) =>
      encodeCatalog({ tracks: await listTracks(database, context) }),
  });
  return {
    async getCatalog(query) {
      const key = JSON.stringify([await getCatalogRevision(database), query]);
      return cache.forceFetch(key, { context: query });
    },
  };
}
