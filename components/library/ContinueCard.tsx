import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StartedTrack } from '@/domain/library/collections';
import { useOpenTrack } from '@/hooks/useOpenTrack';
import { usePlayback } from '@/hooks/usePlayback';
import { useTrackText } from '@/hooks/useTrackText';
import { colors, radii, spacing } from '@/theme';

import { TrackArtwork } from './TrackArtwork';
import { TrackCaption } from './TrackCaption';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ContinueCard({ track, progress }: StartedTrack): ReactNode {
  const { t } = useTranslation();
  const { openTrack } = useOpenTrack();
  const { formatLength } = useTrackText();
  const isPlaying = usePlayback(
    (state) => state.isPlaying && state.activeTrack?.track.id === track.id,
  );
  const { positionSec, didFallAsleep } = progress;
  const durationSec = Math.max(track.durationSec ?? 1, positionSec);
  return (
    <Card
      style={[styles.card, didFallAsleep && styles.highlightedCard]}
      onPress={() => openTrack(track)}
    >
      {didFallAsleep && (
        <Row gap="sm">
          <Icon name="moon" size={16} color="primaryText" />
          <Text variant="captionStrong" color="primaryText">
            {t('library.continueFromSleep')}
          </Text>
        </Row>
      )}
      <Row gap="md">
        <TrackArtwork track={track} badgeInset={2} style={styles.artwork} />
        <Column fill gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {track.title}
          </Text>
          <TrackCaption
            track={track}
            text={t('player.timeLeft', { duration: formatLength(durationSec - positionSec) })}
          />
          <ProgressBar height={4} fraction={positionSec / durationSec} />
        </Column>
        <IconBadge
          icon={isPlaying ? 'volume-medium' : 'play'}
          tone={didFallAsleep ? 'primary' : 'neutral'}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  highlightedCard: { backgroundColor: colors.primarySurface },
  artwork: { width: 60, height: 60, borderRadius: radii.small },
});
