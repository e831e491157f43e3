import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

/** An alarm that outlived its session, because tracking was interrupted or stopped itself. */
export function PendingAlarmBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { store, cancelAlarm } = useServices().alarm;
  const alarm = useStore(store, (state) => state.alarm);
  const cancellation = useMutation({ mutationFn: cancelAlarm });
  if (alarm === null) return null;
  return (
    <Banner
      tone="info"
      icon="alarm-outline"
      message={t('home.pendingAlarm.message', { time: formatTime(alarm.ringAt) })}
      action={{ label: t('home.pendingAlarm.turnOff'), onPress: cancellation.mutate }}
    />
  );
}
