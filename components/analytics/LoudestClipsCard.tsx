import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/time/zonedTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionClip } from '@/services/analytics/analyticsService';

import { SnoreClipRow } from '../snoring/SnoreClipRow';
import { Card } from '../ui/Card';

export function LoudestClipsCard({ clips }: { clips: SessionClip[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (clips.length === 0) return null;
  return (
    <Card title={t('analytics.snoring.loudest')}>
      {clips.map(({ event, session: { timeZone } }) => (
        <SnoreClipRow
          key={event.id}
          event={event}
          timeZone={timeZone}
          dateText={formatDate(getLocalDate(event.start, timeZone), 'dayMonth')}
        />
      ))}
    </Card>
  );
}
