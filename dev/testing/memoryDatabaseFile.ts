import type { DatabaseFile, SqlValue } from '@/types/platform/storage';
import initSqlJs, { type Database } from 'sql.js';

function queryRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. Its contents survive `close`, as a file's would. */
export function createMemoryDatabaseFile(): DatabaseFile {
  let storedDatabase: Database | null = null;
  return {
    async open() {
      const sqlite = await initSqlJs();
      const database = (storedDatabase ??= new sqlite.Database());
      // By default, sql.js emulates a journal file and file locks for every commit.
      database.exec('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
      return {
        executeScript: async (sql) => void database.exec(sql),
        query: async (sql, parameters = []) => queryRows(database, sql, parameters),
        close: async () => {},
      };
    },
    async delete() {
      storedDatabase?.close();
      storedDatabase = null;
    },
  };
}
