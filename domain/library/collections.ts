import type {
  CollectionFilter,
  LanguageFilter,
  LibraryTrack,
  ListeningProgress,
  Series,
} from '@/types/library';
import type { CatalogTrack } from '@/types/media';

import { isSound, matchesLanguage, sortByPosition } from '../catalog/tracks';

type ProgressByTrackId = ReadonlyMap<string, ListeningProgress>;

/** Groups keep the order of their first track. */
export function groupTracks(
  tracks: CatalogTrack[],
  getKey: (track: CatalogTrack) => string | null,
): Map<string, CatalogTrack[]> {
  const groups = new Map<string, CatalogTrack[]>();
  for (const track of tracks) {
    const key = getKey(track);
    if (key === null) continue;
    const group = groups.get(key) ?? [];
    group.push(track);
    groups.set(key, group);
  }
  return groups;
}

export function listSeries(tracks: CatalogTrack[]): Series[] {
  const groups = groupTracks(tracks, ({ series }) => series);
  return [...groups].map(([name, parts]) => ({ name, tracks: sortByPosition(parts) }));
}

function passesLanguageFilter(track: CatalogTrack, language: LanguageFilter): boolean {
  return language === 'all' || matchesLanguage(track, language);
}

export function isLibraryTrack(track: CatalogTrack): track is LibraryTrack {
  return !isSound(track);
}

/** Search covers every language, with the chosen one first. */
export function listSearchableTracks(
  catalogTracks: CatalogTrack[],
  language: LanguageFilter,
): CatalogTrack[] {
  const tracks = catalogTracks.filter(isLibraryTrack);
  return [
    ...tracks.filter((track) => passesLanguageFilter(track, language)),
    ...tracks.filter((track) => !passesLanguageFilter(track, language)),
  ];
}

export function selectTracks(
  catalogTracks: CatalogTrack[],
  { kind, category, series }: CollectionFilter,
  language: LanguageFilter,
): CatalogTrack[] {
  const tracks = catalogTracks.filter((track) => track.kind === kind);
  if (series !== undefined)
    return sortByPosition(tracks.filter((track) => track.series === series));
  return tracks.filter(
    (track) =>
      passesLanguageFilter(track, language) &&
      (category === undefined || track.category === category),
  );
}

/** `nextTrack` is the first part not yet completed, or the first of a completed series. */
export function getSeriesProgress(
  tracks: CatalogTrack[],
  progressByTrackId: ProgressByTrackId,
): { completedCount: number; nextTrack: CatalogTrack } {
  const remainingTracks = tracks.filter(({ id }) => !progressByTrackId.get(id)?.isCompleted);
  return {
    completedCount: tracks.length - remainingTracks.length,
    nextTrack: remainingTracks[0] ?? tracks[0],
  };
}

export interface StartedTrack {
  track: CatalogTrack;
  progress: ListeningProgress;
}

/** Most recently heard first. */
export function listStartedTracks(
  tracksById: ReadonlyMap<string, CatalogTrack>,
  progressByTrackId: ProgressByTrackId,
): StartedTrack[] {
  return [...progressByTrackId.values()]
    .filter(({ positionSec, didFallAsleep }) => positionSec > 0 || didFallAsleep)
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .flatMap((progress) => {
      const track = tracksById.get(progress.trackId);
      return track ? [{ track, progress }] : [];
    });
}
