import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_LIMITS } from '@/domain/entitlement/limits';
import { MIN_SESSION_MINUTES } from '@/domain/tracking/sessionLifecycle';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import type { SessionState } from '@/types/sleep';

import { EmptyState } from '../ui/EmptyState';

interface UnavailableSessionProps {
  /** Undefined when the session does not exist. A finished session is unavailable when locked. */
  state: SessionState | undefined;
}

export function UnavailableSession({ state }: UnavailableSessionProps): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const doneAction = { label: t('common.done'), onPress: useGoBack() };

  if (state === undefined) {
    return (
      <EmptyState
        icon="moon"
        illustration="forest"
        title={t('sleep.missing.title')}
        message={t('sleep.missing.message')}
        action={doneAction}
      />
    );
  }
  if (state === 'aborted') {
    return (
      <EmptyState
        icon="timer-outline"
        title={t('checkIn.tooShort.title')}
        message={t('checkIn.tooShort.message', { minutes: MIN_SESSION_MINUTES })}
        action={doneAction}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-closed"
      illustration="cabin"
      title={t('sleep.locked.title')}
      message={t('sleep.locked.message', { dayCount: FREE_LIMITS.historyDayCount })}
      action={{ label: t('sleep.locked.action'), onPress: () => openPaywall('history') }}
    />
  );
}
