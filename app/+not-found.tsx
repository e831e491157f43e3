import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useHomePath } from '@/hooks/useHomePath';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const homePath = useHomePath();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        illustration="forest"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}
