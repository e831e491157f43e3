import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSnoringBars } from '@/domain/scores/intensityBars';
import { sumSnoreMinutes } from '@/domain/snoring/snoreEvents';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionDetail } from '@/services/history/historyService';
import { colors, spacing } from '@/theme';

import { IntensityLane } from '../sleep/IntensityLane';
import { TimeAxis } from '../sleep/TimeAxis';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const LANE_HEIGHT = 64;

/** When the snoring of a night happened, and how loud it was. */
export function SnoreTimelineCard({ session, snoreEvents }: SessionDetail): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const duration = formatDuration(Math.max(1, sumSnoreMinutes(snoreEvents)));
  return (
    <Card
      title={formatDate(session.sleepDate, 'weekdayDayMonthLong')}
      style={{ marginBottom: spacing.md }}
    >
      <Text variant="title">{t('sleep.scores.snoring', { duration })}</Text>
      <Column gap="xs">
        <IntensityLane
          interval={session}
          bars={buildSnoringBars(snoreEvents)}
          color={colors.accent}
          height={LANE_HEIGHT}
        />
        <TimeAxis session={session} />
      </Column>
    </Card>
  );
}
