import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface FailureScreenProps {
  message: string;
  onRetry(): void;
}

export function FailureScreen({ message, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert"
        illustration="rain"
        title={t('common.failure.title')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
