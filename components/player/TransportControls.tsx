import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAvailability } from '@/hooks/useCatalog';
import { useMediaAction } from '@/hooks/useMediaAction';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { colors, radii } from '@/theme';
import type { CatalogTrack } from '@/types/media';
import type { ActiveTrack } from '@/types/playback';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SKIP_SEC = 15;

function SkipButton({
  direction,
  isDisabled,
}: {
  direction: 'back' | 'forward';
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  return (
    <Touchable
      aria-label={t(`player.skip.${direction}`, { seconds: SKIP_SEC })}
      disabled={isDisabled}
      style={[styles.button, styles.skipButton]}
      onPress={() => playback.skipBy(direction === 'back' ? -SKIP_SEC : SKIP_SEC)}
    >
      <Icon name={`play-${direction}`} size={18} />
      <Text variant="label" color="textSecondary">
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

interface TransportControlsProps {
  track: CatalogTrack;
  /** Undefined while another track, or none, is active. */
  status: ActiveTrack['status'] | undefined;
}

export function TransportControls({ track, status }: TransportControlsProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const isActive = status !== undefined;
  const isPlaying = usePlayback((state) => state.isPlaying) && isActive;
  const isLocked = useAvailability(track) === 'locked' && !isActive;
  const isLoading = status === 'loading' || status === 'preparingVoice';
  const idleIcon = isLocked ? 'lock-closed' : 'play';
  const idleLabel = t(isLocked ? 'library.unlock' : 'player.play');
  return (
    <Row justify="center" gap="xl">
      <SkipButton direction="back" isDisabled={!isActive || isLoading} />
      <Touchable
        aria-label={isPlaying ? t('player.pause') : idleLabel}
        hasHaptics
        style={[styles.button, styles.playButton]}
        onPress={isPlaying ? playback.pause : () => runAction(() => playback.playTrack(track.id))}
      >
        {isPlaying && (isLoading || status === 'buffering') ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon name={isPlaying ? 'pause' : idleIcon} size={32} />
        )}
      </Touchable>
      <SkipButton
        direction="forward"
        isDisabled={!isActive || isLoading || status === 'finished'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  skipButton: {
    width: 54,
    height: 54,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  playButton: {
    width: 76,
    height: 76,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 24px ${colors.primaryGlow}`,
  },
});
