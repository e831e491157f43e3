import type { Queryable } from '../database/database.ts';

interface SignInCodeRow {
  code_hash: Buffer;
  attempt_count: number;
  expires_at: Date;
}

export async function replaceCode(
  database: Queryable,
  code: { email: string; hash: Buffer; expiresAt: Date },
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [code.email, code.hash, code.expiresAt],
  );
}

/** The row lock serializes concurrent attempts on one code. */
export async function findCodeForUpdate(
  transaction: Queryable,
  email: string,
): Promise<SignInCodeRow | undefined> {
  const { rows } = await transaction.query<SignInCodeRow>(
    'SELECT code_hash, attempt_count, expires_at FROM sign_in_codes WHERE email = $1 FOR UPDATE',
    [email],
  );
  return rows[0];
}

export async function incrementAttemptCount(database: Queryable, email: string): Promise<void> {
  await database.query(
    'UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1',
    [email],
  );
}

export async function deleteCode(database: Queryable, email: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}
