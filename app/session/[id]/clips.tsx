import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionLoader } from '@/components/sleep/SessionLoader';
import { SnoreClipRow } from '@/components/snoring/SnoreClipRow';
import { Card } from '@/components/ui/Card';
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
      {({ session, snoreEvents }) => (
        <Screen isScrollable={false} header={<ScreenHeader title={t('snoring.clips.title')} />}>
          <FlashList
            data={snoreEvents.filter(hasClip)}
            keyExtractor={(event) => event.id}
            contentContainerStyle={contentPadding}
            renderItem={({ item }) => (
              <Card style={{ marginBottom: spacing.sm, paddingVertical: spacing.md }}>
                <SnoreClipRow event={item} timeZone={session.timeZone} />
              </Card>
            )}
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
