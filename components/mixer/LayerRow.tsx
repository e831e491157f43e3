import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTrack } from '@/hooks/useCatalog';
import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import { colors, layout, spacing } from '@/theme';
import { MAX_VOLUME } from '@/types/mix';
import type { ActiveLayer } from '@/types/playback';

import { getSoundIcon } from '../sound/soundIcon';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function LayerRow({ trackId, volume, status }: ActiveLayer): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const track = useTrack(trackId);
  const title = track?.title ?? t('mixer.unknownSound');
  const hasProblem = status !== 'ready' && status !== 'loading';
  return (
    <Row style={styles.row}>
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primaryText}
          style={styles.spinner}
        />
      ) : (
        <IconBadge icon={getSoundIcon(track)} tone={hasProblem ? 'accent' : 'neutral'} />
      )}
      <Column fill style={styles.body}>
        <Row justify="space-between" gap="sm">
          <Text variant="bodyStrong">{title}</Text>
          <Text aria-hidden variant="caption" color="textMuted" isTabular style={styles.volume}>
            {volume}
          </Text>
        </Row>
        <View style={!hasProblem && styles.slider}>
          {hasProblem ? (
            <TextButton
              color="accent"
              label={t(`mixer.layerProblems.${status}`)}
              onPress={() => runAction(() => playback.addLayer(trackId))}
            />
          ) : (
            <Slider
              label={t('mixer.layerVolume', { title })}
              value={volume}
              maximum={MAX_VOLUME}
              onChange={(nextVolume) => playback.setLayerVolume(trackId, nextVolume)}
            />
          )}
        </View>
      </Column>
      <IconButton
        icon="close"
        tone="plain"
        label={t('mixer.removeLayer', { title })}
        onPress={() => playback.removeLayer(trackId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  spinner: { width: layout.touchTarget },
  body: { marginLeft: spacing.md },
  volume: { flexShrink: 0 },
  // The slider keeps its full touch height while the row stays compact.
  slider: { marginVertical: -spacing.sm },
});
