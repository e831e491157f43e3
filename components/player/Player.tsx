import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAvailability, useCover } from '@/hooks/useCatalog';
import { usePlayback } from '@/hooks/usePlayback';
import { joinDetails, useTrackText } from '@/hooks/useTrackText';
import type { LibraryTrack } from '@/types/library';

import { PlayerActions } from './PlayerActions';
import { PlayerHeader } from './PlayerHeader';
import { ScreenLock } from './ScreenLock';
import { SeekBar } from './SeekBar';
import { SpokenText } from './SpokenText';
import { TransportControls } from './TransportControls';
import { HeroImage } from '../ui/HeroImage';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The cover also lies behind the header and, faded out, reaches the title. */
const COVER_OVERLAP = 84;

export function Player({ track }: { track: LibraryTrack }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cover = useCover(track);
  const availability = useAvailability(track);
  const { formatLength } = useTrackText();
  const activeTrack = usePlayback((state) =>
    state.activeTrack?.track.id === track.id ? state.activeTrack : null,
  );
  const [freeHeight, setFreeHeight] = useState(0);
  const [isScreenLocked, setIsScreenLocked] = useState(false);
  if (isScreenLocked) return <ScreenLock track={track} onUnlock={() => setIsScreenLocked(false)} />;

  const isActive = activeTrack !== null;
  const isLocked = availability === 'locked' && !isActive;
  const { narrator, isSyntheticVoice } = track.credits;
  const credit = joinDetails([
    isLocked ? formatLength(track.durationSec ?? 0) : null,
    track.series,
    narrator && t('player.readBy', { narrator }),
    isSyntheticVoice ? t('player.syntheticVoice') : null,
  ]);
  return (
    <Screen
      background={
        <HeroImage
          source={cover}
          height={insets.top + freeHeight + COVER_OVERLAP}
          fadeStart={0.6}
        />
      }
      header={<PlayerHeader track={track} onLock={() => setIsScreenLocked(true)} />}
    >
      <View
        style={styles.coverSpace}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      />
      <Column>
        <Text variant="overline" color="primaryText">
          {t(`player.kinds.${track.kind}`)}
        </Text>
        <Text role="heading" variant="titleLarge">
          {track.title}
        </Text>
        {credit !== '' && (
          <Text variant="caption" color="textMuted">
            {credit}
          </Text>
        )}
        {activeTrack?.isVoiceFallback && (
          <Text role="alert" variant="caption" color="accent">
            {t('player.voice.fallback')}
          </Text>
        )}
      </Column>
      <Column gap={isLocked ? 'lg' : 'none'}>
        <SpokenText track={track} activeTrack={activeTrack} />
        {!isLocked && <SeekBar track={track} isActive={isActive} />}
        <TransportControls track={track} status={activeTrack?.status} isLocked={isLocked} />
      </Column>
      {!isLocked && <PlayerActions track={track} isActive={isActive} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ coverSpace: { flexGrow: 1, minHeight: 64 } });
