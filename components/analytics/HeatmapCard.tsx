import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateEntry } from '@/domain/analytics/metrics';
import { getCalendarWeek, getDayOfMonth, listDates } from '@/domain/time/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useProfile } from '@/hooks/useProfile';
import { colors, layout, radii } from '@/theme';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** From least to most sleep. */
const LEVELS = [
  { minGoalFraction: 0, background: 'control', text: 'text' },
  { minGoalFraction: 0.85, background: 'primaryGlow', text: 'text' },
  { minGoalFraction: 0.93, background: 'primary', text: 'text' },
  { minGoalFraction: 1, background: 'success', text: 'textOnLight' },
] as const;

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

  const goalFraction = day.asleepMinutes / (goalHours * 60);
  const level =
    LEVELS.findLast(({ minGoalFraction }) => goalFraction >= minGoalFraction) ?? LEVELS[0];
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
      <Row aria-hidden>
        {firstWeekDates.map((date) => (
          <Column key={date} fill align="center">
            <Text variant="label" color="textMuted">
              {formatDate(date, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
      <Row wrap>
        {firstWeekDates
          .filter((date) => date < firstDate)
          .map((date) => (
            <View key={date} style={styles.cell} />
          ))}
        {entries.map((entry) => (
          <HeatmapCell key={entry.date} {...entry} />
        ))}
      </Row>
      <Row aria-hidden gap="xs" justify="center">
        <Text variant="caption" color="textMuted">
          {t('analytics.heatmap.lowest')}
        </Text>
        {LEVELS.map(({ background }) => (
          <View
            key={background}
            style={[styles.legendSwatch, { backgroundColor: colors[background] }]}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('analytics.heatmap.highest')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Slightly under a seventh, so that rounding never wraps the last column.
  cell: {
    width: '14.28%',
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { position: 'absolute', inset: 2, borderRadius: radii.small },
  incompleteSwatch: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  legendSwatch: { width: 14, height: 14, borderRadius: 4 },
});
