import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isServerUnavailable } from '@/domain/catalog/availability';
import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

/** Revalidates the catalog whenever its screen gains focus, and explains a failure. */
export function CatalogStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const status = useCatalog((state) => state.status);
  const retry = useMutation({ mutationFn: catalog.refresh });
  useFocusEffect(useCallback(() => void catalog.refresh(), [catalog]));

  if (!isServerUnavailable(status)) return null;
  const retryAction = {
    label: t(retry.isPending ? 'player.statuses.loading' : 'common.retry'),
    onPress: retry.mutate,
  };
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="info"
      message={t(`library.catalog.${status}`)}
      action={status === 'unreachable' ? retryAction : undefined}
    />
  );
}
