import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAvailability } from '@/domain/catalog/availability';
import { listStartedTracks, selectTracks, type StartedTrack } from '@/domain/library/collections';
import { buildSections, type LibrarySection } from '@/domain/library/sections';
import type { LibraryState } from '@/stores/libraryStore';
import type { MediaPreferences } from '@/stores/mediaPreferencesStore';
import type { AgeRange, LanguageFilter, LibraryKind } from '@/types/library';
import type { CatalogTrack } from '@/types/media';

import { useCatalog } from './useCatalog';
import { useClock } from './useClock';
import { useLimits } from './useLimits';
import { useServices } from './useServices';

export function useLibrary<Value>(select: (state: LibraryState) => Value): Value {
  return useStore(useServices().library.store, select);
}

export function useMediaPreferences(): MediaPreferences {
  return useStore(useServices().mediaPreferencesStore);
}

export function useLanguageFilter(): LanguageFilter {
  const { locale, mediaPreferencesStore } = useServices();
  const appLanguage = useStore(locale.store, (state) => state.language);
  return useStore(mediaPreferencesStore, (state) => state.libraryLanguage) ?? appLanguage;
}

export function useFavoriteTracks(kind: LibraryKind): CatalogTrack[] {
  const favoriteIds = useLibrary((state) => state.favoriteIds);
  const tracksById = useCatalog((state) => state.tracksById);
  return favoriteIds
    .flatMap((id) => tracksById.get(id) ?? [])
    .filter((track) => track.kind === kind);
}

/** `sleepOnsetTrack` is the last track heard, if the listener fell asleep to it. */
export function useStartedTracks(): {
  sleepOnsetTrack: StartedTrack | null;
  others: StartedTrack[];
} {
  const startedTracks = listStartedTracks(
    useCatalog((state) => state.tracksById),
    useLibrary((state) => state.progressByTrackId),
  );
  const [latest, ...others] = startedTracks;
  return latest?.progress.didFallAsleep
    ? { sleepOnsetTrack: latest, others }
    : { sleepOnsetTrack: null, others: startedTracks };
}

export function useLibrarySections(
  kind: LibraryKind,
  ageRange: AgeRange | null,
): { sections: LibrarySection[]; trackCount: number } {
  const catalogTracks = useCatalog((state) => state.tracks);
  const catalogStatus = useCatalog((state) => state.status);
  const downloads = useStore(useServices().downloads.store, (state) => state.completed);
  const language = useLanguageFilter();
  const limits = useLimits();
  const { today } = useClock();
  return useMemo(() => {
    const tracks = selectTracks(catalogTracks, { kind }, language).filter(
      (track) => ageRange === null || track.ageRange === ageRange,
    );
    const isPlayable = (track: CatalogTrack): boolean =>
      getAvailability(track, { limits, catalogStatus, isDownloaded: downloads.has(track.id) }) ===
      'playable';
    return {
      sections: buildSections(kind, tracks, { today, isPlayable }),
      trackCount: tracks.length,
    };
  }, [ageRange, catalogStatus, catalogTracks, downloads, kind, language, limits, today]);
}
