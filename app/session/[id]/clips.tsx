import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionLoader } from '@/components/sleep/SessionLoader';
import { SnoreClipRow } from '@/components/snoring/SnoreClipRow';
import { SnoreTimelineCard } from '@/components/snoring/SnoreTimelineCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasClip } from '@/domain/snoring/snoreEvents';
import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

export default function SnoreClipsScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <SessionLoader>
      {(detail) => (
        <Screen isScrollable={false} header={<ScreenHeader title={t('snoring.clips.title')} />}>
          <FlashList
            data={detail.snoreEvents.filter(hasClip)}
            keyExtractor={(event) => event.id}
            contentContainerStyle={contentPadding}
            renderItem={({ item }) => (
              <View style={{ paddingVertical: spacing.sm }}>
                <SnoreClipRow event={item} timeZone={detail.session.timeZone} />
              </View>
            )}
            ListHeaderComponent={
              detail.snoreEvents.some(hasClip) ? <SnoreTimelineCard {...detail} /> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="mic"
                title={t('snoring.clips.emptyTitle')}
                message={t('snoring.clips.emptyMessage')}
              />
            }
          />
        </Screen>
      )}
    </SessionLoader>
  );
}
