import type { DateEntry, Metrics } from '@/domain/analytics/metrics';
import type { PeriodUnit } from '@/domain/analytics/periods';

export interface TrendCardProps {
  unit: PeriodUnit;
  entries: DateEntry[];
  metrics: Metrics;
}
