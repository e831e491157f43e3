import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSuggestions } from '@/components/library/SearchSuggestions';
import { TrackList } from '@/components/library/TrackList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { listSearchableTracks } from '@/domain/library/collections';
import { useCatalog, useTrackSearch } from '@/hooks/useCatalog';
import { useLanguageFilter } from '@/hooks/useLibrary';
import { joinDetails, useTrackText } from '@/hooks/useTrackText';
import type { CatalogTrack } from '@/types/media';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { describeTrack, formatCategory } = useTrackText();
  const [query, setQuery] = useState('');
  const catalogTracks = useCatalog((state) => state.tracks);
  const language = useLanguageFilter();
  const tracks = useMemo(
    () => listSearchableTracks(catalogTracks, language),
    [catalogTracks, language],
  );
  const getKeywords = useCallback(
    ({ kind, category }: CatalogTrack) =>
      `${t(`player.kinds.${kind}`)} ${formatCategory(category)}`,
    [formatCategory, t],
  );
  const results = useTrackSearch(tracks, query, getKeywords);

  /** The age range already marks a kids' story. */
  function describeResult(track: CatalogTrack): string {
    const kind = track.kind === 'kidsStory' ? null : t(`player.kinds.${track.kind}`);
    return joinDetails([kind, describeTrack(track)]);
  }

  const header = (
    <>
      <ScreenHeader title={t('library.search.title')} />
      <SearchField label={t('library.search.label')} value={query} autoFocus onChange={setQuery} />
    </>
  );
  const noResults = (
    <EmptyState
      icon="search"
      illustration="forest"
      title={t('library.search.noResults')}
      message={t('library.search.noResultsHint')}
      action={{ label: t('library.search.browseThemes'), onPress: () => setQuery('') }}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <TrackList
        tracks={results ?? []}
        getCaption={describeResult}
        emptyState={results ? noResults : <SearchSuggestions tracks={tracks} />}
      />
    </Screen>
  );
}
