import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: number[];
  children(data: Data): ReactNode;
}

/** Renders a query's data, its skeleton, or its failure with a retry. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton heights={skeletonHeights} />;
  if (query.isSuccess) return children(query.data);
  return (
    <EmptyState
      icon="alert"
      illustration="rain"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
