import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import type { HourlySnoring } from '@/domain/analytics/snoringByHour';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { colors, spacing } from '@/theme';

import { CHART_THEME } from './chartTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 156;

export function SnoringByHourCard({ hours }: { hours: HourlySnoring[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMinuteOfDay, formatNumber } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  if (hours.length === 0) return null;

  const [peak] = [...hours].sort((a, b) => b.minutes - a.minutes);
  const formatHour = (hour: number): string => formatMinuteOfDay(hour * 60);
  const summary = t('analytics.snoring.peak', {
    start: formatHour(peak.hour),
    end: formatHour(peak.hour + 1),
  });
  return (
    <Card title={t('analytics.snoring.byHour')}>
      <Text color="textSecondary">{summary}</Text>
      <View style={{ height: CHART_HEIGHT, marginHorizontal: -spacing.sm }} onLayout={onLayout}>
        {width > 0 && (
          <BarChart
            accessibilityLabel={summary}
            data={hours.map(({ hour, minutes }) => ({ time: formatHour(hour), minutes }))}
            xKey="time"
            series={[{ yKey: 'minutes', color: colors.accent }]}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            barRadius={6}
            yTickCount={3}
            formatYLabel={(minutes) => t('common.minutes', { minutes: formatNumber(minutes, 2) })}
          />
        )}
      </View>
    </Card>
  );
}
