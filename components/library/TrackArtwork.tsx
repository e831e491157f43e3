import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAvailability } from '@/hooks/useCatalog';
import { colors, radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { Cover } from './Cover';
import { Icon } from '../ui/Icon';

const BADGE_SIZE = 26;

interface TrackArtworkProps {
  track: CatalogTrack;
  style: StyleProp<ViewStyle>;
  badgeInset?: number;
}

/** A cover that shows whether its track is locked or unavailable offline. */
export function TrackArtwork({
  track,
  style,
  badgeInset = spacing.sm,
}: TrackArtworkProps): ReactNode {
  const { t } = useTranslation();
  const availability = useAvailability(track);
  const badgeStyle = [styles.badge, { top: badgeInset, right: badgeInset }];
  const isUnavailable = availability === 'unavailableOffline';
  return (
    <View style={[styles.frame, style]}>
      <Cover track={track} style={[StyleSheet.absoluteFill, isUnavailable && styles.dimmed]} />
      {availability === 'locked' && (
        <View role="img" aria-label={t('library.premium')} style={badgeStyle}>
          <Icon name="lock-closed" size={13} color="accent" />
        </View>
      )}
      {isUnavailable && (
        <View style={badgeStyle}>
          <Icon name="cloud-offline" size={14} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  dimmed: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
