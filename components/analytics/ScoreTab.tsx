import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Metric } from '@/domain/analytics/metrics';
import type { PeriodUnit } from '@/domain/analytics/periods';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';
import { colors, radii, spacing } from '@/theme';

import { MetricChange } from './MetricChange';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ScoreTabProps {
  metric: Metric;
  unit: PeriodUnit;
  isSelected: boolean;
  onPress(): void;
}

export function ScoreTab({ metric, unit, isSelected, onPress }: ScoreTabProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useMetricFormatter(metric.name);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      hasHaptics
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={onPress}
    >
      <Text
        variant="label"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`analytics.metrics.${metric.name}`)}
      </Text>
      <Text variant="title">{formatValue(metric.value)}</Text>
      <MetricChange isCompact metric={metric} unit={unit} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  selectedTab: { borderColor: colors.primaryBright, backgroundColor: colors.primarySurface },
});
