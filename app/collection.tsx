import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { SeriesHeader } from '@/components/library/SeriesHeader';
import { TrackList } from '@/components/library/TrackList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { selectTracks } from '@/domain/library/collections';
import { useCatalog } from '@/hooks/useCatalog';
import { useGoBack } from '@/hooks/useGoBack';
import { useFavoriteTracks, useLanguageFilter } from '@/hooks/useLibrary';
import { useTrackText } from '@/hooks/useTrackText';
import { LIBRARY_KINDS, type CollectionFilter } from '@/types/library';

/** A malformed link opens the stories. */
const filterSchema: z.ZodType<CollectionFilter> = z
  .object({
    kind: z.enum(LIBRARY_KINDS).default('story'),
    category: z.string().optional(),
    series: z.string().optional(),
    favorites: z.literal('true').optional(),
  })
  .catch({ kind: 'story' });

export default function CollectionScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatCategory, describeTrack, describePiece } = useTrackText();
  const { kind, category, series, favorites } = filterSchema.parse(useLocalSearchParams());
  const catalogTracks = useCatalog((state) => state.tracks);
  const favoriteTracks = useFavoriteTracks(kind);
  const language = useLanguageFilter();
  const tracks = favorites
    ? favoriteTracks
    : selectTracks(catalogTracks, { kind, category, series }, language);
  const listTitle = favorites ? t('library.favorites.title') : t(`library.tabs.${kind}`);
  const title = series ?? (category === undefined ? listTitle : formatCategory(category));
  const isAlbum = kind === 'music' && series !== undefined;

  const noFavorites = (
    <EmptyState
      icon="heart"
      title={t('library.favorites.emptyTitle')}
      message={t('library.favorites.emptyMessage')}
      action={{ label: t('library.browse'), onPress: goBack }}
    />
  );
  return (
    <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
      <TrackList
        tracks={tracks}
        isNumbered={isAlbum}
        getCaption={isAlbum ? describePiece : describeTrack}
        header={series === undefined ? undefined : <SeriesHeader tracks={tracks} />}
        emptyState={favorites ? noFavorites : <EmptyLibrary kind={kind} />}
      />
    </Screen>
  );
}
