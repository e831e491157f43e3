import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManualNightError } from '@/domain/analytics/manualNight';
import { FREE_LIMITS } from '@/domain/entitlement/limits';
import { MAX_SESSION_HOURS, MIN_SESSION_MINUTES } from '@/domain/tracking/sessionLifecycle';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';

import { Banner } from '../ui/Banner';

export function ManualNightErrorBanner({ error }: { error: ManualNightError }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const openSession = useOpenSession();
  const conflict = error.code === 'overlap' ? error.session : undefined;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t(`analytics.addNight.errors.${error.code}`, {
        minutes: MIN_SESSION_MINUTES,
        hours: MAX_SESSION_HOURS,
        dayCount: FREE_LIMITS.historyDayCount,
        range: conflict && formatTimeRange(conflict),
      })}
      action={
        conflict && { label: t('home.notices.viewNight'), onPress: () => openSession(conflict) }
      }
    />
  );
}
