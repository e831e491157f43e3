import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAvailability } from '@/hooks/useCatalog';
import { useOpenTrack } from '@/hooks/useOpenTrack';
import { radii, spacing } from '@/theme';
import type { LibraryKind } from '@/types/library';
import type { CatalogTrack } from '@/types/media';

import { CoverCaption } from './CoverCaption';
import { TrackArtwork } from './TrackArtwork';
import { TrackCaption } from './TrackCaption';
import { IconBadge } from '../ui/IconBadge';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function FeaturedCard({
  kind,
  track,
}: {
  kind: LibraryKind;
  track: CatalogTrack;
}): ReactNode {
  const { t } = useTranslation();
  const { openTrack } = useOpenTrack();
  const isPlayable = useAvailability(track) === 'playable';
  return (
    <Touchable style={styles.card} onPress={() => openTrack(track)}>
      <TrackArtwork track={track} badgeInset={spacing.md} style={StyleSheet.absoluteFill} />
      <CoverCaption fadeHeight={64} style={styles.caption}>
        <Column fill>
          <Text variant="overline" color="accent">
            {t(`library.featured.${kind}`)}
          </Text>
          <Text variant="title" numberOfLines={3}>
            {track.title}
          </Text>
          <TrackCaption track={track} />
        </Column>
        <IconBadge icon="play" tone={isPlayable ? 'primary' : 'onImage'} size={52} />
      </CoverCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 256,
    justifyContent: 'flex-end',
    paddingTop: 2 * spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 0,
  },
});
