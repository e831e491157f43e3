import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/useCatalog';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

/** For a link to a track that the catalog does not have, or not yet. */
export function MissingTrackScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useCatalog((state) => state.status);
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      {status === 'loading' ? (
        <Skeleton heights={[320, 120, 72]} />
      ) : (
        <EmptyState
          icon={status === 'ready' ? 'book' : 'cloud-offline'}
          title={t(status === 'ready' ? 'common.notFound.title' : 'library.unavailableOffline')}
          message={t(status === 'ready' ? 'library.missingTrack' : 'library.empty.offline')}
          action={{ label: t('library.browse'), onPress: () => router.dismissTo('/library') }}
        />
      )}
    </Screen>
  );
}
