import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function ExportNoNights(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="document-text"
      title={t('export.noNights.title')}
      message={t('export.noNights.message')}
      action={{ label: t('export.noNights.action'), onPress: () => router.navigate('/setup') }}
    />
  );
}
