import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { getTimerMin } from '@/stores/playbackStore';
import { colors, spacing } from '@/theme';
import { MAX_VOLUME } from '@/types/mix';
import type { ActiveMix } from '@/types/playback';

import { LayerRow } from './LayerRow';
import { TimerControl } from './TimerControl';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Slider } from '../ui/Slider';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ToggleRow } from '../ui/ToggleRow';

interface MixControlsProps {
  activeMix: ActiveMix;
  onAddSound(): void;
}

export function MixControls({ activeMix, onAddSound }: MixControlsProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const timerMin = usePlayback(getTimerMin);
  const { layers, masterVolume, isDriftOn } = activeMix;
  return (
    <>
      <Card style={styles.layerCard}>
        <Column gap="lg">
          {layers.map((layer) => (
            <LayerRow key={layer.trackId} {...layer} />
          ))}
        </Column>
        <Button
          variant="plain"
          size="small"
          icon="add"
          label={t('mixer.addSound')}
          onPress={onAddSound}
        />
      </Card>
      <Card
        title={t('mixer.masterVolume')}
        titleAccessory={
          <Text aria-hidden variant="caption" color="textMuted" isTabular>
            {masterVolume}
          </Text>
        }
        style={styles.masterCard}
      >
        <Slider
          label={t('mixer.masterVolume')}
          value={masterVolume}
          maximum={MAX_VOLUME}
          onChange={playback.setMasterVolume}
        />
        <ToggleRow
          title={t('mixer.drift.title')}
          subtitle={t('mixer.drift.subtitle')}
          isOn={isDriftOn}
          onChange={playback.setDrift}
        />
      </Card>
      <TimerControl value={timerMin} onChange={playback.setTimer} />
    </>
  );
}

const styles = StyleSheet.create({
  layerCard: { gap: spacing.sm, paddingBottom: spacing.xs, backgroundColor: colors.cardOnImage },
  masterCard: { gap: 0 },
});
