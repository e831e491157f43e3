import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasTranscript } from '@/domain/catalog/tracks';
import { useAvailability } from '@/hooks/useCatalog';
import { useOpenTrack } from '@/hooks/useOpenTrack';
import { colors, radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { TrackArtwork } from './TrackArtwork';
import { TrackCaption } from './TrackCaption';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function KidsStoryCard({ track }: { track: CatalogTrack }): ReactNode {
  const { t } = useTranslation();
  const { openTrack, openReader } = useOpenTrack();
  const availability = useAvailability(track);
  const { title } = track;
  return (
    <View style={styles.card}>
      <Touchable aria-label={title} onPress={() => openTrack(track)}>
        <TrackArtwork track={track} badgeInset={spacing.md} style={styles.artwork} />
      </Touchable>
      <Row gap="sm" style={styles.footer}>
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <TrackCaption track={track} />
        </Column>
        {hasTranscript(track) && (
          <IconButton
            icon="reader-outline"
            label={t('library.reader.openTitle', { title })}
            onPress={() => openReader(track)}
          />
        )}
        <IconButton
          icon="play"
          tone={availability === 'playable' ? 'primary' : 'neutral'}
          label={t(availability === 'locked' ? 'library.unlockTitle' : 'library.playTitle', {
            title,
          })}
          onPress={() => openTrack(track)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  artwork: { aspectRatio: 4 / 3 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
