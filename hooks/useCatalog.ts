import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAvailability } from '@/domain/catalog/availability';
import { createTrackSearch } from '@/domain/catalog/search';
import { resolveCover } from '@/services/catalog/cover';
import type { CatalogState } from '@/stores/catalogStore';
import type { Availability, CatalogTrack } from '@/types/media';

import { useLimits } from './useLimits';
import { useServices } from './useServices';

export function useCatalog<Value>(select: (state: CatalogState) => Value): Value {
  return useStore(useServices().catalog.store, select);
}

export function useTrack(trackId: string): CatalogTrack | undefined {
  return useCatalog(({ tracksById }) => tracksById.get(trackId));
}

export function useAvailability(track: CatalogTrack): Availability {
  const limits = useLimits();
  const catalogStatus = useCatalog(({ status }) => status);
  const isDownloaded = useStore(useServices().downloads.store, ({ completed }) =>
    completed.has(track.id),
  );
  return getAvailability(track, { limits, catalogStatus, isDownloaded });
}

/** A `source` for expo-image. */
export function useCover(track: CatalogTrack): string | number {
  const { api, downloads } = useServices();
  return useStore(downloads.store, (state) => resolveCover(track, state, api));
}

/** Null while `query` is blank. Keep `tracks` and `getKeywords` stable: they key the index. */
export function useTrackSearch(
  tracks: CatalogTrack[],
  query: string,
  getKeywords: (track: CatalogTrack) => string,
): CatalogTrack[] | null {
  const searchTracks = useMemo(() => createTrackSearch(tracks, getKeywords), [tracks, getKeywords]);
  return useMemo(() => (query.trim() === '' ? null : searchTracks(query)), [query, searchTracks]);
}
