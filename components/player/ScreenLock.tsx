import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { radii } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { Cover } from '../library/Cover';
import { DimBackground } from '../ui/DimBackground';
import { HoldButton } from '../ui/HoldButton';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Replaces the Player's controls, so that a child's taps change nothing. */
export function ScreenLock({
  track,
  onUnlock,
}: {
  track: CatalogTrack;
  onUnlock(): void;
}): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(() => true);
  return (
    <Screen
      background={<DimBackground />}
      footer={<HoldButton label={t('player.lock.holdToUnlock')} onComplete={onUnlock} />}
    >
      <StatusBar hidden />
      <Column align="center" justify="center" gap="lg" style={styles.content}>
        <Cover track={track} style={styles.cover} />
        <Text role="heading" variant="title" color="dimText" align="center">
          {track.title}
        </Text>
        <Row gap="sm">
          <Icon name="lock-closed" size={14} color="dimText" />
          <Text variant="caption" color="dimText">
            {t('player.lock.status')}
          </Text>
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cover: { width: 240, height: 240, borderRadius: radii.sheet, opacity: 0.45 },
});
