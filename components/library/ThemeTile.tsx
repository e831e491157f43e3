import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { Cover } from './Cover';
import { CoverCaption } from './CoverCaption';
import type { ButtonAction } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ThemeTile({
  coverTrack,
  label,
  onPress,
}: ButtonAction & { coverTrack: CatalogTrack }): ReactNode {
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <Cover track={coverTrack} style={StyleSheet.absoluteFill} />
      <CoverCaption fadeHeight={spacing.xxl} style={styles.caption}>
        <Text variant="captionStrong">{label}</Text>
      </CoverCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 112,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
  caption: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
