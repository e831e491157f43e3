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

  const params = range.lastDate < maximumDate ? { date: range.lastDate } : {};
  return (
    <EmptyState
      icon="stats-chart"
      illustration="cabin"
      title={t(`analytics.units.${unit}.empty`)}
      message={t('analytics.empty.message')}
      action={{
        label: t('analytics.empty.action'),
        onPress: () => router.navigate({ pathname: '/add-night', params }),
      }}
    />
  );
}
