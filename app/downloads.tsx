import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DownloadsSummary } from '@/components/library/DownloadsSummary';
import { TrackList } from '@/components/library/TrackList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalog } from '@/hooks/useCatalog';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/hooks/useTrackText';

export default function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatFileSize } = useFormatter();
  const tracksById = useCatalog((state) => state.tracksById);
  const trackIds = useStore(
    useServices().downloads.store,
    useShallow(({ completed, percents }) =>
      [...new Set([...completed.keys(), ...percents.keys()])].reverse(),
    ),
  );
  return (
    <Screen header={<ScreenHeader title={t('library.downloads.title')} />} isScrollable={false}>
      <TrackList
        tracks={trackIds.flatMap((id) => tracksById.get(id) ?? [])}
        header={<DownloadsSummary />}
        hasTrashIcons
        getCaption={({ kind, fileSizeBytes }) =>
          joinDetails([t(`player.kinds.${kind}`), formatFileSize(fileSizeBytes)])
        }
        emptyState={
          <EmptyState
            icon="arrow-down"
            illustration="cabin"
            title={t('library.downloads.emptyTitle')}
            message={t('library.downloads.emptyMessage')}
            action={{ label: t('library.browse'), onPress: () => router.dismissTo('/library') }}
          />
        }
      />
    </Screen>
  );
}
