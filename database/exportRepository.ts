import type { DateRange } from '@/types/time';

import type { Database } from './database';

export interface ExportRepository {
  /** The dates of the first and last finished session. Null when there is none. */
  findHistoryRange(): Promise<DateRange | null>;
}

export function createExportRepository(database: Database): ExportRepository {
  return {
    async findHistoryRange() {
      // Separate subqueries let SQLite read only the two ends of the index.
      const rows = await database.query<DateRange>(
        `SELECT (SELECT min(sleepDate) FROM sessions WHERE state = 'finished') AS firstDate,
                (SELECT max(sleepDate) FROM sessions WHERE state = 'finished') AS lastDate
         WHERE firstDate IS NOT NULL`,
      );
      return rows.at(0) ?? null;
    },
  };
}
