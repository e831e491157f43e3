import type { ReactNode } from 'react';

import type { Metric } from '@/domain/analytics/metrics';
import type { PeriodUnit } from '@/domain/analytics/periods';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';

import { MetricChange } from './MetricChange';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MetricSummaryProps {
  label: string;
  metric: Metric;
  unit: PeriodUnit;
  size?: 'titleSmall' | 'title' | 'titleLarge';
}

export function MetricSummary({
  label,
  metric,
  unit,
  size = 'title',
}: MetricSummaryProps): ReactNode {
  const formatValue = useMetricFormatter(metric.name);
  return (
    <Column accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={size}>{formatValue(metric.value)}</Text>
      <MetricChange metric={metric} unit={unit} />
    </Column>
  );
}
