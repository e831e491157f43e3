import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaAction } from '@/hooks/useMediaAction';
import { useMixSummary } from '@/hooks/useMixSummary';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { colors, radii, spacing } from '@/theme';
import type { PlayableMix } from '@/types/mix';

import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MixCardProps {
  mix: PlayableMix;
  isReadOnly?: boolean;
  /** Controls at the end of the card. */
  children?: ReactNode;
}

export function MixCard({ mix, isReadOnly, children }: MixCardProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const { artwork, layersText } = useMixSummary(mix);
  const isActive = usePlayback(({ activeMix }) => activeMix?.id === mix.id);
  const isPlaying = usePlayback((state) => state.isPlaying && isActive);
  const playMix = (): void =>
    runAction(isActive ? playback.resume : () => playback.playMix({ ...mix, title: mix.name }));
  return (
    <Card style={[styles.card, isPlaying && styles.playingCard]}>
      <Touchable
        aria-label={isPlaying ? t('player.pause') : t('mixer.list.play', { name: mix.name })}
        accessibilityHint={layersText}
        style={styles.summary}
        onPress={isPlaying ? playback.pause : playMix}
      >
        <View style={styles.artwork}>
          <Image aria-hidden source={artwork} style={StyleSheet.absoluteFill} />
          <IconBadge
            icon={isPlaying ? 'pause' : 'play'}
            tone={isPlaying ? 'primary' : 'onImage'}
            size={32}
          />
        </View>
        <Column fill>
          <Text variant="bodyStrong">{mix.name}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {layersText}
          </Text>
          {isReadOnly && (
            <Text variant="caption" color="accent">
              {t('mixer.list.readOnly')}
            </Text>
          )}
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginBottom: spacing.sm,
  },
  playingCard: { borderColor: colors.primaryText },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  artwork: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
});
