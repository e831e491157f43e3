import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogStatusBanner } from '@/components/library/CatalogStatusBanner';
import { CategoryGrid } from '@/components/sound/CategoryGrid';
import { LockedSoundSheet } from '@/components/sound/LockedSoundSheet';
import { NoSounds } from '@/components/sound/NoSounds';
import { SoundTile } from '@/components/sound/SoundTile';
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
import { spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

const COLUMN_COUNT = 4;

export default function SoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { catalog, playback } = useServices();
  const runAction = useMediaAction();
  const contentPadding = useContentPadding();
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
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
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
        numColumns={COLUMN_COUNT}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <SoundTile track={item} onPress={toggleLayer} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <NoSounds isSearching={isSearching} onClearSearch={() => setQuery('')} />
        }
        contentContainerStyle={contentPadding}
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
