import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findHighestRiskSession } from '@/domain/analytics/dashboard';
import type { DateEntry } from '@/domain/analytics/metrics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { computePausesPerHour } from '@/domain/snoring/apneaRisk';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';
import type { ApneaRisk } from '@/types/sleep';

import { DayColumnChart, type ColumnBar } from './DayColumnChart';
import { Card } from '../ui/Card';
import { LegendItem } from '../ui/LegendItem';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const MIN_AXIS_PAUSES_PER_HOUR = 6;
const ASSESSED_RISKS = ['low', 'moderate', 'elevated'] as const;
const RISK_COLORS: Record<ApneaRisk, string> = {
  low: colors.success,
  moderate: colors.accent,
  elevated: colors.error,
  insufficient: colors.track,
};

function getRiskBars(day: SleepDay): ColumnBar[] {
  const session = findHighestRiskSession(day);
  if (session === null) return [];
  return [{ from: 0, to: computePausesPerHour(session), color: RISK_COLORS[session.apneaRisk] }];
}

export function ApneaHistoryCard({ entries }: { entries: DateEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const sessions = entries.flatMap(({ day }) => (day && findHighestRiskSession(day)) ?? []);
  if (sessions.length === 0) return null;

  function describeDay(day: SleepDay): string {
    const risk = findHighestRiskSession(day)?.apneaRisk ?? 'insufficient';
    return t('snoring.apnea.title', { level: t(`snoring.apnea.levels.${risk}`) });
  }

  const top = Math.ceil(Math.max(MIN_AXIS_PAUSES_PER_HOUR, ...sessions.map(computePausesPerHour)));
  return (
    <Card title={t('analytics.apnea.title')}>
      <Text variant="caption" color="textSecondary">
        {t('analytics.apnea.description')}
      </Text>
      <DayColumnChart
        entries={entries}
        height={88}
        axisWidth={28}
        domain={{ bottom: 0, top }}
        ticks={[0, top / 2, top].map((value) => ({ value, label: formatNumber(value, 1) }))}
        getBars={getRiskBars}
        describeDay={describeDay}
      />
      <Row justify="space-between" gap="sm" wrap>
        {ASSESSED_RISKS.map((risk) => (
          <Column key={risk} accessible>
            <LegendItem color={RISK_COLORS[risk]} label={t(`analytics.apnea.${risk}`)} />
            <Text variant="bodyStrong">
              {t('analytics.nights', {
                count: sessions.filter(({ apneaRisk }) => apneaRisk === risk).length,
              })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
