import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

import {
  describeBinaryResponse,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from './responses.ts';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '../src/auth/authSchemas.ts';
import {
  catalogQuerySchema,
  catalogSchema,
  trackParametersSchema,
  transcriptSchema,
} from '../src/catalog/catalogSchemas.ts';
import { healthSchema } from '../src/health/healthRoutes.ts';
import type { ErrorCode } from '../src/http/apiError.ts';
import { MEDIA_ENDPOINTS, type MediaRole } from '../src/media/mediaFiles.ts';
import { entitlementSchema, purchaseRequestSchema } from '../src/purchases/purchaseSchemas.ts';

const BEARER_SECURITY = [{ bearerToken: [] }];
const OPTIONAL_BEARER_SECURITY = [{}, ...BEARER_SECURITY];
const BODY_ERROR_CODES: ErrorCode[] = ['invalidRequest', 'payloadTooLarge'];
const FILE_ERROR_CODES: ErrorCode[] = ['notFound', 'preconditionFailed', 'rangeNotSatisfiable'];
const NOT_MODIFIED_RESPONSE = { description: 'If-None-Match matches the current ETag.' };

function describeMediaOperation(role: MediaRole, response: ResponseConfig): RouteConfig {
  const { pathSegment, isPublic } = MEDIA_ENDPOINTS[role];
  const accessErrorCodes: ErrorCode[] = isPublic ? [] : ['unauthorized', 'premiumRequired'];
  return {
    method: 'get',
    path: `/tracks/{id}/${pathSegment}`,
    operationId: `getTrack${upperFirst(pathSegment)}`,
    summary: `Get a track's ${role}`,
    security: isPublic ? undefined : OPTIONAL_BEARER_SECURITY,
    request: {
      params: trackParametersSchema,
      query: z.object({ v: z.string().optional().describe('Content version, from the catalog.') }),
    },
    responses: {
      200: response,
      206: { ...response, description: 'The requested byte range.' },
      304: NOT_MODIFIED_RESPONSE,
      ...describeErrors('invalidRequest', ...accessErrorCodes, ...FILE_ERROR_CODES),
    },
  };
}

export const OPERATIONS: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'Send a sign-in code by email',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'The code was sent.' },
      ...describeErrors(...BODY_ERROR_CODES, 'rateLimited', 'emailUnavailable'),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session',
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: {
      200: describeJsonResponse('The new session.', sessionSchema),
      ...describeErrors(
        ...BODY_ERROR_CODES,
        'wrongCode',
        'expiredCode',
        'tooManyAttempts',
        'rateLimited',
      ),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the bearer token',
    security: BEARER_SECURITY,
    responses: { 204: { description: 'The token is no longer valid.' }, ...describeErrors() },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account and all its sessions',
    security: BEARER_SECURITY,
    responses: {
      204: { description: 'The account was deleted.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'get',
    path: '/entitlement',
    operationId: 'getEntitlement',
    summary: "Get the account's premium entitlement",
    security: BEARER_SECURITY,
    responses: {
      200: describeJsonResponse('The current entitlement.', entitlementSchema),
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'post',
    path: '/purchases',
    operationId: 'submitPurchase',
    summary: 'Verify a purchase with its store and bind it to the account',
    security: BEARER_SECURITY,
    request: { body: describeJsonBody(purchaseRequestSchema) },
    responses: {
      200: describeJsonResponse('The entitlement after the purchase.', entitlementSchema),
      ...describeErrors(
        ...BODY_ERROR_CODES,
        'unauthorized',
        'purchaseOwnedByAnotherAccount',
        'invalidPurchase',
        'purchasePending',
        'storeNotConfigured',
        'storeUnavailable',
      ),
    },
  },
  {
    method: 'get',
    path: '/tracks',
    operationId: 'listTracks',
    summary: 'List and search the catalog',
    request: { query: catalogQuerySchema },
    responses: {
      200: describeJsonResponse('The matching tracks.', catalogSchema),
      304: NOT_MODIFIED_RESPONSE,
      ...describeErrors('invalidRequest'),
    },
  },
  describeMediaOperation('audio', describeBinaryResponse('The audio file.', 'audio/*')),
  describeMediaOperation('preview', describeBinaryResponse('A 10-second excerpt.', 'audio/*')),
  describeMediaOperation('cover', describeBinaryResponse('The cover image.', 'image/*')),
  describeMediaOperation('transcript', describeJsonResponse('Timed sentences.', transcriptSchema)),
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the server and its database',
    responses: { 200: describeJsonResponse('Both respond.', healthSchema), ...describeErrors() },
  },
];
