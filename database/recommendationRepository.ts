import type { Recommendation } from '@/types/coaching';
import type { LocalDate } from '@/types/time';

import type { Database } from './database';
import { upsertRows, type Table } from './table';

const RECOMMENDATIONS: Table<Recommendation> = {
  name: 'recommendations',
  keyColumns: ['id'],
  columns: ['id', 'date', 'type', 'text', 'dismissed'],
};

export interface RecommendationRepository {
  save(recommendation: Recommendation): Promise<void>;
  listIdsDismissedSince(firstDate: LocalDate): Promise<string[]>;
  clearDismissals(): Promise<void>;
}

export function createRecommendationRepository(database: Database): RecommendationRepository {
  return {
    save: (recommendation) => upsertRows(database, RECOMMENDATIONS, [recommendation]),
    async listIdsDismissedSince(firstDate) {
      const sql = 'SELECT id FROM recommendations WHERE dismissed AND date >= ?';
      const rows = await database.query<Pick<Recommendation, 'id'>>(sql, [firstDate]);
      return rows.map(({ id }) => id);
    },
    async clearDismissals() {
      await database.query('UPDATE recommendations SET dismissed = false');
    },
  };
}
