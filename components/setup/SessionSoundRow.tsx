import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionSound } from '@/hooks/useSessionSound';

import { ListRow } from '../ui/ListRow';

export function SessionSoundRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { sound, isNarration, description } = useSessionSound();
  return (
    <ListRow
      icon={isNarration ? 'book-outline' : 'musical-notes-outline'}
      title={sound?.title ?? t('mixer.session.title')}
      subtitle={description}
      onPress={() => router.navigate('/session-sound')}
    />
  );
}
