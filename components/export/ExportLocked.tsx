import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '@/hooks/useOpenPaywall';

import { EmptyState } from '../ui/EmptyState';

export function ExportLocked(): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <EmptyState
      icon="lock-closed"
      illustration="sunrise"
      title={t('export.locked.title')}
      message={t('export.locked.message')}
      action={{ label: t('export.locked.action'), onPress: () => openPaywall('export') }}
    />
  );
}
