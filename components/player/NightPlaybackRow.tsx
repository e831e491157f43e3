import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useNowPlaying } from '@/hooks/useNowPlaying';
import { usePlaybackToggle } from '@/hooks/usePlaybackToggle';
import { useServices } from '@/hooks/useServices';
import { colors, layout, radii, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The dim counterpart of the mini player, for the Tracking screen. */
export function NightPlaybackRow(): ReactNode {
  const { t } = useTranslation();
  const nowPlaying = useNowPlaying();
  const toggle = usePlaybackToggle();
  const sound = useStore(useServices().sessionSetupStore, (setup) => setup.sound);

  if (!nowPlaying) {
    if (!sound) return null;
    return (
      <Text variant="caption" color="dimText" align="center">
        {t('player.sessionSoundFailed', { title: sound.title })}
      </Text>
    );
  }
  return (
    <Row role="region" aria-label={t('player.nowPlaying')} gap="md" style={styles.row}>
      <Icon name="musical-notes-outline" color="dimText" />
      <Column fill>
        <Text variant="bodyStrong" color="dimText" numberOfLines={1}>
          {nowPlaying.title}
        </Text>
        <Text variant="caption" color="dimText" numberOfLines={1}>
          {nowPlaying.subtitle}
        </Text>
      </Column>
      <Touchable aria-label={toggle.label} style={styles.button} onPress={toggle.onPress}>
        <Icon name={toggle.icon} color="dimText" />
      </Touchable>
    </Row>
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
