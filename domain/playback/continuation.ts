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
  const pieces = sortByPosition(
    catalogTracks.filter(
      ({ kind, category, series }) =>
        kind === 'music' && category === track.category && series === track.series,
    ),
  );
  const nextIndex = pieces.findIndex(({ id }) => id === track.id) + 1;
  return [...pieces.slice(nextIndex), ...(timer === null ? [] : pieces.slice(0, nextIndex))];
}
