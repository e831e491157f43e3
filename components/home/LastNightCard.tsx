import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import type { LastNight } from '@/services/history/historyService';

import { PhaseChart } from '../sleep/PhaseChart';
import { QualityRing } from '../sleep/QualityRing';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function LastNightCard({ session, asleepMinutes, segments }: LastNight): ReactNode {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { formatDate, formatDuration } = useFormatter();
  const { today } = useClock();
  return (
    <Card
      title={
        session.sleepDate === today
          ? t('home.lastNight')
          : formatDate(session.sleepDate, 'weekdayDayMonthLong')
      }
      titleAccessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={() => openSession(session)}
    >
      <Row gap="lg">
        <QualityRing score={session.qualityScore} size="small" />
        <Column fill gap="xs">
          <Text variant="titleSmall">
            {formatDuration(asleepMinutes)}{' '}
            <Text variant="caption" color="textMuted">
              {t('sleep.asleep')}
            </Text>
          </Text>
          {segments.length > 0 && <PhaseChart interval={session} segments={segments} height={48} />}
        </Column>
      </Row>
    </Card>
  );
}
