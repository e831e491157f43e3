import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';

interface NoSoundsProps {
  isSearching: boolean;
  onClearSearch(): void;
}

export function NoSounds({ isSearching, onClearSearch }: NoSoundsProps): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const isLoading = useCatalog(({ status }) => status === 'loading');

  if (isLoading) return <Skeleton heights={[80, 80]} />;
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        illustration="forest"
        title={t('sounds.noResults.title')}
        message={t('sounds.noResults.message')}
        action={{ label: t('mixer.empty.action'), onPress: onClearSearch }}
      />
    );
  }
  return (
    <Card>
      <ListRow
        icon="cloud-outline"
        title={t('sounds.emptyCategory.title')}
        subtitle={t('sounds.emptyCategory.message')}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('common.retry')}
        onPress={catalog.refresh}
      />
    </Card>
  );
}
