import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClipPlayback } from '@/hooks/useClipPlayback';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { RecordedSnoreEvent } from '@/types/sleep';

import { ClipWaveform } from './ClipWaveform';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SnoreClipRowProps {
  event: RecordedSnoreEvent;
  timeZone: string;
  /** Shown before the time, in lists that span several nights. */
  dateText?: string;
}

export function SnoreClipRow({ event, timeZone, dateText }: SnoreClipRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { history } = useServices();
  const { progress, togglePlayback } = useClipPlayback(event.clip);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPlaying = progress !== null;
  const time = [dateText, formatTime(event.start, timeZone)].filter(Boolean).join(' ');
  return (
    <Row gap="sm">
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        tone={isPlaying ? 'primary' : 'neutral'}
        label={t(isPlaying ? 'snoring.clips.stop' : 'snoring.clips.play', { time })}
        onPress={togglePlayback}
      />
      <Column style={{ minWidth: 96, flexShrink: 1 }}>
        <Text variant="bodyStrong">{time}</Text>
        <Text variant="caption" color="textMuted">
          {t('snoring.clips.details', {
            decibels: Math.round(event.peakDb),
            seconds: Math.round(event.clip.durationSec),
          })}
        </Text>
      </Column>
      <ClipWaveform waveform={event.clip.waveform} progress={progress} />
      <IconButton
        icon="trash-outline"
        tone="plain"
        label={t('snoring.clips.delete', { time })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('snoring.clips.deleteTitle')}
          message={t('snoring.clips.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => history.deleteSnoreEvent(event)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
