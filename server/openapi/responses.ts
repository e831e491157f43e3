import type { ResponseConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import { groupBy, mapValues } from 'es-toolkit';
import type { z } from 'zod';

import { errorBodySchema, type ErrorCode, STATUS_BY_ERROR_CODE } from '../src/http/apiError.ts';

const COMMON_ERROR_CODES: ErrorCode[] = ['internalError', 'serviceUnavailable'];
const RATE_LIMIT_HEADERS: ResponseConfig['headers'] = {
  'Retry-After': { description: 'Seconds until the limit resets.', schema: { type: 'integer' } },
};

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describeBinaryResponse(description: string, mediaType: string): ResponseConfig {
  return {
    description,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

export function describeErrors(...codes: ErrorCode[]): Record<number, ResponseConfig> {
  const codesByStatus = groupBy(
    [...codes, ...COMMON_ERROR_CODES],
    (code) => STATUS_BY_ERROR_CODE[code],
  );
  return mapValues(codesByStatus, (statusCodes) => ({
    ...describeJsonResponse(statusCodes.join(', '), errorBodySchema),
    headers: statusCodes.includes('rateLimited') ? RATE_LIMIT_HEADERS : undefined,
  }));
}
