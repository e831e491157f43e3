import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/types/platform/storage';

export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
