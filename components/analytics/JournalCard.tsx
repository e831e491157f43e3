import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNap } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useProfile } from '@/hooks/useProfile';
import { joinDetails } from '@/hooks/useTrackText';
import type { EndedSession } from '@/types/sleep';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { ProgressRing } from '../ui/ProgressRing';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_ROW_COUNT = 3;
const RING_SIZE = 44;
const SOURCE_ICONS = {
  tracked: 'moon-outline',
  manual: 'create-outline',
  healthStore: 'heart-outline',
} as const;

function JournalRow({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, formatTimeRange } = useFormatter();
  const schedule = useProfile();
  const openSession = useOpenSession();
  const { qualityScore } = session;
  const date = formatDate(session.sleepDate, 'weekdayDayMonth');
  const badge =
    qualityScore === null ? (
      <IconBadge icon={SOURCE_ICONS[session.source]} />
    ) : (
      <ProgressRing fraction={qualityScore / 100} size={RING_SIZE}>
        <Text variant="captionStrong">{formatNumber(qualityScore)}</Text>
      </ProgressRing>
    );
  return (
    <Touchable onPress={() => openSession(session)}>
      <Row gap="md">
        {badge}
        <Column fill>
          <Text variant="bodyStrong">
            {isNap(session, schedule) ? t('analytics.journal.nap', { date }) : date}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              formatDuration(session.asleepMinutes),
              formatTimeRange(session, session.timeZone),
            ])}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

/** Reaches every session, including naps and the shorter part of a split night. */
export function JournalCard({ sessions }: { sessions: EndedSession[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card>
      {visibleSessions.map((session) => (
        <JournalRow key={session.id} session={session} />
      ))}
      {sessions.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={t(isExpanded ? 'analytics.journal.collapse' : 'analytics.journal.expand', {
            sessionCount: sessions.length,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
