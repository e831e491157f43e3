import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { findOrCreateAccount } from './accountQueries.ts';
import { CODE_LENGTH, type Session } from './authSchemas.ts';
import { createSession } from './sessions.ts';
import {
  deleteCode,
  findCodeForUpdate,
  incrementAttemptCount,
  replaceCode,
} from './signInCodeQueries.ts';
import type { Database, Queryable } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const REJECTION_MESSAGES = {
  wrongCode: 'code does not match the latest code sent to email.',
  expiredCode: 'email has no active code: it expired, was used or was never requested.',
  tooManyAttempts: `The code is locked after ${MAX_ATTEMPT_COUNT} failed attempts.`,
};
type Rejection = keyof typeof REJECTION_MESSAGES;

interface SignInCodes {
  /** The new code replaces the previous one only if `sendCode` succeeds. */
  issueCode(email: string, sendCode: (code: string) => Promise<void>): Promise<void>;
  /** Creates the account on its first sign-in. */
  redeemCode(email: string, code: string): Promise<Session>;
}

async function consumeAttempt(
  transaction: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<Rejection | null> {
  const storedCode = await findCodeForUpdate(transaction, email);
  if (!storedCode || storedCode.expires_at <= new Date()) return 'expiredCode';
  if (storedCode.attempt_count >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';
  if (timingSafeEqual(storedCode.code_hash, codeHash)) {
    await deleteCode(transaction, email);
    return null;
  }
  await incrementAttemptCount(transaction, email);
  return storedCode.attempt_count + 1 < MAX_ATTEMPT_COUNT ? 'wrongCode' : 'tooManyAttempts';
}

export function createSignInCodes(database: Database, secret: string): SignInCodes {
  // An unkeyed hash of six digits could be reversed from a database dump by enumeration.
  const hashCode = (email: string, code: string): Buffer =>
    createHmac('sha256', secret).update(`${email}:${code}`).digest();

  return {
    async issueCode(email, sendCode) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await sendCode(code);
      const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES);
      await replaceCode(database, { email, hash: hashCode(email, code), expiresAt });
    },

    async redeemCode(email, code) {
      const result = await database.runTransaction(async (transaction) => {
        const rejection = await consumeAttempt(transaction, email, hashCode(email, code));
        // Throwing here would roll back the attempt count.
        if (rejection) return new ApiError(rejection, REJECTION_MESSAGES[rejection]);
        const account = await findOrCreateAccount(transaction, email);
        return { token: await createSession(transaction, account.id), account };
      });
      if (result instanceof ApiError) throw result;
      return result;
    },
  };
}
