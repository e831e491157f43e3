import { createStore, type StoreApi } from 'zustand';

import type { ListeningProgress } from '@/types/library';

export interface LibraryState {
  /** Newest first. */
  favoriteIds: string[];
  progressByTrackId: ReadonlyMap<string, ListeningProgress>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(
  favoriteIds: string[],
  progress: ListeningProgress[],
): LibraryStore {
  return createStore<LibraryState>(() => ({
    favoriteIds,
    progressByTrackId: new Map(progress.map((entry) => [entry.trackId, entry])),
  }));
}
