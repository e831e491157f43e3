import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSoundCategory, SOUND_CATEGORY_ART } from '@/data/soundCategories';
import { isSound, sortByPosition } from '@/domain/catalog/tracks';
import type { CatalogTrack } from '@/types/media';

import { useCatalog, useTrackSearch } from './useCatalog';
import { useTrackText } from './useTrackText';

interface CategoryOption {
  value: string;
  label: string;
}

interface SoundBrowser {
  categories: CategoryOption[];
  category: string;
  query: string;
  isSearching: boolean;
  /** The search results, or else the sounds of `category`. */
  sounds: CatalogTrack[];
  /** Names what `sounds` holds. */
  heading: string;
  setCategory(category: string): void;
  setQuery(query: string): void;
}

export function useSoundBrowser(): SoundBrowser {
  const { t } = useTranslation();
  const { formatCategory } = useTrackText();
  const tracks = useCatalog((state) => state.tracks);
  const [category, setCategory] = useState('rain');
  const [query, setQuery] = useState('');

  const getLabel = useCallback(
    (id: string) => (isSoundCategory(id) ? t(`sounds.categories.${id}`) : formatCategory(id)),
    [formatCategory, t],
  );
  const getKeywords = useCallback((track: CatalogTrack) => getLabel(track.category), [getLabel]);
  const allSounds = useMemo(() => sortByPosition(tracks.filter(isSound)), [tracks]);
  const categories = useMemo(() => {
    const ids = new Set([
      ...Object.keys(SOUND_CATEGORY_ART),
      ...allSounds.map((sound) => sound.category),
    ]);
    return [...ids].map((id) => ({ value: id, label: getLabel(id) }));
  }, [allSounds, getLabel]);
  const results = useTrackSearch(allSounds, query, getKeywords);

  return {
    categories,
    category,
    query,
    isSearching: results !== null,
    sounds: results ?? allSounds.filter((sound) => sound.category === category),
    heading: results ? t('sounds.results', { count: results.length }) : getLabel(category),
    setCategory,
    setQuery,
  };
}
