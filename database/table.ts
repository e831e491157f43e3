import type { SqlConnection } from '@/types/platform/storage';

export interface Table<Row> {
  name: string;
  keyColumns: (keyof Row & string)[];
  /** Every column, including `keyColumns`. */
  columns: (keyof Row & string)[];
}

/**
 * Inserts or updates any number of rows in one statement, by binding them as a JSON array.
 * Booleans are stored as 0 or 1, and objects and arrays as JSON text.
 */
export async function upsertRows<Row>(
  connection: Pick<SqlConnection, 'query'>,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name, keyColumns, columns } = table;
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await connection.query(
    `INSERT INTO ${name} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
     ON CONFLICT (${keyColumns.join()})
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows)],
  );
}

export function buildSelect<Row>(table: Table<Row>): string {
  return `SELECT ${table.columns.join()} FROM ${table.name}`;
}
