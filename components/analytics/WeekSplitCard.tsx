import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NightSummary, WeekSplit } from '@/domain/analytics/nightStatistics';
import { useFormatter } from '@/hooks/useFormatter';
import { useMetricFormatter } from '@/hooks/useMetricFormatter';
import { colors, radii, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

function GroupColumn({
  name,
  summary,
}: {
  name: keyof WeekSplit;
  summary: NightSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const formatQuality = useMetricFormatter('quality');
  const statistics = [
    { label: t('analytics.metrics.asleep'), value: formatDuration(summary.asleepMinutes) },
    { label: t('sleep.facts.bedtime'), value: formatMinuteOfDay(summary.bedtimeMinute) },
    { label: t('sleep.facts.wakeTime'), value: formatMinuteOfDay(summary.wakeMinute) },
    { label: t('analytics.metrics.quality'), value: formatQuality(summary.qualityScore) },
  ];
  return (
    <Column fill gap="sm" style={styles.column}>
      <Column accessible>
        <Text variant="bodyStrong" color={name === 'weekend' ? 'accent' : 'primaryText'}>
          {t(`analytics.weekSplit.${name}`)}
        </Text>
        <Text variant="label" color="textMuted">
          {t('analytics.nights', { count: summary.nightCount })}
        </Text>
      </Column>
      <Divider />
      {statistics.map((statistic) => (
        <Stat key={statistic.label} size="titleSmall" {...statistic} />
      ))}
    </Column>
  );
}

export function WeekSplitCard({ weekdays, weekend }: WeekSplit): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('analytics.weekSplit.title')}>
      {weekdays && weekend ? (
        <Row gap="sm" align="stretch">
          <GroupColumn name="weekdays" summary={weekdays} />
          <GroupColumn name="weekend" summary={weekend} />
        </Row>
      ) : (
        <Text variant="caption" color="textMuted">
          {t('analytics.weekSplit.empty')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.control },
});
