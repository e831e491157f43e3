import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/services/analytics/analyticsService';

import { UpgradeCard } from './UpgradeCard';
import { EmptyState } from '../ui/EmptyState';

export function EmptyPeriod({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { unit, range, maximumDate, hasLockedNights } = period;
  if (hasLockedNights) return <UpgradeCard feature="history" />;

  const isPast = range.lastDate < maximumDate;
  const params = isPast ? { date: range.lastDate } : {};
  const addNight = {
    label: t('analytics.empty.action'),
    onPress: () => router.navigate({ pathname: '/add-night', params }),
  };
  const trackTonight = {
    label: t('export.noNights.action'),
    onPress: () => router.navigate('/setup'),
  };

  return (
    <EmptyState
      icon="stats-chart"
      illustration="cabin"
      title={t(`analytics.units.${unit}.empty`)}
      message={t('analytics.empty.message')}
      action={isPast ? addNight : trackTonight}
      secondaryAction={isPast ? undefined : addNight}
    />
  );
}
