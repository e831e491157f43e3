import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useTrackText } from '@/hooks/useTrackText';
import type { Series } from '@/types/library';

import { MAX_TILE_COUNT, Shelf } from './Shelf';
import { Tile } from './Tile';

export function MusicShelf({
  category,
  collections,
}: {
  category: string;
  collections: Series[];
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { catalog } = useServices();
  const { formatCategory } = useTrackText();
  return (
    <Shelf
      title={formatCategory(category)}
      onSeeAll={() =>
        router.navigate({ pathname: '/collection', params: { kind: 'music', category } })
      }
    >
      {collections.slice(0, MAX_TILE_COUNT).map(({ name, tracks }) => (
        <Tile
          key={name}
          // A collection is locked or unavailable only when all of its pieces are.
          coverTrack={
            tracks.find((track) => catalog.getAvailability(track) === 'playable') ?? tracks[0]
          }
          title={name}
          caption={t('library.pieceCount', { count: tracks.length })}
          onPress={() =>
            router.navigate({ pathname: '/collection', params: { kind: 'music', series: name } })
          }
        />
      ))}
    </Shelf>
  );
}
