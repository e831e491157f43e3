import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { layout } from '@/theme';
import type { CheckIn, EndedSession } from '@/types/sleep';

import { CheckInFields } from './CheckInFields';
import { MoodFace } from './MoodFace';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

/** Shows the night's mood and tags. Edits are saved as they are made. */
export function CheckInCard({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { history } = useServices();
  const [draft, setDraft] = useState<CheckIn | null>(null);
  const save = useMutation({
    mutationFn: (checkIn: CheckIn) => history.saveCheckIn(session.id, checkIn),
  });
  const { mood, tags } = session;

  function handleChange(checkIn: CheckIn): void {
    setDraft(checkIn);
    save.mutate(checkIn);
  }

  return (
    <Card title={t('checkIn.summaryTitle')}>
      <ListRow
        leading={
          mood ? (
            <MoodFace mood={mood} size={layout.touchTarget} isSelected />
          ) : (
            <IconBadge icon="add" />
          )
        }
        title={t(mood ? `checkIn.moods.${mood}` : 'checkIn.summaryEmpty')}
        subtitle={tags.map((tag) => t(`checkIn.tags.${tag}`)).join(' · ') || t('checkIn.noTags')}
        onPress={() => setDraft({ mood, tags })}
      />
      {draft && (
        <BottomSheet title={t('checkIn.summaryTitle')} onClose={() => setDraft(null)}>
          <CheckInFields value={draft} onChange={handleChange} />
          <Button label={t('common.done')} onPress={() => setDraft(null)} />
        </BottomSheet>
      )}
    </Card>
  );
}
