import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManualNightError } from '@/domain/analytics/manualNight';
import { FREE_LIMITS } from '@/domain/entitlement/limits';
import { MAX_SESSION_HOURS, MIN_SESSION_MINUTES } from '@/domain/tracking/sessionLifecycle';
import { useFormatter } from '@/hooks/useFormatter';

import { Text } from '../ui/Text';

type FormSection = 'date' | 'times';

const ERROR_SECTIONS: Record<ManualNightError['code'], FormSection> = {
  dateLocked: 'date',
  overlap: 'times',
  tooLong: 'times',
  tooShort: 'times',
  endsInFuture: 'times',
};

interface ManualNightErrorTextProps {
  section: FormSection;
  error: ManualNightError | null;
}

/** Renders `error` only if it belongs to `section`. */
export function ManualNightErrorText({ section, error }: ManualNightErrorTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  if (error === null || ERROR_SECTIONS[error.code] !== section) return null;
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
