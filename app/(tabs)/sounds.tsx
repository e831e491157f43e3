import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CatalogStatusBanner } from '@/components/library/CatalogStatusBanner';
import { CategoryGrid } from '@/components/sound/CategoryGrid';
import { LockedSoundSheet } from '@/components/sound/LockedSoundSheet';
import { NoSounds } from '@/components/sound/NoSounds';
import { SOUND_TILE_MARGIN, SoundTile } from '@/components/sound/SoundTile';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import { useSoundBrowser } from '@/hooks/useSoundBrowser';
import { useSoundColumnCount } from '@/hooks/useSoundColumnCount';
import { layout, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

/** A tile has its own margin, so the grid is wider than the rest of the content. */
const GRID_MARGIN = layout.screenMargin - SOUND_TILE_MARGIN;

export default function SoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { catalog, playback } = useServices();
  const runAction = useMediaAction();
  const { paddingBottom } = useContentPadding();
  const columnCount = useSoundColumnCount(GRID_MARGIN);
  const { categories, category, query, isSearching, sounds, heading, setCategory, setQuery } =
    useSoundBrowser();
  const [lockedTrack, setLockedTrack] = useState<CatalogTrack | null>(null);

  function addLayer({ id }: CatalogTrack): void {
    setLockedTrack(null);
    runAction(() => playback.addLayer(id));
  }

  function toggleLayer(track: CatalogTrack): void {
    const layers = playback.store.getState().activeMix?.layers ?? [];
    if (layers.some(({ trackId }) => trackId === track.id)) playback.removeLayer(track.id);
    else if (catalog.getAvailability(track) === 'locked') setLockedTrack(track);
    else addLayer(track);
  }

  const header = (
    <>
      <TabHeader title={t('common.tabs.sounds')}>
        <Button
          variant="secondary"
          size="small"
          icon="albums-outline"
          label={t('mixer.myMixes')}
          onPress={() => router.navigate('/mixes')}
        />
      </TabHeader>
      <SearchField label={t('sounds.search')} value={query} onChange={setQuery} />
    </>
  );
  const listHeader = (
    <Column gap="md" style={styles.inset}>
      <CatalogStatusBanner />
      {!isSearching && (
        <CategoryGrid
          label={t('sounds.categoriesLabel')}
          options={categories}
          value={category}
          onChange={setCategory}
        />
      )}
      {sounds.length > 0 && (
        <Text role="heading" variant="titleSmall">
          {heading}
        </Text>
      )}
      {!isSearching && category === 'brainwave' && (
        <Banner tone="info" icon="headset" message={t('sounds.headphonesHint')} />
      )}
    </Column>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={sounds}
        numColumns={columnCount}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <SoundTile track={item} onPress={toggleLayer} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Column style={styles.inset}>
            <NoSounds isSearching={isSearching} onClearSearch={() => setQuery('')} />
          </Column>
        }
        contentContainerStyle={{ paddingBottom, paddingHorizontal: GRID_MARGIN }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      {lockedTrack && (
        <LockedSoundSheet
          track={lockedTrack}
          onUnlock={() => addLayer(lockedTrack)}
          onClose={() => setLockedTrack(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SOUND_TILE_MARGIN, paddingBottom: spacing.md },
});
