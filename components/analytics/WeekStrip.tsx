import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { buildDateEntries } from '@/domain/analytics/metrics';
import { getCalendarWeek, getDayOfMonth, listDates } from '@/domain/time/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useUnlockedHistoryQuery } from '@/hooks/useUnlockedHistoryQuery';
import { colors, radii, spacing } from '@/theme';
import type { LocalDate } from '@/types/time';

import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RING_SIZE = 36;

interface WeekStripProps {
  selectedDate: LocalDate;
  maximumDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

/** The calendar week of `selectedDate`, with each date's sleep as a share of the goal. */
export function WeekStrip({ selectedDate, maximumDate, onSelectDate }: WeekStripProps): ReactNode {
  const { analytics } = useServices();
  const { goalHours } = useProfile();
  const { firstWeekday, formatDate, formatNumber } = useFormatter();
  const week = getCalendarWeek(selectedDate, firstWeekday);
  const { data: days = [] } = useUnlockedHistoryQuery(['unlockedDays', week], (access) =>
    analytics.listUnlockedDays(week, access),
  );
  return (
    <Row role="radiogroup">
      {buildDateEntries(listDates(week), days).map(({ date, day }) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={formatDate(date, 'weekdayDayMonthLong')}
          aria-checked={date === selectedDate}
          disabled={date > maximumDate}
          hasHaptics
          style={[styles.date, date === selectedDate && styles.selectedDate]}
          onPress={() => onSelectDate(date)}
        >
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {formatDate(date, 'weekday')}
          </Text>
          <ProgressRing
            size={RING_SIZE}
            fraction={Math.min(1, (day?.asleepMinutes ?? 0) / (goalHours * 60))}
          >
            <Text variant="label">{formatNumber(getDayOfMonth(date))}</Text>
          </ProgressRing>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
  selectedDate: { backgroundColor: colors.primaryGlow },
});
