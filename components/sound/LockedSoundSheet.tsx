import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { getCategoryArt } from '@/data/soundCategories';
import { useServices } from '@/hooks/useServices';
import { radii } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LockedSoundSheetProps {
  track: CatalogTrack;
  onUnlock(): void;
  onClose(): void;
}

/** Plays the sound's public preview while it is open. */
export function LockedSoundSheet({ track, onUnlock, onClose }: LockedSoundSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api, previewPlayer } = useServices();
  const { playingId, progress } = useStore(previewPlayer.store);
  const { id, previewUrl } = track;
  const isPlaying = playingId === id;
  const { mutate: playPreview } = useMutation({
    mutationFn: (url: string) => previewPlayer.play(id, { uri: api.resolveUrl(url) }),
    onError: () => toast.error(t('player.refusals.failed')),
  });

  useEffect(() => {
    if (previewUrl) playPreview(previewUrl);
    return previewPlayer.stop;
  }, [playPreview, previewPlayer, previewUrl]);

  return (
    <BottomSheet title={track.title} onClose={onClose}>
      <Image aria-hidden source={getCategoryArt(track.category)} style={styles.artwork} />
      {previewUrl !== null && (
        <Row gap="md">
          <IconButton
            icon={isPlaying ? 'stop' : 'play'}
            label={t(isPlaying ? 'sounds.preview.stop' : 'sounds.preview.play')}
            onPress={() => (isPlaying ? previewPlayer.stop() : playPreview(previewUrl))}
          />
          <Column fill gap="sm">
            <Text variant="captionStrong">{t('sounds.preview.title')}</Text>
            <ProgressBar fraction={progress} />
          </Column>
        </Row>
      )}
      <Text color="textSecondary">{t('sounds.preview.message')}</Text>
      <Button label={t('library.unlock')} onPress={onUnlock} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 168, borderRadius: radii.card },
});
