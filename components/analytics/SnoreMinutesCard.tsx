import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSnoreMinutes } from '@/domain/analytics/nightStatistics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';
import { colors } from '@/theme';

import { DayColumnChart, type ColumnBar } from './DayColumnChart';
import { MetricSummary } from './MetricSummary';
import type { TrendCardProps } from './trendCardProps';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const AXIS_STEP_MINUTES = 10;

function getSnoreBars(day: SleepDay): ColumnBar[] {
  const minutes = getSnoreMinutes(day);
  return minutes === null ? [] : [{ from: 0, to: minutes, color: colors.accent }];
}

export function SnoreMinutesCard({ unit, entries, metrics }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useMetricFormatter('snoring');
  const title = t('analytics.metrics.snoring');
  if (metrics.snoring.value === null) {
    return (
      <Card title={title}>
        <ListRow
          icon="mic-off-outline"
          title={t('analytics.notMeasured')}
          subtitle={t('snoring.off.message')}
        />
      </Card>
    );
  }

  const highestMinutes = Math.max(
    1,
    ...entries.map(({ day }) => (day && getSnoreMinutes(day)) ?? 0),
  );
  const top = Math.ceil(highestMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  return (
    <Card title={title}>
      <MetricSummary label={t('analytics.snoring.average')} metric={metrics.snoring} unit={unit} />
      <DayColumnChart
        entries={entries}
        domain={{ bottom: 0, top }}
        ticks={[0, top / 2, top].map((minutes) => ({
          value: minutes,
          label: t('common.minutes', { minutes }),
        }))}
        getBars={getSnoreBars}
        describeDay={(day) =>
          t('sleep.scores.snoring', { duration: formatValue(getSnoreMinutes(day)) })
        }
      />
    </Card>
  );
}
