import assert from 'node:assert';

import type { Account } from './authSchemas.ts';
import type { Queryable } from '../database/database.ts';

export async function findOrCreateAccount(database: Queryable, email: string): Promise<Account> {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await database.query<Account>(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email],
  );
  assert(rows[0]);
  return rows[0];
}

export async function deleteAccount(database: Queryable, accountId: string): Promise<void> {
  await database.query(
    `WITH deleted_account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
     DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_account)`,
    [accountId],
  );
}
