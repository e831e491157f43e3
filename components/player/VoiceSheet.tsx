import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isHighQuality } from '@/domain/playback/voices';
import { useVoicePreview } from '@/hooks/useDeviceVoice';
import { useMediaPreferences } from '@/hooks/useLibrary';
import type { CatalogTrack } from '@/types/media';
import type { DeviceVoice } from '@/types/platform/audio';
import type { VoiceChoice } from '@/types/playback';

import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { OptionList, type ChoiceProps } from '../ui/OptionList';
import { Text } from '../ui/Text';

interface VoiceSheetProps {
  track: CatalogTrack;
  deviceVoice: DeviceVoice | null;
  /** Closes the sheet. Dismissing it confirms the current choice. */
  onSelect(voice: VoiceChoice): void;
}

export function VoiceSheet({ track, deviceVoice, onSelect }: VoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { voice } = useMediaPreferences();
  const { isPreviewing, previewVoice } = useVoicePreview(track.summary ?? track.title);
  const choice = voice ?? 'recorded';
  const options: ChoiceProps<VoiceChoice>['options'][number][] = [
    {
      value: 'recorded',
      label: t('player.voice.recorded'),
      description: t('player.voice.recordedHint'),
    },
  ];
  if (deviceVoice) {
    const description = t('player.voice.deviceHint', { name: deviceVoice.name });
    options.push({ value: 'device', label: t('player.voice.device'), description });
  }

  return (
    <BottomSheet title={t('player.voice.title')} onClose={() => onSelect(choice)}>
      {isHighQuality(deviceVoice) && <Text color="textSecondary">{t('player.voice.offer')}</Text>}
      <OptionList
        label={t('player.voice.title')}
        options={options}
        value={deviceVoice ? choice : 'recorded'}
        onChange={onSelect}
      />
      {deviceVoice && (
        <Button
          variant="secondary"
          size="small"
          icon="volume-medium"
          label={t('player.voice.preview')}
          isBusy={isPreviewing}
          onPress={() => previewVoice(deviceVoice.id)}
        />
      )}
      {!isHighQuality(deviceVoice) && (
        <Banner
          icon="information-circle-outline"
          tone="info"
          message={t('player.voice.installHint')}
        />
      )}
    </BottomSheet>
  );
}
