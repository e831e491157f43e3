import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNap } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { spacing } from '@/theme';
import type { EndedSession } from '@/types/sleep';

import { GoalProgress } from './GoalProgress';
import { QualityRing } from './QualityRing';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

export function ScoreSummary({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent } = useFormatter();
  const schedule = useProfile();
  const { asleepMinutes, inBedMinutes, efficiency, consistencyScore, qualityScore } = session;
  return (
    <Column gap="lg" style={{ paddingBottom: spacing.xs }}>
      <Row gap="lg">
        <QualityRing score={qualityScore} size="large" />
        <Column fill gap="sm">
          <Column>
            <Text variant="titleLarge" numberOfLines={1} adjustsFontSizeToFit>
              {formatDuration(asleepMinutes)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('sleep.asleepOfInBed', { duration: formatDuration(inBedMinutes) })}
            </Text>
          </Column>
          <Row gap="lg" wrap>
            {efficiency !== null && (
              <Stat
                size="titleSmall"
                label={t('sleep.efficiency')}
                value={formatPercent(efficiency)}
              />
            )}
            {consistencyScore !== null && (
              <Stat
                size="titleSmall"
                label={t('sleep.consistency')}
                value={formatNumber(consistencyScore)}
              />
            )}
          </Row>
        </Column>
      </Row>
      {!isNap(session, schedule) && <GoalProgress asleepMinutes={asleepMinutes} />}
    </Column>
  );
}
