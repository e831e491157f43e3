import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_UNITS, type PeriodUnit } from '@/domain/analytics/periods';

import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabHeader } from '../ui/TabHeader';

interface AnalyticsHeaderProps {
  unit: PeriodUnit;
  onChangeUnit(unit: PeriodUnit): void;
}

export function AnalyticsHeader({ unit, onChangeUnit }: AnalyticsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <TabHeader title={t('common.tabs.analytics')}>
        <IconButton
          icon="add"
          label={t('analytics.addNight.title')}
          onPress={() => router.navigate('/add-night')}
        />
        <IconButton
          icon="share-outline"
          label={t('analytics.export')}
          onPress={() => router.navigate('/export')}
        />
      </TabHeader>
      <SegmentedControl
        label={t('analytics.period')}
        options={PERIOD_UNITS.map((value) => ({
          value,
          label: t(`analytics.units.${value}.name`),
        }))}
        value={unit}
        onChange={onChangeUnit}
      />
    </>
  );
}
