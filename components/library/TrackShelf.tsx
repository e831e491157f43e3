import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenTrack } from '@/hooks/useOpenTrack';
import { useTrackText } from '@/hooks/useTrackText';
import type { CollectionFilter } from '@/types/library';
import type { CatalogTrack } from '@/types/media';

import { MAX_TILE_COUNT, Shelf } from './Shelf';
import { Tile } from './Tile';

interface TrackShelfProps {
  title: string;
  tracks: CatalogTrack[];
  /** What "See all" opens. */
  filter: CollectionFilter;
}

export function TrackShelf({ title, tracks, filter }: TrackShelfProps): ReactNode {
  const router = useRouter();
  const { openTrack } = useOpenTrack();
  const { formatLength } = useTrackText();
  if (tracks.length === 0) return null;
  return (
    <Shelf
      title={title}
      onSeeAll={() => router.navigate({ pathname: '/collection', params: filter })}
    >
      {tracks.slice(0, MAX_TILE_COUNT).map((track) => (
        <Tile
          key={track.id}
          coverTrack={track}
          title={track.title}
          caption={formatLength(track.durationSec ?? 0)}
          onPress={() => openTrack(track)}
        />
      ))}
    </Shelf>
  );
}
