import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { WIND_DOWN_MINUTES } from '@/domain/coaching/tonightPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useTonightPlan } from '@/hooks/useTonightPlan';

import { Banner } from '../ui/Banner';
import { ToggleRow } from '../ui/ToggleRow';

export function BedtimeReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const { bedtimeReminder } = useServices();
  const { bedtimeMinute } = useTonightPlan();
  const queryClient = useQueryClient();
  const permission = usePermission('notifications');
  const isEnabled = useStore(bedtimeReminder.store, (state) => state.isEnabled);
  const toggle = useMutation({
    mutationFn: bedtimeReminder.setEnabled,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['permission'] }),
  });
  return (
    <>
      <ToggleRow
        icon="moon-outline"
        title={t('coach.reminder.title')}
        subtitle={t('coach.reminder.description', {
          time: formatMinuteOfDay(bedtimeMinute - WIND_DOWN_MINUTES),
          duration: formatDuration(WIND_DOWN_MINUTES),
        })}
        isOn={isEnabled}
        onChange={toggle.mutate}
      />
      {isEnabled && permission.status === 'denied' && (
        <Banner
          icon="notifications-off-outline"
          message={t('coach.reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: permission.requestAccess }}
        />
      )}
    </>
  );
}
