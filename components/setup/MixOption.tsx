import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLimits } from '@/hooks/useLimits';
import { useMixSummary } from '@/hooks/useMixSummary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useServices } from '@/hooks/useServices';
import type { PlayableMix } from '@/types/mix';

import { SoundOption } from './SoundOption';

export function MixOption({ mix }: { mix: PlayableMix }): ReactNode {
  const { t } = useTranslation();
  const { sessionSetupStore } = useServices();
  const { maxMixLayerCount } = useLimits();
  const openPaywall = useOpenPaywall();
  const { artwork } = useMixSummary(mix);
  const { id, name, layers, timerMin } = mix;

  function selectMix(): void {
    if (layers.length > maxMixLayerCount) openPaywall('mixLayers');
    else sessionSetupStore.setState({ sound: { type: 'mix', id, title: name, timerMin } });
  }

  return (
    <SoundOption
      id={id}
      title={name}
      subtitle={t('player.soundCount', { count: layers.length })}
      artwork={<Image aria-hidden source={artwork} style={StyleSheet.absoluteFill} />}
      onPress={selectMix}
    />
  );
}
