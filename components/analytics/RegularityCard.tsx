import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateEntry } from '@/domain/analytics/metrics';
import type { NightSummary } from '@/domain/analytics/nightStatistics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { getCircularDifference, getMinutesUntil } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';

import { DayColumnChart, type ColumnBar } from './DayColumnChart';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

const AXIS_PADDING_MINUTES = 15;
const TICK_MINUTES = [0, 3, 6, 9, 12, 15, 18, 21].map((hour) => hour * 60);
/** Keeps the label of an hour clear of the labels of the averages. */
const TICK_CLEARANCE_MINUTES = 60;

interface RegularityCardProps {
  entries: DateEntry[];
  summary: NightSummary;
}

export function RegularityCard({ entries, summary }: RegularityCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay, uses24HourClock } = useFormatter();

  /** In minutes after the average bedtime, which keeps a night contiguous across midnight. */
  function getSleepBar(times: Pick<SleepDay, 'bedtimeMinute' | 'wakeMinute'>): ColumnBar {
    const from = getCircularDifference(summary.bedtimeMinute, times.bedtimeMinute);
    const to = from + getMinutesUntil(times.bedtimeMinute, times.wakeMinute);
    return { from, to, color: colors.primaryBright };
  }

  const averageBar = getSleepBar(summary);
  const bars = [averageBar, ...entries.flatMap(({ day }) => (day ? getSleepBar(day) : []))];
  const averages = [
    {
      name: 'bedtime',
      value: averageBar.from,
      label: formatMinuteOfDay(summary.bedtimeMinute),
      deviationMinutes: summary.bedtimeDeviationMinutes,
    },
    {
      name: 'wakeTime',
      value: averageBar.to,
      label: formatMinuteOfDay(summary.wakeMinute),
      deviationMinutes: summary.wakeDeviationMinutes,
    },
  ] as const;
  const hourTicks = TICK_MINUTES.map((minute) => ({
    value: getMinutesUntil(summary.bedtimeMinute, minute),
    label: formatMinuteOfDay(minute),
  })).filter(({ value }) => Math.min(value, averageBar.to - value) >= TICK_CLEARANCE_MINUTES);
  return (
    <Card title={t('analytics.regularity.title')}>
      <Row gap="md" align="flex-start">
        {averages.map(({ name, label, deviationMinutes }) => (
          <Column key={name} fill>
            <Stat label={t(`analytics.regularity.${name}`)} value={label} />
            <Text variant="caption" color="textSecondary">
              {t('analytics.regularity.deviation', { duration: formatDuration(deviationMinutes) })}
            </Text>
          </Column>
        ))}
      </Row>
      <DayColumnChart
        entries={entries}
        height={148}
        axisWidth={uses24HourClock ? 44 : 56}
        domain={{
          top: Math.min(...bars.map(({ from }) => from)) - AXIS_PADDING_MINUTES,
          bottom: Math.max(...bars.map(({ to }) => to)) + AXIS_PADDING_MINUTES,
        }}
        ticks={[
          ...hourTicks,
          ...averages.map(({ value, label }) => ({ value, label, isReference: true })),
        ]}
        getBars={(day) => [getSleepBar(day)]}
        describeDay={(day) =>
          t('common.range', {
            start: formatMinuteOfDay(day.bedtimeMinute),
            end: formatMinuteOfDay(day.wakeMinute),
          })
        }
      />
    </Card>
  );
}
