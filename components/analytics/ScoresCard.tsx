import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SCORE_NAMES, type MetricName } from '@/domain/analytics/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';
import { clamp } from '@/utils/clamp';

import { ScoreTab } from './ScoreTab';
import type { TrendCardProps } from './trendCardProps';
import { TrendChart } from './TrendChart';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

const MAX_SCORE = 100;
const AXIS_STEP = 20;
/** On a shorter axis, a good score would look like a collapse. */
const MAX_AXIS_MINIMUM = 60;

export function ScoresCard({ unit, entries, metrics }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedName, setSelectedName] = useState<MetricName | null>(null);
  const firstMeasuredName = SCORE_NAMES.find((name) => metrics[name].value !== null);
  if (!firstMeasuredName) return null;

  const metric = metrics[selectedName ?? firstMeasuredName];
  const lowestScore = Math.min(...metric.series.map((score) => score ?? MAX_SCORE));
  const axisMinimum = clamp(
    Math.floor((lowestScore - 1) / AXIS_STEP) * AXIS_STEP,
    0,
    MAX_AXIS_MINIMUM,
  );
  return (
    <Card title={t('analytics.scores')}>
      <Row role="tablist" gap="sm" align="stretch">
        {SCORE_NAMES.map((name) => (
          <ScoreTab
            key={name}
            metric={metrics[name]}
            unit={unit}
            isSelected={name === metric.name}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </Row>
      <TrendChart
        entries={entries}
        metric={metric}
        color={colors.success}
        domain={[axisMinimum, MAX_SCORE]}
        formatTick={(score) => formatNumber(score)}
      />
    </Card>
  );
}
