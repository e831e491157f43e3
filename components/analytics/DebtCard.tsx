import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BASELINE_NIGHT_COUNT, DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';

import { MetricSummary } from './MetricSummary';
import type { TrendCardProps } from './trendCardProps';
import { TrendChart } from './TrendChart';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MIN_AXIS_HOURS = 3;

export function DebtCard({ unit, entries, metrics }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { debt } = metrics;
  const highestHours = Math.max(...debt.series.map((minutes) => minutes ?? 0)) / 60;
  return (
    <Card title={t('analytics.metrics.debt')}>
      {debt.value === null ? (
        <ListRow
          icon="hourglass-outline"
          title={t('home.debt.baselineTitle')}
          subtitle={t('home.debt.baselineMessage', { nightCount: BASELINE_NIGHT_COUNT })}
        />
      ) : (
        <>
          <MetricSummary
            label={t('analytics.debt', { dayCount: DEBT_DAY_COUNT })}
            metric={debt}
            unit={unit}
          />
          <TrendChart
            entries={entries}
            metric={debt}
            color={colors.primaryBright}
            axisDivisor={60}
            domain={[0, Math.max(MIN_AXIS_HOURS, Math.ceil(highestHours))]}
            formatTick={(hours) => t('common.hours', { hours: formatNumber(hours, 1) })}
          />
        </>
      )}
    </Card>
  );
}
