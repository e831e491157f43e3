import { type RequestHandler, Router } from 'express';

import {
  getContentVersion,
  getFileExtension,
  MEDIA_ENDPOINTS,
  MEDIA_ROLES,
  type MediaRole,
} from './mediaFiles.ts';
import { findMediaAccess, type MediaAccessRow } from './mediaQueries.ts';
import { createUnauthorizedError, getBearerTokenHash } from '../auth/sessions.ts';
import { trackParametersSchema } from '../catalog/catalogSchemas.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { hasCurrentEtag } from '../http/entityTags.ts';
import { parseRequest } from '../http/parseRequest.ts';

export interface MediaDependencies {
  database: Database;
  mediaDirectory: string;
}

function assertEntitlement(access: MediaAccessRow): void {
  if (!access.is_authenticated) throw createUnauthorizedError();
  if (!access.is_entitled) {
    throw new ApiError('premiumRequired', 'The track requires an active premium entitlement.');
  }
}

function getCacheControl(isRestricted: boolean, isCurrentVersion: boolean): string {
  // Revalidation repeats the entitlement check.
  if (isRestricted) return 'private, no-cache';
  return isCurrentVersion ? 'public, max-age=31536000, immutable' : 'public, no-cache';
}

function createMediaHandler(
  { database, mediaDirectory }: MediaDependencies,
  role: MediaRole,
): RequestHandler {
  return async (request, response) => {
    const { id } = parseRequest(trackParametersSchema, request.params);
    const access = await findMediaAccess(database, id, role, getBearerTokenHash(request));
    if (!access?.file_name) throw new ApiError('notFound', `No ${role} for track id "${id}".`);
    const isRestricted = access.premium && !MEDIA_ENDPOINTS[role].isPublic;
    if (isRestricted) assertEntitlement(access);

    const version = getContentVersion(access.file_name);
    const etag = `"${version}"`;
    response.set({
      ETag: etag,
      'Cache-Control': getCacheControl(isRestricted, request.query.v === version),
    });
    if (hasCurrentEtag(request, etag)) {
      response.status(304).end();
      return;
    }
    // Express's default for this extension is the unregistered audio/x-flac.
    if (getFileExtension(access.file_name) === 'flac') response.type('audio/flac');
    response.sendFile(access.file_name, { root: mediaDirectory });
  };
}

export function createMediaRoutes(dependencies: MediaDependencies): Router {
  const router = Router();
  for (const role of MEDIA_ROLES) {
    const { pathSegment } = MEDIA_ENDPOINTS[role];
    router.get(`/tracks/:id/${pathSegment}`, createMediaHandler(dependencies, role));
  }
  return router;
}
