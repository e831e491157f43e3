import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhaseMinutes } from '@/domain/analytics/nightStatistics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { colors, phaseColors } from '@/theme';
import type { Phase } from '@/types/epoch';

import { DayColumnChart, stackPhaseBars, type ColumnBar } from './DayColumnChart';
import { MetricSummary } from './MetricSummary';
import type { TrendCardProps } from './trendCardProps';
import { PhaseLabel } from '../sleep/PhaseLabel';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { LegendItem } from '../ui/LegendItem';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 156;
const ROUNDING_TOLERANCE_MINUTES = 2;
const SLEEP_PHASES: Phase[] = ['deep', 'light', 'rem'];

/** Sleep from sessions without phases is stacked on top, in a neutral color. */
function getDurationBars(day: SleepDay): ColumnBar[] {
  const phaseMinutes = getPhaseMinutes(day);
  const phaseBars = phaseMinutes ? stackPhaseBars(SLEEP_PHASES, phaseMinutes) : [];
  const from = phaseBars.at(-1)?.to ?? 0;
  const isCovered = phaseBars.length > 0 && day.asleepMinutes - from <= ROUNDING_TOLERANCE_MINUTES;
  return isCovered
    ? phaseBars
    : [...phaseBars, { from, to: day.asleepMinutes, color: colors.textMuted }];
}

export function DurationCard({ unit, entries, metrics }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const { goalHours } = useProfile();
  const days = entries.flatMap(({ day }) => day ?? []);
  if (days.length === 0) return null;

  const goalMinutes = goalHours * 60;
  const nightMinutes = metrics.asleep.series.filter((minutes) => minutes !== null);
  const barColors = days.flatMap(getDurationBars).map(({ color }) => color);
  const ticks = [0, Math.floor(goalHours / 2), goalHours].map((hours) => ({
    value: hours * 60,
    label: t('common.hours', { hours: formatNumber(hours, 2) }),
    isReference: hours === goalHours,
  }));
  return (
    <Card>
      <MetricSummary
        size="titleLarge"
        label={t('analytics.duration.average')}
        metric={metrics.asleep}
        unit={unit}
      />
      <DayColumnChart
        entries={entries}
        height={CHART_HEIGHT}
        axisWidth={36}
        domain={{ bottom: 0, top: Math.max(goalMinutes, ...days.map((day) => day.asleepMinutes)) }}
        ticks={ticks}
        getBars={getDurationBars}
        describeDay={(day) =>
          t('analytics.duration.asleep', { duration: formatDuration(day.asleepMinutes) })
        }
      />
      <Row wrap gap="md" justify="center">
        {SLEEP_PHASES.filter((phase) => barColors.includes(phaseColors[phase])).map((phase) => (
          <PhaseLabel key={phase} phase={phase} />
        ))}
        {barColors.includes(colors.textMuted) && (
          <LegendItem color={colors.textMuted} label={t('analytics.duration.noPhases')} />
        )}
      </Row>
      {nightMinutes.length > 0 && (
        <>
          <Divider />
          <Text variant="caption" color="textSecondary" align="center">
            {t('analytics.duration.goalReached', {
              goal: formatDuration(goalMinutes),
              reachedCount: nightMinutes.filter((minutes) => minutes >= goalMinutes).length,
              count: nightMinutes.length,
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
