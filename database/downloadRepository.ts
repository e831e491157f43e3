import type { CatalogTrack } from '@/types/media';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const DOWNLOADS: Table<{ trackId: string; track: CatalogTrack }> = {
  name: 'downloads',
  keyColumns: ['trackId'],
  columns: ['trackId', 'track'],
};

export interface DownloadRepository {
  list(): Promise<CatalogTrack[]>;
  save(track: CatalogTrack): Promise<void>;
  delete(trackId: string): Promise<void>;
}

export function createDownloadRepository(database: Database): DownloadRepository {
  return {
    async list() {
      const rows = await database.query<{ track: string }>(
        `${buildSelect(DOWNLOADS)} ORDER BY rowid`,
      );
      return rows.map(({ track }) => JSON.parse(track));
    },
    save: (track) => upsertRows(database, DOWNLOADS, [{ trackId: track.id, track }]),
    async delete(trackId) {
      await database.query('DELETE FROM downloads WHERE trackId = ?', [trackId]);
    },
  };
}
