import { createHash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import type { Request } from 'express';

import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';

const TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_DAYS = 90;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function getBearerTokenHash(request: Request): Buffer | null {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  return token ? hashToken(token) : null;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Queryable, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), accountId, addDays(new Date(), SESSION_IDLE_TIMEOUT_DAYS)],
  );
  return token;
}

/** Returns the caller's account id and restarts the session's idle timeout. */
export async function authenticateRequest(database: Queryable, request: Request): Promise<string> {
  const now = new Date();
  const { rows } = await database.query<{ account_id: string }>(
    `UPDATE sessions SET expires_at = $3 WHERE token_hash = $1 AND expires_at > $2
     RETURNING account_id`,
    [getBearerTokenHash(request), now, addDays(now, SESSION_IDLE_TIMEOUT_DAYS)],
  );
  if (!rows[0]) throw createUnauthorizedError();
  return rows[0].account_id;
}

export async function revokeSession(database: Queryable, request: Request): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [getBearerTokenHash(request)]);
}
