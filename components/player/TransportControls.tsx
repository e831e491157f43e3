import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useMediaAction } from '@/hooks/useMediaAction';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { colors, radii } from '@/theme';
import type { CatalogTrack } from '@/types/media';
import type { ActiveTrack } from '@/types/playback';

import { SkipButton } from './SkipButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface TransportControlsProps {
  track: CatalogTrack;
  /** Undefined while another track, or none, is active. */
  status: ActiveTrack['status'] | undefined;
  isLocked: boolean;
}

export function TransportControls({ track, status, isLocked }: TransportControlsProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const isActive = status !== undefined;
  const isPlaying = usePlayback((state) => state.isPlaying) && isActive;
  const isLoading = status === 'loading' || status === 'preparingVoice';
  const isMusic = track.kind === 'music';
  const playTrack = (): void => runAction(() => playback.playTrack(track.id));

  if (isLocked) return <Button icon="lock-open" label={t('library.unlock')} onPress={playTrack} />;
  return (
    <Row justify="center" gap="xl">
      <SkipButton direction="back" isMusic={isMusic} isDisabled={!isActive || isLoading} />
      <Touchable
        aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
        hasHaptics
        style={styles.playButton}
        onPress={isPlaying ? playback.pause : playTrack}
      >
        {isPlaying && (isLoading || status === 'buffering') ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon name={isPlaying ? 'pause' : 'play'} size={32} />
        )}
      </Touchable>
      <SkipButton
        direction="forward"
        isMusic={isMusic}
        isDisabled={!isActive || isLoading || status === 'finished'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  playButton: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 24px ${colors.primaryGlow}`,
  },
});
