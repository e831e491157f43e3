import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isImprovement, type Metric } from '@/domain/analytics/metrics';
import type { PeriodUnit } from '@/domain/analytics/periods';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';
import { spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MetricChangeProps {
  metric: Metric;
  unit: PeriodUnit;
  /** Shows the amount alone; the accessibility label still names the previous period. */
  isCompact?: boolean;
}

export function MetricChange({ metric, unit, isCompact }: MetricChangeProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useMetricFormatter(metric.name);
  const { name, change } = metric;
  if (change === null) return null;
  if (change === 0) {
    return (
      <Text variant={isCompact ? 'label' : 'caption'} color="textMuted">
        {t('analytics.noChange')}
      </Text>
    );
  }

  const amount = formatValue(Math.abs(change));
  const direction = change > 0 ? 'up' : 'down';
  const color = isImprovement(name, change) ? 'success' : 'accent';
  return (
    <Row
      accessible
      role="group"
      aria-label={t(`analytics.units.${unit}.${direction}`, { amount })}
      gap="xs"
      align="flex-start"
    >
      <View style={{ paddingTop: spacing.xs }}>
        {/* Not a triangle, which is a minus sign in Japanese figures. */}
        <Icon name={`arrow-${direction}`} size={12} color={color} />
      </View>
      <Text variant="captionStrong" color={color}>
        {isCompact ? amount : t(`analytics.units.${unit}.change`, { amount })}
      </Text>
    </Row>
  );
}
