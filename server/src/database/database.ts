import pg from 'pg';

import { getErrorMessage } from '../errors.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
/** Undefined table, undefined column. */
const UNMIGRATED_SQLSTATE_PATTERN = /^(42P01|42703)$/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super(`PostgreSQL is unavailable at DATABASE_URL: ${getErrorMessage(cause)}`);
  }
}

export interface Queryable {
  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

export interface Database extends Queryable {
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface DatabaseOptions {
  url: string;
  poolSize?: number;
  queryTimeoutMs?: number;
  logger: { warn(message: string): void };
}

function throwUnavailableError(cause: unknown): never {
  throw new DatabaseUnavailableError(cause);
}

function throwQueryError(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throwUnavailableError(error);
  }
  if (UNMIGRATED_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throwUnavailableError(`${error.message}; run "npm run migrate"`);
  }
  throw error;
}

function createQueryable(connection: pg.Pool | pg.PoolClient): Queryable {
  return {
    query: (statement, values) => connection.query(statement, values).catch(throwQueryError),
  };
}

/** The pool discards a broken connection and reconnects on the next query. */
export function createDatabase({
  url,
  poolSize,
  queryTimeoutMs,
  logger,
}: DatabaseOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);

  return {
    ...createQueryable(pool),
    async runTransaction(callback) {
      const client = await pool.connect().catch(throwUnavailableError);
      const transaction = createQueryable(client);
      let isCommitted = false;
      client.on('error', logConnectionError);
      try {
        await transaction.query('BEGIN');
        const result = await callback(transaction);
        await transaction.query('COMMIT');
        isCommitted = true;
        return result;
      } finally {
        // Destroying the connection rolls back, also when it can no longer send ROLLBACK.
        client.release(!isCommitted);
        client.off('error', logConnectionError);
      }
    },
    close: () => pool.end(),
  };
}

/** Runs `callback` on a dedicated connection, for administrative statements. */
export async function runWithClient<Result>(
  url: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(throwUnavailableError);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Serializes transactions that use the same `key`, across all instances. */
export async function acquireTransactionLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
