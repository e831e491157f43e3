import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { TrackArtwork } from './TrackArtwork';
import { TrackCaption } from './TrackCaption';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TileProps {
  coverTrack: CatalogTrack;
  title: string;
  caption: string;
  onPress(): void;
}

export function Tile({ coverTrack, title, caption, onPress }: TileProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <TrackArtwork track={coverTrack} style={styles.artwork} />
      <Text variant="bodyStrong" numberOfLines={3}>
        {title}
      </Text>
      <TrackCaption track={coverTrack} text={caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.card },
});
