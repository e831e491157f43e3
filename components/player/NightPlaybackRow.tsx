import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMediaAction } from '@/hooks/useMediaAction';
import { useNowPlaying } from '@/hooks/useNowPlaying';
import { usePlaybackToggle, type PlaybackToggle } from '@/hooks/usePlaybackToggle';
import { useServices } from '@/hooks/useServices';
import { useSessionSound } from '@/hooks/useSessionSound';
import { colors, layout, radii, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlaybackRowProps {
  title: string;
  subtitle: string;
  toggle: PlaybackToggle;
}

function PlaybackRow({ title, subtitle, toggle }: PlaybackRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="region" aria-label={t('player.nowPlaying')} gap="md" style={styles.row}>
      <Icon name="musical-notes-outline" color="dimText" />
      <Column fill>
        <Text variant="bodyStrong" color="dimText" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="dimText" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <Touchable aria-label={toggle.label} style={styles.button} onPress={toggle.onPress}>
        <Icon name={toggle.icon} color="dimText" />
      </Touchable>
    </Row>
  );
}

/** The dim counterpart of the mini player, for the Tracking screen. */
export function NightPlaybackRow(): ReactNode {
  const { t } = useTranslation();
  const { sessionSound } = useServices();
  const runAction = useMediaAction();
  const nowPlaying = useNowPlaying();
  const toggle = usePlaybackToggle();
  const { sound, isUnavailable, description } = useSessionSound();

  if (nowPlaying) return <PlaybackRow {...nowPlaying} toggle={toggle} />;
  if (!sound) return null;
  if (isUnavailable) {
    return (
      <Text variant="caption" color="dimText" align="center">
        {description}
      </Text>
    );
  }
  // A sound that becomes available later waits for a tap, so that it wakes no one.
  const playSound = (): void => runAction(() => sessionSound.playSound(sound));
  return (
    <PlaybackRow
      title={sound.title}
      subtitle={description}
      toggle={{ icon: 'play', label: t('player.play'), onPress: playSound }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.dimBorder,
  },
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
