import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTrack } from '@/hooks/useCatalog';
import { useDeviceVoice, useShouldOfferVoice } from '@/hooks/useDeviceVoice';
import { useFormatter } from '@/hooks/useFormatter';
import { useMediaPreferences } from '@/hooks/useLibrary';
import { useMediaAction } from '@/hooks/useMediaAction';
import { usePlayback, usePlaybackProgress } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { getTimerRemainingMin } from '@/stores/playbackProgressStore';
import { layout, spacing } from '@/theme';
import type { LibraryTrack } from '@/types/library';
import type { VoiceChoice } from '@/types/playback';

import { BackgroundSoundSheet } from './BackgroundSoundSheet';
import { TimerSheet } from './TimerSheet';
import { VoiceSheet } from './VoiceSheet';
import { DownloadControl } from '../library/DownloadControl';
import type { ButtonAction } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 24;

interface ActionButtonProps extends ButtonAction {
  icon: ReactNode;
  caption: string;
  isDisabled?: boolean;
}

function ActionButton({ icon, label, caption, isDisabled, onPress }: ActionButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.action} onPress={onPress}>
      <Column justify="center" style={styles.icon}>
        {icon}
      </Column>
      <Text variant="label" color="textSecondary" align="center" numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
}

function renderIcon(name: IconName): ReactNode {
  return <Icon name={name} size={ICON_SIZE} color="primaryText" />;
}

function useTimerCaption(): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const timer = usePlayback((state) => state.timer);
  const remainingMin = usePlaybackProgress(getTimerRemainingMin);
  if (remainingMin !== null) return formatDuration(remainingMin);
  return t(timer === null ? 'player.timer.none' : 'player.timer.atEnd');
}

/** The timer, background sound, voice and download buttons, with their sheets. */
export function PlayerActions({
  track,
  isActive,
}: {
  track: LibraryTrack;
  isActive: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const { backgroundSoundId, voice } = useMediaPreferences();
  const backgroundSound = useTrack(backgroundSoundId ?? '');
  const deviceVoice = useDeviceVoice(track);
  const timerCaption = useTimerCaption();
  const [openedSheet, setOpenedSheet] = useState<'timer' | 'background' | 'voice' | null>(null);
  const shouldOfferVoice = useShouldOfferVoice(deviceVoice) && isActive;
  const sheet = openedSheet ?? (shouldOfferVoice ? 'voice' : null);
  const closeSheet = (): void => setOpenedSheet(null);

  function selectVoice(choice: VoiceChoice): void {
    closeSheet();
    runAction(() => playback.setVoice(choice));
  }

  return (
    <Row align="flex-start" style={styles.row}>
      <ActionButton
        icon={renderIcon('timer-outline')}
        label={t('player.timer.label', { setting: timerCaption })}
        caption={isActive ? timerCaption : t('player.timer.title')}
        isDisabled={!isActive}
        onPress={() => setOpenedSheet('timer')}
      />
      <ActionButton
        icon={renderIcon(backgroundSound ? 'rainy' : 'rainy-outline')}
        label={t('player.background.label', {
          sound: backgroundSound?.title ?? t('player.background.none'),
        })}
        caption={backgroundSound?.title ?? t('player.background.action')}
        isDisabled={!isActive}
        onPress={() => setOpenedSheet('background')}
      />
      {track.credits.isSyntheticVoice && (
        <ActionButton
          icon={renderIcon(voice === 'device' && deviceVoice ? 'mic' : 'mic-outline')}
          label={t('player.voice.action')}
          caption={t('player.voice.action')}
          isDisabled={!isActive}
          onPress={() => setOpenedSheet('voice')}
        />
      )}
      <DownloadControl track={track}>{(action) => <ActionButton {...action} />}</DownloadControl>
      {sheet === 'timer' && <TimerSheet kind={track.kind} onClose={closeSheet} />}
      {sheet === 'background' && <BackgroundSoundSheet onClose={closeSheet} />}
      {sheet === 'voice' && (
        <VoiceSheet track={track} deviceVoice={deviceVoice} onSelect={selectVoice} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
  },
  icon: { height: ICON_SIZE + spacing.xs },
});
