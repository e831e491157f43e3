import type { ListeningProgress } from '@/types/library';
import type { Timestamp } from '@/types/time';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

interface Favorite {
  trackId: string;
  addedAt: Timestamp;
}

const PROGRESS: Table<ListeningProgress> = {
  name: 'listeningProgress',
  keyColumns: ['trackId'],
  columns: ['trackId', 'positionSec', 'isCompleted', 'didFallAsleep', 'updatedAt'],
};

const FAVORITES: Table<Favorite> = {
  name: 'favorites',
  keyColumns: ['trackId'],
  columns: ['trackId', 'addedAt'],
};

export interface LibraryRepository {
  listProgress(): Promise<ListeningProgress[]>;
  saveProgress(progress: ListeningProgress): Promise<void>;
  /** Newest first. */
  listFavoriteIds(): Promise<string[]>;
  saveFavorite(favorite: Favorite): Promise<void>;
  deleteFavorite(trackId: string): Promise<void>;
}

export function createLibraryRepository(database: Database): LibraryRepository {
  return {
    async listProgress() {
      const rows = await database.query<ListeningProgress>(buildSelect(PROGRESS));
      return rows.map((row) => ({
        ...row,
        isCompleted: Boolean(row.isCompleted),
        didFallAsleep: Boolean(row.didFallAsleep),
      }));
    },
    saveProgress: (progress) => upsertRows(database, PROGRESS, [progress]),
    async listFavoriteIds() {
      const rows = await database.query<Favorite>(
        `${buildSelect(FAVORITES)} ORDER BY addedAt DESC`,
      );
      return rows.map(({ trackId }) => trackId);
    },
    saveFavorite: (favorite) => upsertRows(database, FAVORITES, [favorite]),
    async deleteFavorite(trackId) {
      await database.query('DELETE FROM favorites WHERE trackId = ?', [trackId]);
    },
  };
}
