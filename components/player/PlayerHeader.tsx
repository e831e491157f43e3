import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import type { CatalogTrack } from '@/types/media';

import { AboutSheet } from './AboutSheet';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Row } from '../ui/Stack';

export function PlayerHeader({
  track,
  onLock,
}: {
  track: CatalogTrack;
  onLock(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { library } = useServices();
  const isFavorite = useLibrary(({ favoriteIds }) => favoriteIds.includes(track.id));
  const favoriteToggle = useMutation({ mutationFn: () => library.toggleFavorite(track.id) });
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const buttons = (
    <Row gap="sm">
      {track.kind === 'kidsStory' && (
        <IconButton
          icon="lock-closed-outline"
          tone="onImage"
          label={t('player.lock.action')}
          onPress={onLock}
        />
      )}
      <IconButton
        icon="information"
        tone="onImage"
        label={t('player.about.action')}
        onPress={() => setIsAboutOpen(true)}
      />
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        tone="onImage"
        label={t(isFavorite ? 'library.favorites.remove' : 'library.favorites.add')}
        onPress={favoriteToggle.mutate}
      />
    </Row>
  );
  return (
    <>
      <ScreenHeader exit="collapse" isOnImage trailing={buttons} />
      {isAboutOpen && <AboutSheet track={track} onClose={() => setIsAboutOpen(false)} />}
    </>
  );
}
