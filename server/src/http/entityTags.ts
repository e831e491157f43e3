import type { Request } from 'express';
import isFresh from 'fresh';

/**
 * `request.fresh` is false under "Cache-Control: no-cache", which fetch() adds by itself to every
 * request that sets If-None-Match.
 */
export function hasCurrentEtag(request: Request, etag: string): boolean {
  return isFresh({ 'if-none-match': request.headers['if-none-match'] }, { etag });
}
