import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/services/api/apiClient';

import { useFormatter } from './useFormatter';

export function useAccountErrorText(failure: ApiFailure | null): string | undefined {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (failure === null) return undefined;
  switch (failure.code) {
    case 'rateLimited': {
      const waitMinutes = Math.ceil((failure.retryAfterSec ?? 1) / 60);
      return t('account.errors.rateLimited', { duration: formatDuration(waitMinutes) });
    }
    case 'invalidRequest':
    case 'wrongCode':
    case 'expiredCode':
    case 'tooManyAttempts':
    case 'emailUnavailable':
    case 'unreachable':
      return t(`account.errors.${failure.code}`);
    default:
      return t('account.errors.other');
  }
}
