import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAvailability } from '@/hooks/useCatalog';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, layout, radii } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Replaces the cover in a collection whose pieces share one. A locked piece shows a lock. */
export function TrackNumber({ track, number }: { track: CatalogTrack; number: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (useAvailability(track) === 'locked') {
    return (
      <View role="img" aria-label={t('library.premium')} style={styles.badge}>
        <Icon name="lock-closed" size={16} color="accent" />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="bodyStrong" color="primaryText" isTabular>
        {formatNumber(number)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
