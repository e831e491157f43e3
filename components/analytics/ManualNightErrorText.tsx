import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManualNightError, ManualNightInput } from '@/domain/analytics/manualNight';
import { FREE_LIMITS } from '@/domain/entitlement/limits';
import { MAX_SESSION_HOURS, MIN_SESSION_MINUTES } from '@/domain/tracking/sessionLifecycle';
import { useFormatter } from '@/hooks/useFormatter';

import { Text } from '../ui/Text';

const ERROR_FIELDS: Record<ManualNightError['code'], keyof ManualNightInput> = {
  dateLocked: 'wakeDate',
  overlap: 'wakeDate',
  tooLong: 'bedtime',
  tooShort: 'wakeTime',
  endsInFuture: 'wakeTime',
};

interface ManualNightErrorTextProps {
  field: keyof ManualNightInput;
  error: ManualNightError | null;
}

/** Renders `error` only if it belongs to `field`. */
export function ManualNightErrorText({ field, error }: ManualNightErrorTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  if (error === null || ERROR_FIELDS[error.code] !== field) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {t(`analytics.addNight.errors.${error.code}`, {
        minutes: MIN_SESSION_MINUTES,
        hours: MAX_SESSION_HOURS,
        dayCount: FREE_LIMITS.historyDayCount,
        range: error.code === 'overlap' ? formatTimeRange(error.session) : undefined,
      })}
    </Text>
  );
}
