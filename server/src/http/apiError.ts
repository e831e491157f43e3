import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  wrongCode: 400,
  expiredCode: 400,
  tooManyAttempts: 400,
  unauthorized: 401,
  premiumRequired: 403,
  notFound: 404,
  purchaseOwnedByAnotherAccount: 409,
  preconditionFailed: 412,
  payloadTooLarge: 413,
  rangeNotSatisfiable: 416,
  invalidPurchase: 422,
  purchasePending: 422,
  rateLimited: 429,
  internalError: 500,
  storeNotConfigured: 501,
  storeUnavailable: 503,
  emailUnavailable: 503,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. Clients choose user-facing text by `code`.'),
  })
  .meta({ id: 'ApiError' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

interface ApiErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.headers = options.headers ?? {};
  }
}
