import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKGROUND_SOUND_IDS } from '@/data/soundCategories';
import { useCatalog } from '@/hooks/useCatalog';
import { useFormatter } from '@/hooks/useFormatter';
import { useMediaPreferences } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { MAX_VOLUME } from '@/types/mix';

import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { OptionList } from '../ui/OptionList';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';

export function BackgroundSoundSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { playback } = useServices();
  const { backgroundSoundId, backgroundVolume } = useMediaPreferences();
  const tracksById = useCatalog((state) => state.tracksById);
  const sounds = BACKGROUND_SOUND_IDS.flatMap((id) => tracksById.get(id) ?? []);
  return (
    <BottomSheet title={t('player.background.title')} onClose={onClose}>
      <OptionList
        label={t('player.background.title')}
        options={[
          { value: null, label: t('player.background.none') },
          ...sounds.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={backgroundSoundId}
        onChange={playback.setBackgroundSound}
      />
      <Card
        title={t('player.background.volume')}
        titleAccessory={
          <Text variant="caption" color="textSecondary" isTabular>
            {formatNumber(backgroundVolume)}
          </Text>
        }
      >
        <Slider
          label={t('player.background.volume')}
          value={backgroundVolume}
          maximum={MAX_VOLUME}
          onChange={playback.setBackgroundVolume}
        />
      </Card>
    </BottomSheet>
  );
}
