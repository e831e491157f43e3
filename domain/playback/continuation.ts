import type { CatalogTrack } from '@/types/media';
import type { TimerSetting } from '@/types/playback';

import { sortByPosition } from '../catalog/tracks';

/** True when neither a background sound nor another piece follows the track. */
export function isSilentAfter(track: CatalogTrack, timer: TimerSetting): boolean {
  return timer === 'endOfTrack' || track.kind === 'kidsStory';
}

/** The pieces that may follow, in order. A collection repeats only until a running timer ends. */
export function listFollowingPieces(
  track: CatalogTrack,
  catalogTracks: CatalogTrack[],
  timer: TimerSetting,
): CatalogTrack[] {
  if (track.kind !== 'music' || isSilentAfter(track, timer)) return [];
  // The catalog's copy has the collection's name in the current language.
  const collectionName = (catalogTracks.find(({ id }) => id === track.id) ?? track).series;
  const pieces = sortByPosition(
    catalogTracks.filter(
      ({ kind, category, series }) =>
        kind === 'music' && category === track.category && series === collectionName,
    ),
  );
  const nextIndex = pieces.findIndex(({ id }) => id === track.id) + 1;
  return [...pieces.slice(nextIndex), ...(timer === null ? [] : pieces.slice(0, nextIndex))];
}
