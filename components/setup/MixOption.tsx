import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMixSummary } from '@/hooks/useMixSummary';
import { useSelectSessionSound } from '@/hooks/useSessionSound';
import type { PlayableMix } from '@/types/mix';

import { SoundOption } from './SoundOption';

export function MixOption({ mix }: { mix: PlayableMix }): ReactNode {
  const { t } = useTranslation();
  const selectSound = useSelectSessionSound();
  const { artwork } = useMixSummary(mix);
  const { id, name, layers, timerMin } = mix;
  return (
    <SoundOption
      id={id}
      title={name}
      subtitle={t('player.soundCount', { count: layers.length })}
      artwork={<Image aria-hidden source={artwork} style={StyleSheet.absoluteFill} />}
      onPress={() => selectSound({ type: 'mix', id, title: name, timerMin })}
    />
  );
}
