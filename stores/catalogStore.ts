import { createStore, type StoreApi } from 'zustand';

import type { CatalogStatus, CatalogTrack } from '@/types/media';

export interface CatalogState {
  /** Holds the bundled, downloaded and cached tracks in every status. */
  tracks: CatalogTrack[];
  tracksById: ReadonlyMap<string, CatalogTrack>;
  status: CatalogStatus;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(): CatalogStore {
  return createStore<CatalogState>(() => ({
    tracks: [],
    tracksById: new Map(),
    status: 'loading',
  }));
}
