import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/useCatalog';
import { useLanguageFilter } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import type { LibraryKind } from '@/types/library';

import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/** Explains why a list of tracks of `kind` is empty. */
export function EmptyLibrary({ kind }: { kind: LibraryKind }): ReactNode {
  const { t } = useTranslation();
  const { catalog, mediaPreferencesStore } = useServices();
  const status = useCatalog((state) => state.status);
  const hasKind = useCatalog(({ tracks }) => tracks.some((track) => track.kind === kind));
  const isFiltered = useLanguageFilter() !== 'all' && kind !== 'music' && hasKind;

  if (status === 'loading') return <Skeleton heights={[256, 148, 148]} />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="globe-outline"
        illustration="forest"
        title={t('library.empty.title')}
        message={t('library.empty.filtered')}
        action={{
          label: t('library.empty.showAllLanguages'),
          onPress: () => mediaPreferencesStore.setState({ libraryLanguage: 'all' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={status === 'ready' ? 'book' : 'cloud-offline'}
      title={t('library.empty.title')}
      message={t(status === 'ready' ? 'library.empty.none' : 'library.empty.offline')}
      action={{ label: t('library.empty.refresh'), onPress: () => void catalog.refresh() }}
    />
  );
}
