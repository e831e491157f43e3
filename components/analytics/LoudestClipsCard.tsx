import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodUnit } from '@/domain/analytics/periods';
import { getLocalDate } from '@/domain/time/zonedTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionClip } from '@/services/analytics/analyticsService';
import type { LocalDate } from '@/types/time';

import { SnoreClipRow } from '../snoring/SnoreClipRow';
import { Card } from '../ui/Card';

interface LoudestClipsCardProps {
  clips: SessionClip[];
  unit: PeriodUnit;
}

export function LoudestClipsCard({ clips, unit }: LoudestClipsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (clips.length === 0) return null;

  function formatClipDate(date: LocalDate): string | undefined {
    if (unit === 'day') return undefined;
    if (unit === 'week') return formatDate(date, 'weekday');
    return t('analytics.snoring.dateBeforeTime', { date: formatDate(date, 'dayMonth') });
  }

  return (
    <Card title={t('analytics.snoring.loudest')}>
      {clips.map(({ event, session: { timeZone } }) => (
        <SnoreClipRow
          key={event.id}
          event={event}
          timeZone={timeZone}
          dateText={formatClipDate(getLocalDate(event.start, timeZone))}
        />
      ))}
    </Card>
  );
}
