import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhaseMinutes } from '@/domain/analytics/nightStatistics';
import { sumAsleepMinutes, type SleepDay } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import type { PhaseSegment } from '@/types/sleep';

import { GoalProgress } from '../sleep/GoalProgress';
import { PhaseChart } from '../sleep/PhaseChart';
import { PhaseShares } from '../sleep/PhaseShares';
import { QualityRing } from '../sleep/QualityRing';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 96;

interface NightCardProps {
  day: SleepDay;
  segments: PhaseSegment[];
}

export function NightCard({ day, segments }: NightCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const openSession = useOpenSession();
  const { asleepMinutes, mainSession: session } = day;
  const otherMinutes = asleepMinutes - sumAsleepMinutes(day.nightSessions);
  const phaseMinutes = getPhaseMinutes(day);
  return (
    <Card
      title={t('analytics.night.title')}
      titleAccessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={() => openSession(session)}
    >
      <Row gap="lg">
        {session.qualityScore !== null && <QualityRing score={session.qualityScore} size="small" />}
        <Column fill gap="xs">
          <Text variant="titleLarge">{formatDuration(asleepMinutes)}</Text>
          <GoalProgress asleepMinutes={asleepMinutes} />
        </Column>
      </Row>
      {otherMinutes > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('analytics.night.otherSleep', { duration: formatDuration(otherMinutes) })}
        </Text>
      )}
      {segments.length > 0 && (
        <PhaseChart
          interval={{ start: segments[0].start, end: segments[segments.length - 1].end }}
          segments={segments}
          height={CHART_HEIGHT}
        />
      )}
      <Row justify="space-between">
        <Stat
          size="titleSmall"
          label={t('sleep.facts.bedtime')}
          value={formatMinuteOfDay(day.bedtimeMinute)}
        />
        <Stat
          size="titleSmall"
          align="right"
          label={t('sleep.facts.wakeTime')}
          value={formatMinuteOfDay(day.wakeMinute)}
        />
      </Row>
      {phaseMinutes && (
        <>
          <Divider />
          <PhaseShares phaseMinutes={phaseMinutes} />
        </>
      )}
    </Card>
  );
}
