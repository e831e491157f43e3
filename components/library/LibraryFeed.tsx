import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSectionKey } from '@/domain/library/sections';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLibrarySections, useStartedTracks } from '@/hooks/useLibrary';
import { spacing } from '@/theme';
import type { AgeRange, LibraryKind } from '@/types/library';

import { AgeFilter } from './AgeFilter';
import { CatalogStatusBanner } from './CatalogStatusBanner';
import { ContinueCard } from './ContinueCard';
import { EmptyLibrary } from './EmptyLibrary';
import { FeedSection } from './FeedSection';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

function SleepResumeOffer(): ReactNode {
  const { sleepOnsetTrack } = useStartedTracks();
  return sleepOnsetTrack && <ContinueCard {...sleepOnsetTrack} />;
}

function DownloadsLink(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card style={{ marginTop: spacing.sm }}>
      <ListRow
        icon="arrow-down-circle-outline"
        title={t('library.downloads.title')}
        subtitle={t('library.downloads.subtitle')}
        onPress={() => router.navigate('/downloads')}
      />
    </Card>
  );
}

/** The scrolling content of one tab of the Library. */
export function LibraryFeed({ kind }: { kind: LibraryKind }): ReactNode {
  const [ageRange, setAgeRange] = useState<AgeRange | null>(null);
  const { sections, trackCount } = useLibrarySections(kind, ageRange);
  const { paddingBottom, paddingHorizontal } = useContentPadding();
  return (
    <FlashList
      data={sections}
      keyExtractor={getSectionKey}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <FeedSection kind={kind} section={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingHorizontal }}>
          <CatalogStatusBanner />
          <SleepResumeOffer />
          {kind === 'kidsStory' && <AgeFilter value={ageRange} onChange={setAgeRange} />}
          {/* Adds a gap only when something above is shown. */}
          <View />
        </Column>
      }
      ListFooterComponent={
        <View style={{ paddingHorizontal }}>
          {trackCount === 0 ? <EmptyLibrary kind={kind} /> : <DownloadsLink />}
        </View>
      }
    />
  );
}
