import { createStore, type StoreApi } from 'zustand';

import type { CatalogTrack } from '@/types/media';

export interface Download {
  /** As it was when its files were fetched. */
  track: CatalogTrack;
  coverUri: string | null;
}

/** Both maps are keyed by track id. */
export interface DownloadState {
  completed: ReadonlyMap<string, Download>;
  /** From 0 to 100, for each running download. */
  percents: ReadonlyMap<string, number>;
}

export type DownloadStore = StoreApi<DownloadState>;

export function createDownloadStore(downloads: Download[]): DownloadStore {
  return createStore<DownloadState>(() => ({
    completed: new Map(downloads.map((download) => [download.track.id, download])),
    percents: new Map(),
  }));
}
