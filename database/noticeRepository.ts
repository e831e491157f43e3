import type { Notice } from '@/types/sleep';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const NOTICES: Table<Notice> = {
  name: 'notices',
  keyColumns: ['type'],
  columns: ['type', 'sessionId'],
};

export interface NoticeRepository {
  list(): Promise<Notice[]>;
  /** Replaces an earlier notice of the same type. */
  save(notices: Notice[]): Promise<void>;
  delete(type: Notice['type']): Promise<void>;
}

export function createNoticeRepository(database: Database): NoticeRepository {
  return {
    list: () => database.query<Notice>(`${buildSelect(NOTICES)} ORDER BY type`),
    save: (notices) => upsertRows(database, NOTICES, notices),
    async delete(type) {
      await database.query('DELETE FROM notices WHERE type = ?', [type]);
    },
  };
}
