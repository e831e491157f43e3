import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateEntry } from '@/domain/analytics/metrics';
import { getCalendarWeek, getDayOfMonth, listDates } from '@/domain/time/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useProfile } from '@/hooks/useProfile';
import { colors, layout, radii, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { LegendItem } from '../ui/LegendItem';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** From least to most sleep. A night belongs to the last level whose shortfall it stays within. */
const LEVELS = [
  { maxShortfallMinutes: Infinity, background: 'accent', text: 'textOnLight' },
  { maxShortfallMinutes: 60, background: 'primary', text: 'text' },
  { maxShortfallMinutes: 0, background: 'success', text: 'textOnLight' },
] as const;

function HeatmapLegend(): ReactNode {
  const { formatDuration } = useFormatter();
  const goalMinutes = useProfile().goalHours * 60;
  const nearGoal = formatDuration(goalMinutes - LEVELS[1].maxShortfallMinutes);
  const labels = [`< ${nearGoal}`, `≥ ${nearGoal}`, `≥ ${formatDuration(goalMinutes)}`];
  return (
    <Row aria-hidden wrap gap="md" justify="center">
      {LEVELS.map(({ background }, index) => (
        <LegendItem key={background} color={colors[background]} label={labels[index]} />
      ))}
    </Row>
  );
}

function HeatmapCell({ date, day }: DateEntry): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatter();
  const { goalHours } = useProfile();
  const openSession = useOpenSession();
  const dayText = formatNumber(getDayOfMonth(date));
  if (day === null) {
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="caption" color="textMuted">
          {dayText}
        </Text>
      </View>
    );
  }

  const shortfallMinutes = goalHours * 60 - day.asleepMinutes;
  const level =
    LEVELS.findLast(({ maxShortfallMinutes }) => shortfallMinutes <= maxShortfallMinutes) ??
    LEVELS[0];
  return (
    <Touchable
      aria-label={t('analytics.reading', {
        date: formatDate(date, 'weekdayDayMonthLong'),
        value: formatDuration(day.asleepMinutes),
      })}
      style={styles.cell}
      onPress={() => openSession(day.mainSession)}
    >
      <View
        style={[
          styles.swatch,
          day.isComplete ? { backgroundColor: colors[level.background] } : styles.incompleteSwatch,
        ]}
      />
      <Text variant="captionStrong" color={day.isComplete ? level.text : 'text'}>
        {dayText}
      </Text>
    </Touchable>
  );
}

export function HeatmapCard({ entries }: { entries: DateEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatDate } = useFormatter();
  const firstDate = entries[0].date;
  const firstWeekDates = listDates(getCalendarWeek(firstDate, firstWeekday));
  return (
    <Card title={t('analytics.heatmap.title')}>
      <Row aria-hidden style={styles.grid}>
        {firstWeekDates.map((date) => (
          <Column key={date} fill align="center">
            <Text variant="label" color="textMuted">
              {formatDate(date, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
      <Row wrap style={styles.grid}>
        {firstWeekDates
          .filter((date) => date < firstDate)
          .map((date) => (
            <View key={date} style={styles.cell} />
          ))}
        {entries.map((entry) => (
          <HeatmapCell key={entry.date} {...entry} />
        ))}
      </Row>
      <HeatmapLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  // Slightly under a seventh, so that rounding never wraps the last column.
  cell: {
    width: '14.28%',
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { position: 'absolute', inset: 3, borderRadius: radii.small },
  incompleteSwatch: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
});
