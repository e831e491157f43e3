import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAvailability } from '@/hooks/useCatalog';
import { usePlayback } from '@/hooks/usePlayback';
import { colors, radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { SoundBadge } from './SoundBadge';
import { getSoundIcon } from './soundIcon';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const SOUND_TILE_MARGIN = spacing.xs;
const PAD_HEIGHT = 64;

interface SoundTileProps {
  track: CatalogTrack;
  onPress(track: CatalogTrack): void;
}

export function SoundTile({ track, onPress }: SoundTileProps): ReactNode {
  const { t } = useTranslation();
  const availability = useAvailability(track);
  const isInMix = usePlayback(
    ({ activeMix }) => activeMix?.layers.some(({ trackId }) => trackId === track.id) ?? false,
  );
  const { title } = track;
  const labels = {
    playable: title,
    locked: t('sounds.lockedLabel', { title }),
    unavailableOffline: t('sounds.unavailableLabel', { title }),
  };
  const isUnavailable = availability === 'unavailableOffline';
  return (
    <Touchable
      role="checkbox"
      aria-label={labels[availability]}
      aria-checked={isInMix}
      hasHaptics
      style={styles.tile}
      onPress={() => onPress(track)}
    >
      <View style={styles.padArea}>
        <View
          style={[styles.pad, isInMix && styles.activePad, isUnavailable && styles.unavailablePad]}
        >
          <Icon name={getSoundIcon(track)} size={26} color={isInMix ? 'text' : 'primaryText'} />
        </View>
        <SoundBadge track={track} availability={availability} isInMix={isInMix} />
      </View>
      <Text
        variant="label"
        color={isInMix ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={3}
      >
        {title}
      </Text>
      {isUnavailable && (
        <Text variant="label" color="textMuted" align="center">
          {t('library.unavailableOffline')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: spacing.lg },
  padArea: { marginHorizontal: SOUND_TILE_MARGIN, marginBottom: spacing.sm },
  pad: {
    height: PAD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  activePad: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.primaryGlow}`,
  },
  unavailablePad: { opacity: 0.45 },
});
