import { useTranslation } from 'react-i18next';

import type { MetricName } from '@/domain/analytics/metrics';

import { useFormatter } from './useFormatter';

export function useMetricFormatter(name: MetricName): (value: number | null) => string {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent } = useFormatter();
  const formatValue = {
    asleep: formatDuration,
    quality: formatNumber,
    efficiency: formatPercent,
    consistency: formatNumber,
    debt: formatDuration,
    snoring: formatDuration,
  }[name];
  return (value) => (value === null ? t('common.noValue') : formatValue(value));
}
