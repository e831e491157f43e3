import type { NextFunction, Request, Response } from 'express';
import createHttpError from 'http-errors';

import { ApiError, type ErrorBody, type ErrorCode, STATUS_BY_ERROR_CODE } from './apiError.ts';
import { DatabaseUnavailableError } from '../database/database.ts';

const MIN_SERVER_ERROR_STATUS = 500;
const ERROR_CODE_BY_EXPRESS_STATUS: Record<number, ErrorCode> = {
  412: 'preconditionFailed',
  413: 'payloadTooLarge',
  416: 'rangeNotSatisfiable',
};
/** `sendFile` sets these before it evaluates the request's range and preconditions. */
const FILE_HEADERS = ['Content-Type', 'Content-Range', 'ETag'];

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('serviceUnavailable', 'The database is unavailable.', { cause: error });
  }
  if (error instanceof URIError) return new ApiError('invalidRequest', error.message);
  if (createHttpError.isHttpError(error) && error.expose) {
    const code = ERROR_CODE_BY_EXPRESS_STATUS[error.status] ?? 'invalidRequest';
    return new ApiError(code, error.message, { headers: error.headers });
  }
  return new ApiError('internalError', 'Unexpected server error.', { cause: error });
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ErrorBody>,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const apiError = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[apiError.code];
  // pino-http logs `err`. Client errors stay out of the log, because they can quote the body.
  if (status >= MIN_SERVER_ERROR_STATUS) response.err = apiError;
  FILE_HEADERS.forEach((name) => response.removeHeader(name));
  response
    .status(status)
    .set({ ...apiError.headers, 'Cache-Control': 'no-store' })
    .json({ code: apiError.code, message: apiError.message });
}
