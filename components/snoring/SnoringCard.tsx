import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listClipsLoudestFirst } from '@/domain/snoring/snoreEvents';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionDetail } from '@/services/history/historyService';

import { SnoreClipRow } from './SnoreClipRow';
import { SnoringByPhase } from './SnoringByPhase';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const FEATURED_CLIP_COUNT = 3;

export function SnoringCard(detail: SessionDetail): ReactNode {
  const { session, snoreEvents } = detail;
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration } = useFormatter();

  if (session.snoreMinutes === null) {
    const reason = session.isSnoreDetectionOn ? 'inaudible' : 'off';
    return (
      <Card>
        <ListRow
          icon="mic-off-outline"
          title={t(`snoring.${reason}.title`)}
          subtitle={t(`snoring.${reason}.message`)}
        />
      </Card>
    );
  }
  if (snoreEvents.length === 0) {
    return (
      <Card>
        <ListRow
          icon="mic-outline"
          title={t('snoring.none.title')}
          subtitle={t('snoring.none.message')}
        />
      </Card>
    );
  }

  const duration = formatDuration(Math.max(1, session.snoreMinutes));
  const recordedEvents = listClipsLoudestFirst(snoreEvents);
  return (
    <Card title={t('snoring.titleWithDuration', { duration })}>
      <SnoringByPhase {...detail} />
      {recordedEvents.slice(0, FEATURED_CLIP_COUNT).map((event) => (
        <SnoreClipRow key={event.id} event={event} timeZone={session.timeZone} />
      ))}
      {recordedEvents.length > FEATURED_CLIP_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={t('snoring.clips.all', { count: recordedEvents.length })}
          onPress={() => router.navigate(`/session/${session.id}/clips`)}
        />
      )}
    </Card>
  );
}
