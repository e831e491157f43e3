import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNowPlaying } from '@/hooks/useNowPlaying';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackToggle } from '@/hooks/usePlaybackToggle';
import { useServices } from '@/hooks/useServices';
import { colors, layout, radii, spacing } from '@/theme';

import { Cover } from '../library/Cover';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Floats above the tab bar or the home indicator while a track or a mix is active. */
export function MiniPlayer({ bottomOffset }: { bottomOffset: number }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { playback } = useServices();
  const nowPlaying = useNowPlaying();
  const toggle = usePlaybackToggle();
  const isPlaying = usePlayback((state) => state.isPlaying);
  if (!nowPlaying) return null;

  const { title, subtitle, coverTrack, href } = nowPlaying;
  return (
    <Row
      role="region"
      aria-label={t('player.nowPlaying')}
      style={[styles.bar, { bottom: bottomOffset + spacing.sm }]}
    >
      <Touchable style={styles.summary} onPress={() => router.navigate(href)}>
        {coverTrack && <Cover track={coverTrack} style={styles.cover} />}
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {!isPlaying && (
        <IconButton icon="close" tone="plain" label={t('player.stop')} onPress={playback.stop} />
      )}
      <IconButton tone="primary" {...toggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.small + spacing.sm,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  cover: { width: layout.touchTarget, height: layout.touchTarget, borderRadius: radii.small },
});
