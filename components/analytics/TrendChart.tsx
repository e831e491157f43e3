import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import type { DateEntry, Metric } from '@/domain/analytics/metrics';
import { DAYS_PER_WEEK } from '@/domain/time/calendar';
import { useDateAxisFormatter } from '@/hooks/useDateAxisFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import { colors, layout, radii, spacing } from '@/theme';
import type { LocalDate } from '@/types/time';

import { CHART_THEME } from './chartTheme';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CHART_HEIGHT = 164;

interface TrendChartProps {
  entries: DateEntry[];
  metric: Metric;
  color: string;
  /** Divides the series into the axis's unit, so that its ticks are round numbers. */
  axisDivisor?: number;
  /** In the axis's unit. */
  domain: [number, number];
  formatTick(value: number): string;
}

/** The library selects on touch start, also when scrolling, so a separate button opens the night. */
export function TrendChart(props: TrendChartProps): ReactNode {
  const { entries, metric, color, axisDivisor = 1, domain, formatTick } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const formatValue = useMetricFormatter(metric.name);
  const formatDateLabel = useDateAxisFormatter(entries.length);
  const openSession = useOpenSession();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const points = entries.flatMap(({ day }, index) => {
    const value = metric.series[index];
    return day && value !== null ? { day, index, value } : [];
  });
  const selectedPoint = points.find(({ day }) => day.date === selectedDate) ?? points.at(-1);
  if (!selectedPoint) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('analytics.notMeasured')}
      </Text>
    );
  }

  const isWeek = entries.length <= DAYS_PER_WEEK;
  const values = points.map(({ value }) => value);
  const reading = {
    date: formatDate(selectedPoint.day.date, 'weekdayDayMonth'),
    value: formatValue(selectedPoint.value),
  };
  return (
    <Column>
      <View style={styles.chart} onLayout={onLayout}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={t('analytics.trendSummary', {
              metric: t(`analytics.metrics.${metric.name}`),
              minimum: formatValue(Math.min(...values)),
              maximum: formatValue(Math.max(...values)),
            })}
            data={metric.series.map((value, index) => ({
              date: entries[index].date,
              value: value === null ? null : value / axisDivisor,
            }))}
            xKey="date"
            series={[{ yKey: 'value', color, strokeWidth: 2.5 }]}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            curve="monotone"
            area
            areaFill={{ fromOpacity: 0.35, toOpacity: 0 }}
            dots={{ radius: isWeek ? 4 : 2.5, fill: color, strokeWidth: 0 }}
            activeDot={{ radius: 5, fill: colors.text, stroke: color, strokeWidth: 2.5 }}
            selectedIndex={selectedPoint.index}
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) => setSelectedDate(entries[index].date),
            }}
            showHorizontalGridLines
            legend={false}
            labelStrategy={isWeek ? 'show' : 'skip'}
            labelMinGap={spacing.xl}
            yDomain={domain}
            formatXLabel={(date) => formatDateLabel(String(date))}
            formatYLabel={formatTick}
          />
        )}
      </View>
      <Touchable style={styles.reading} onPress={() => openSession(selectedPoint.day.mainSession)}>
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {reading.date}
          </Text>
        </Column>
        <Text variant="captionStrong">{reading.value}</Text>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that the library draws around the plot.
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm },
  reading: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
});
