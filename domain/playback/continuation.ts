import type { CatalogTrack } from '@/types/media';
import type { SkipDirection, TimerSetting } from '@/types/playback';

import { sortByPosition } from '../catalog/tracks';

/** True when neither a background sound nor another piece follows the track. */
export function isSilentAfter(track: CatalogTrack, timer: TimerSetting): boolean {
  return timer === 'endOfTrack' || track.kind === 'kidsStory';
}

/** The other pieces of the track's collection, in order. */
function splitCollection(
  track: CatalogTrack,
  catalogTracks: CatalogTrack[],
): Record<'earlierPieces' | 'laterPieces', CatalogTrack[]> {
  // The catalog's copy has the collection's name in the current language.
  const collectionName = (catalogTracks.find(({ id }) => id === track.id) ?? track).series;
  const pieces = sortByPosition(
    catalogTracks.filter(
      ({ kind, category, series }) =>
        kind === 'music' && category === track.category && series === collectionName,
    ),
  );
  const index = pieces.findIndex(({ id }) => id === track.id);
  return {
    earlierPieces: pieces.slice(0, Math.max(0, index)),
    laterPieces: pieces.slice(index + 1),
  };
}

/** The pieces that may follow, in order. A collection repeats only until a running timer ends. */
export function listFollowingPieces(
  track: CatalogTrack,
  catalogTracks: CatalogTrack[],
  timer: TimerSetting,
): CatalogTrack[] {
  if (track.kind !== 'music' || isSilentAfter(track, timer)) return [];
  if (timer === null) return splitCollection(track, catalogTracks).laterPieces;
  return listSkipTargets(track, catalogTracks, 'forward');
}

/** One round of the collection in `direction`, nearest first and ending with the track itself. */
export function listSkipTargets(
  track: CatalogTrack,
  catalogTracks: CatalogTrack[],
  direction: SkipDirection,
): CatalogTrack[] {
  const { earlierPieces, laterPieces } = splitCollection(track, catalogTracks);
  const otherPieces = [...laterPieces, ...earlierPieces];
  return [...(direction === 'back' ? otherPieces.reverse() : otherPieces), track];
}
